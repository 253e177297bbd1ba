import { sumOf } from '@pg-booking/shared/rules/money';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { View } from 'react-native';
import { EmptyState, ListRow, Panel, QueryView, ValueRow } from '@/components/ui';
import { useGetPgQuery } from '@/store/pgsApi';
import { StepFrame } from './StepFrame';
import { WizardContext, type StepProps } from './wizard';

function BedCount({ pg }: StepProps) {
  return (
    <QueryView query={useGetPgQuery({ params: { id: pg.id } })}>
      {({ sharingTypes }) => {
        const beds = sumOf(sharingTypes, (type) => type.beds);
        const free = sumOf(sharingTypes, (type) => type.bedsFree);
        return (
          <Panel>
            <ValueRow label="Beds in all" value={String(beds)} />
            <ValueRow label="Taken tonight" value={String(beds - free)} />
            <ValueRow total label="Seekers see as free" value={String(free)} />
          </Panel>
        );
      }}
    </QueryView>
  );
}

export function ResidentsStep({ pg }: StepProps) {
  const navigation = useNavigation();
  const { goTo } = useContext(WizardContext);
  const params = { pgId: pg.id };
  return (
    <StepFrame
      title="Who lives here?"
      hint="Add your current residents, or their beds will be offered as free."
    >
      {pg.rooms.length === 0 ? (
        <EmptyState
          icon="bed-outline"
          title="Rooms come first"
          message="Each resident needs a room."
          action={{ label: 'Add rooms', onPress: () => goTo('Rooms') }}
        />
      ) : (
        <>
          <BedCount pg={pg} />
          <View>
            <ListRow
              icon="person-add-outline"
              title="Add a resident"
              subtitle="One at a time"
              onPress={() => navigation.navigate('AddResident', params)}
            />
            <ListRow
              icon="document-outline"
              title="Import a spreadsheet"
              subtitle="Your own CSV or Excel file"
              onPress={() => navigation.navigate('ImportResidents', params)}
            />
          </View>
        </>
      )}
    </StepFrame>
  );
}
