import { CITIES, cityById } from '@pg-booking/shared/places/cities';
import { useState } from 'react';
import { View } from 'react-native';
import { INDIA } from '@/components/map/surface';
import { PinPicker } from '@/components/pg/PinPicker';
import { Button, Screen } from '@/components/ui';
import { useChoices } from '@/hooks/useChoices';
import type { ScreenProps } from '@/navigation/types';
import { useAppDispatch, useAppSelector } from '@/store';
import { exploreChanged, selectExplore } from '@/store/explore';

export function PickPlaceScreen({ navigation }: ScreenProps<'PickPlace'>) {
  const dispatch = useAppDispatch();
  const { city = '' } = useChoices();
  const { order, whereabouts } = useAppSelector(selectExplore);
  const [point, setPoint] = useState(order.by === 'pin' ? order.point : null);

  function sortFromPin() {
    if (point) dispatch(exploreChanged({ order: { by: 'pin', point } }));
    navigation.goBack();
  }

  return (
    <Screen
      title="Pin a place"
      subtitle="Tap your college or office on the map."
      scroll={false}
      footer={<Button label="Show PGs near this pin" disabled={!point} onPress={sortFromPin} />}
    >
      <View className="flex-1 px-6">
        <PinPicker
          fills
          value={point}
          onChange={setPoint}
          centre={cityById(city) ?? whereabouts.point ?? CITIES[0] ?? INDIA}
        />
      </View>
    </Screen>
  );
}
