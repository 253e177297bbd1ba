import { formatPhone } from '@pg-booking/shared/rules/phone';
import { plural } from '@pg-booking/shared/rules/text';
import { RecordList } from './RecordList';
import { StepFrame } from './StepFrame';
import { WardenSheet } from './WardenSheet';
import type { StepProps } from './wizard';

export const WardensStep = ({ pg }: StepProps) => (
  <StepFrame title="Wardens" hint="A resident sees their warden’s number once their stay is confirmed.">
    <RecordList
      pg={pg}
      records={pg.wardens}
      addLabel="Add a warden"
      total={plural(pg.wardens.length, 'warden')}
      empty={{
        icon: 'person-outline',
        title: 'No wardens yet',
        message: 'Until you add one, residents call the PG’s phone.',
      }}
      rowOf={({ name, phone }) => ({ title: name, subtitle: formatPhone(phone) })}
      EditSheet={WardenSheet}
    />
  </StepFrame>
);
