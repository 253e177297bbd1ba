import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { StepProgress } from '@/components/owner/wizard/StepProgress';
import { QueryView, Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useOwnerPgQuery } from '@/store/pgsApi';
import { AmenitiesStep } from './pgEditor/AmenitiesStep';
import { BasicsStep } from './pgEditor/BasicsStep';
import { MenuStep } from './pgEditor/MenuStep';
import { PhotosStep } from './pgEditor/PhotosStep';
import { PublishStep } from './pgEditor/PublishStep';
import { ResidentsStep } from './pgEditor/ResidentsStep';
import { RoomsStep } from './pgEditor/RoomsStep';
import { TermsStep } from './pgEditor/TermsStep';
import { WardensStep } from './pgEditor/WardensStep';
import { STEP_NAMES, WizardContext, type StepName } from './pgEditor/wizard';

const STEPS = {
  Basics: BasicsStep,
  Rooms: RoomsStep,
  Photos: PhotosStep,
  Amenities: AmenitiesStep,
  Menu: MenuStep,
  Terms: TermsStep,
  Wardens: WardensStep,
  Residents: ResidentsStep,
  Preview: PublishStep,
};

export function PgEditorScreen({ route, navigation }: ScreenProps<'PgEditor'>) {
  const pgId = route.params?.pgId;
  const query = useOwnerPgQuery(pgId ? { params: { id: pgId } } : skipToken);
  const pg = query.currentData;
  const [step, goTo] = useState<StepName>('Basics');
  const leave = () => navigation.popTo('Tabs', { screen: 'OwnerHome' });
  const at = STEP_NAMES.indexOf(step);
  const Step = STEPS[step];
  return (
    <Screen
      scroll={false}
      title={pgId && pg?.status !== 'draft' ? 'Edit PG' : 'New PG'}
      subtitle={[`Step ${at + 1} of ${STEP_NAMES.length}`, pg?.name].filter(Boolean).join(' · ')}
    >
      <StepProgress at={at} count={STEP_NAMES.length} />
      <WizardContext value={{ step, goTo, leave, pg }}>
        {pgId ? (
          <QueryView query={query}>{(loaded) => <Step pg={loaded} />}</QueryView>
        ) : (
          <BasicsStep onCreated={({ id }) => navigation.setParams({ pgId: id })} />
        )}
      </WizardContext>
    </Screen>
  );
}
