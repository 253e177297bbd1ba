import { formatPhone } from '@pg-booking/shared/rules/phone';
import type { Warden } from '@pg-booking/shared/schemas/pgs';
import { View } from 'react-native';
import { Button, EmptyState, ListRow, Sheet } from '@/components/ui';
import { StepFrame } from './StepFrame';
import { useEditSheet } from './useEditSheet';
import { WardenForm } from './WardenForm';
import type { StepProps } from './wizard';

export function WardensStep({ pg }: StepProps) {
  const sheet = useEditSheet<Warden>();
  return (
    <StepFrame title="Wardens" hint="A resident sees their warden’s number once their stay is confirmed.">
      <Button variant="outline" icon="add" label="Add a warden" onPress={() => sheet.open()} />
      {pg.wardens.length === 0 ? (
        <EmptyState
          icon="person-outline"
          title="No wardens yet"
          message="Until you add one, residents call the PG’s phone."
        />
      ) : (
        <View>
          {pg.wardens.map((warden) => (
            <ListRow
              key={warden.id}
              icon="person-outline"
              title={warden.name}
              subtitle={formatPhone(warden.phone)}
              onPress={() => sheet.open(warden)}
            />
          ))}
        </View>
      )}
      <Sheet title={sheet.item?.name ?? 'Add a warden'} open={sheet.isOpen} onClose={sheet.close}>
        <WardenForm key={sheet.opening} pg={pg} warden={sheet.item} onDone={sheet.close} />
      </Sheet>
    </StepFrame>
  );
}
