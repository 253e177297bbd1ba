import { cityName } from '@pg-booking/shared/places/cities';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { plural } from '@pg-booking/shared/rules/text';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import { View } from 'react-native';
import { Chip, Panel, Text } from '@/components/ui';
import { useCityOverviewQuery } from '@/store/searchApi';
import { ChipRail } from './ChipRail';

export function CityOverview({ city, onLocality }: { city: string; onLocality: (name: string) => void }) {
  const { currentData: overview } = useCityOverviewQuery({ params: { city } });
  if (!overview?.pgCount) return null;
  return (
    <View className="gap-2">
      <Panel>
        <Text variant="small" tone="muted">
          {plural(overview.pgCount, 'PG')} in {cityName(city)}
          {overview.medianRents.length > 0 && ' · median rent a month'}
        </Text>
        <View className="flex-row flex-wrap gap-y-2">
          {overview.medianRents.map(({ sharing, rent }) => (
            <View key={sharing} className="min-w-[25%] pr-1">
              <Text variant="small" weight="semibold" tone="brand">
                {formatRupees(rent)}
              </Text>
              <Text variant="caption" tone="muted">
                {sharingLabel(sharing)}
              </Text>
            </View>
          ))}
        </View>
      </Panel>
      <ChipRail>
        {overview.localities.map(({ name, pgCount }) => (
          <Chip
            key={name}
            icon="location-outline"
            label={`${name} · ${pgCount}`}
            accessibilityLabel={`${name}, ${plural(pgCount, 'PG')}`}
            onPress={() => onLocality(name)}
          />
        ))}
      </ChipRail>
    </View>
  );
}
