import type { Point } from '@pg-booking/shared/rules/distance';
import { useMemo } from 'react';
import { View } from 'react-native';
import { MapSurface } from '@/components/map/MapSurface';
import { placeMarker } from '@/components/map/markers';
import { focusOn, SPANS } from '@/components/map/surface';
import { usePlaceNames } from '@/components/map/usePlaceNames';

export function PinPreview({ point: { lat, lng } }: { point: Point }) {
  const focus = useMemo(() => focusOn({ lat, lng }, SPANS.neighbourhood), [lat, lng]);
  const places = usePlaceNames(focus);
  return (
    <View className="h-44 overflow-hidden rounded-2xl">
      <MapSurface isStill focus={focus} places={places} markers={[placeMarker(focus, 'The PG on the map')]} />
    </View>
  );
}
