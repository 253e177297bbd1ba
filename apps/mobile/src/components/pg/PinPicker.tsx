import type { Point } from '@pg-booking/shared/rules/distance';
import { useState } from 'react';
import { View } from 'react-native';
import { MapSurface } from '@/components/map/MapSurface';
import { placeMarker } from '@/components/map/markers';
import { areaAround, focusOn, middleOf, SPANS } from '@/components/map/surface';
import { usePlaceNames } from '@/components/map/usePlaceNames';
import { Button } from '@/components/ui';
import { useAskPosition } from '@/hooks/useSearch';

interface PinPickerProps {
  value: Point | null;
  /** The pin has to be placed again, so the map may leave it. */
  isMisplaced?: boolean;
  /** While there is no pin to stay on, the map opens here and follows this. */
  centre: Point;
  /** How much shows around the centre. */
  span?: number;
  onChange: (point: Point) => void;
  /** Takes all the height there is. */
  fills?: boolean;
}

/** A map on which a tap places the pin. */
export function PinPicker({
  value,
  isMisplaced,
  centre,
  span = SPANS.city,
  onChange,
  fills,
}: PinPickerProps) {
  const askPosition = useAskPosition();
  const [focus, setFocus] = useState(value ? focusOn(value, SPANS.street) : focusOn(centre, span));
  const [shownCentre, setShownCentre] = useState(centre);
  if (centre.lat !== shownCentre.lat || centre.lng !== shownCentre.lng) {
    setShownCentre(centre);
    if (!value || isMisplaced) setFocus(focusOn(centre, span));
  }
  const [area, setArea] = useState(areaAround(focus));
  const middle = middleOf(area);
  const places = usePlaceNames(middle);

  /** From far out a finger covers several streets, so the map closes in for a second tap. */
  function pin(point: Point) {
    if (area.east - area.west > SPANS.street * 2) setFocus(focusOn(point, SPANS.street));
    onChange(point);
  }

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
          onPress={pin}
          onMove={setArea}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Button small variant="link" icon="locate-outline" label="Use my location" onPress={pinMyPosition} />
        <Button small variant="link" icon="pin-outline" label="Pin the middle" onPress={() => pin(middle)} />
      </View>
    </View>
  );
}
