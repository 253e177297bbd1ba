import { CITIES } from '@pg-booking/shared/places/cities';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, Chip, Panel, Text } from '@/components/ui';
import { useAskPosition } from '@/hooks/useSearch';
import { WHY_NO_POSITION } from '@/services/location';
import { useAppDispatch, useAppSelector } from '@/store';
import { chooseCity } from '@/store/choices';
import { selectExplore } from '@/store/explore';

const BIGGEST_CITIES = CITIES.slice(0, 6);

/** The city picker for someone with no position. It sits above the list, so it never holds the list back. */
export function CityPrompt() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const askPosition = useAskPosition();
  const { status } = useAppSelector(selectExplore).whereabouts;
  if (status === 'found' || status === 'locating') return null;

  return (
    <Panel>
      <Text variant="cardTitle">Pick a city</Text>
      <Text variant="small" tone="muted">
        {WHY_NO_POSITION[status] ?? 'Or allow location, and we will show the nearest PGs first.'}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {BIGGEST_CITIES.map(({ id, name }) => (
          <Chip key={id} label={name} onPress={() => dispatch(chooseCity(id))} />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Button small variant="link" icon="locate-outline" label="Use my location" onPress={askPosition} />
        <Button
          small
          variant="link"
          label={`All ${CITIES.length} cities`}
          onPress={() => navigation.navigate('CityPicker')}
        />
      </View>
    </Panel>
  );
}
