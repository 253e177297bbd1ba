import type { Point } from '@pg-booking/shared/rules/distance';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { RATE_UNITS } from '@pg-booking/shared/rules/pgText';
import type { PgPin } from '@pg-booking/shared/schemas/search';
import { View } from 'react-native';
import { BAR_TEXT_SCALE, Icon, Text } from '@/components/ui';
import type { MapMarker } from './surface';

export const placeMarker = ({ lat, lng }: Point, label: string): MapMarker => ({
  key: label,
  lat,
  lng,
  label,
  view: <Icon name="location" size={40} tone="brand" />,
});

export const youMarker = ({ lat, lng }: Point): MapMarker => ({
  key: 'you',
  lat,
  lng,
  label: 'You are here',
  view: <View className="h-5 w-5 rounded-full border-4 border-page bg-info" />,
});

export function priceMarker(pg: PgPin, isSelected: boolean, onPress: () => void): MapMarker {
  const fill = isSelected ? 'bg-ink-fill' : 'bg-brand-fill';
  return {
    key: pg.id,
    lat: pg.lat,
    lng: pg.lng,
    label: `${pg.name}, from ${formatRupees(pg.lowestPrice)} ${RATE_UNITS[pg.priceUnit]}`,
    onPress,
    view: (
      <View className="min-h-11 min-w-11 items-center justify-end pb-0.5">
        <View className={`rounded-full px-2.5 py-1.5 ${fill}`}>
          <Text variant="caption" weight="semibold" tone="white" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {formatRupees(pg.lowestPrice)}
          </Text>
        </View>
        <View className={`-mt-1 h-2 w-2 rotate-45 ${fill}`} />
      </View>
    ),
  };
}

export const clusterMarker = ({ lat, lng }: Point, count: number, onPress: () => void): MapMarker => ({
  key: `${lat} ${lng} ${count}`,
  lat,
  lng,
  label: `${count} PGs here`,
  onPress,
  view: (
    <View className="h-11 w-11 items-center justify-center rounded-full border-2 border-page bg-brand">
      <Text variant="small" weight="semibold" tone="white" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {count}
      </Text>
    </View>
  ),
});
