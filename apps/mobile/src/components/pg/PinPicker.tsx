import type { Point } from '@pg-booking/shared/rules/distance';
import { useState } from 'react';
import { View } from 'react-native';
import { MapSurface } from '@/components/map/MapSurface';
import { placeMarker } from '@/components/map/markers';
import { focusOn, middleOf, SPANS } from '@/components/map/surface';
import { usePlaceNames } from '@/components/map/usePlaceNames';
import { Button } from '@/components/ui';
import { useAskPosition } from '@/hooks/useSearch';

interface PinPickerProps {
  value: Point | null;
  /** Where the map opens while there is no pin. */
  centre: Point;
  onChange: (point: Point) => void;
  /** Takes all the height there is. */
  fills?: boolean;
}

function Picker({ value, centre, onChange, fills }: PinPickerProps) {
  const askPosition = useAskPosition();
  const [focus, setFocus] = useState(
    value ? focusOn(value, SPANS.neighbourhood) : focusOn(centre, SPANS.city),
  );
  const [middle, setMiddle] = useState<Point>({ lat: focus.lat, lng: focus.lng });
  const places = usePlaceNames(middle);

  async function pinMyPosition() {
    const point = await askPosition();
    if (!point) return;
    setFocus(focusOn(point, SPANS.street));
    onChange(point);
  }

  return (
    <View className={fills ? 'flex-1' : ''}>
      <View className={`overflow-hidden rounded-2xl ${fills ? 'flex-1' : 'h-72'}`}>
        <MapSurface
          focus={focus}
          places={places}
          markers={value ? [placeMarker(value, 'Your pin')] : []}
          onPress={onChange}
          onMove={(area) => setMiddle(middleOf(area))}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Button small variant="link" icon="locate-outline" label="Use my location" onPress={pinMyPosition} />
        <Button
          small
          variant="link"
          icon="pin-outline"
          label="Pin the middle"
          onPress={() => onChange(middle)}
        />
      </View>
    </View>
  );
}

/** A map on which a tap places the pin. It starts afresh when its centre changes. */
export const PinPicker = (props: PinPickerProps) => (
  <Picker key={`${props.centre.lat} ${props.centre.lng}`} {...props} />
);
