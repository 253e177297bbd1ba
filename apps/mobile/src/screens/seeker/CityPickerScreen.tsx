import { View } from 'react-native';
import { CityList } from '@/components/pg/CityList';
import { ListRow, Screen } from '@/components/ui';
import { useAskPosition } from '@/hooks/useSearch';
import type { ScreenProps } from '@/navigation/types';
import { useAppDispatch } from '@/store';
import { chooseCity } from '@/store/choices';
import { exploreChanged } from '@/store/explore';

export function CityPickerScreen({ navigation }: ScreenProps<'CityPicker'>) {
  const dispatch = useAppDispatch();
  const askPosition = useAskPosition();

  function pick(city?: string) {
    dispatch(chooseCity(city));
    dispatch(exploreChanged({ text: '' }));
    if (navigation.isFocused()) navigation.goBack();
  }

  async function pickNearMe() {
    if (!(await askPosition())) return;
    dispatch(exploreChanged({ order: { by: 'me' } }));
    pick();
  }

  return (
    <Screen title="Choose a city">
      <CityList onPick={pick}>
        <View className="border-b border-line pb-2">
          <ListRow
            icon="locate-outline"
            title="Near me"
            subtitle="Uses your location to show the nearest PGs"
            onPress={pickNearMe}
          />
          <ListRow icon="earth-outline" title="All cities" onPress={() => pick()} />
        </View>
      </CityList>
    </Screen>
  );
}
