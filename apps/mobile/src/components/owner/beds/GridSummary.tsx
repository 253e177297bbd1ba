import { formatInstant, type Day } from '@pg-booking/shared/rules/dates';
import { plural } from '@pg-booking/shared/rules/text';
import type { RoomGrid } from '@pg-booking/shared/schemas/residents';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, DateField, Panel, Text, toast } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useConfirmBedsMutation } from '@/store/bedsApi';
import { BedLegend } from './BedMarks';

interface GridSummaryProps {
  pgId: string;
  grid: RoomGrid;
  date: Day;
  onDate: (date: Day) => void;
  children: ReactNode;
}

export function GridSummary({ pgId, grid, date, onDate, children }: GridSummaryProps) {
  const navigation = useNavigation();
  const [confirmBeds, { isLoading }] = useConfirmBedsMutation();
  const isOffline = useIsOffline();
  const confirm = () =>
    confirmBeds({ params: { id: pgId }, body: {} })
      .unwrap()
      .then(() => toast.success('Seekers now see your beds as up to date.'), toast.error);

  return (
    <View className="gap-4 px-1.5 pb-3 pt-3">
      <Panel>
        <Text variant="heading" tone="brand">{`${grid.free} of ${plural(grid.beds, 'bed')} free`}</Text>
        <Text variant="small" tone="muted">
          {grid.leaving > 0 && `${grid.leaving} more within 30 days. `}
          Last updated {formatInstant(grid.bedsUpdatedAt, 'D MMM, h:mm a')}.
        </Text>
        <Button
          small
          variant="outline"
          icon="checkmark-done-outline"
          label="Beds are up to date"
          busy={isLoading}
          disabled={isOffline}
          onPress={confirm}
          className="mt-1"
        />
      </Panel>
      <View className="flex-row flex-wrap gap-3">
        <Button
          small
          label="Add resident"
          onPress={() => navigation.navigate('AddResident', { pgId })}
          className="grow"
        />
        <Button
          small
          variant="secondary"
          label="Import sheet"
          onPress={() => navigation.navigate('ImportResidents', { pgId })}
          className="grow"
        />
      </View>
      <DateField label="Beds on the night of" value={date} onChange={onDate} />
      {children}
      <BedLegend />
    </View>
  );
}
