import { cityName } from '@pg-booking/shared/places/cities';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { plural } from '@pg-booking/shared/rules/text';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import { View } from 'react-native';
import { Chip, Text } from '@/components/ui';
import { useCityOverviewQuery } from '@/store/searchApi';
import { ChipRail } from './ChipRail';

export function CityOverview({ city, onLocality }: { city: string; onLocality: (name: string) => void }) {
  const { currentData: overview } = useCityOverviewQuery({ params: { city } });
  if (!overview?.pgCount) return null;
  return (
    <View className="gap-2">
      <View className="gap-2 rounded-2xl bg-brand px-4 py-3">
        <Text variant="small" tone="white">
          <Text variant="small" weight="semibold" tone="white">
            {plural(overview.pgCount, 'PG')} in {cityName(city)}
          </Text>
          {overview.medianRents.length > 0 && ' · median rent a month'}
        </Text>
        <View className="flex-row flex-wrap gap-x-4 gap-y-2">
          {overview.medianRents.map(({ sharing, rent }) => (
            <View key={sharing} className="grow">
              <Text variant="small" weight="semibold" tone="white">
                {formatRupees(rent)}
              </Text>
              <Text variant="caption" tone="white" className="opacity-80">
                {sharingLabel(sharing)}
              </Text>
            </View>
          ))}
        </View>
      </View>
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
