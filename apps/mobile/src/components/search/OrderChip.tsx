import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, Icon, ListRow, Sheet } from '@/components/ui';
import { useAskPosition } from '@/hooks/useSearch';
import { useAppDispatch, useAppSelector } from '@/store';
import { exploreChanged, selectExplore, type ChosenOrder } from '@/store/explore';

const ORDERS = {
  me: {
    title: 'Nearest to me',
    subtitle: 'Uses your location to sort and show distances',
    icon: 'locate-outline',
  },
  pin: {
    title: 'Nearest to a place',
    subtitle: 'Pin your college or office on the map',
    icon: 'pin-outline',
  },
  rating: { title: 'Top rated', subtitle: 'The highest average first', icon: 'star-outline' },
  best: {
    title: 'Best reviewed',
    subtitle: 'Many good reviews count for more than one',
    icon: 'ribbon-outline',
  },
} as const;

export function OrderChip() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const askPosition = useAskPosition();
  const { order, whereabouts } = useAppSelector(selectExplore);
  const [isOpen, setOpen] = useState(false);
  const current = order.by === 'me' && !whereabouts.point ? 'rating' : order.by;

  async function choose(by: ChosenOrder['by']) {
    setOpen(false);
    if (by === 'pin') navigation.navigate('PickPlace');
    else if (by !== 'me' || (await askPosition())) dispatch(exploreChanged({ order: { by } }));
  }

  return (
    <>
      <Chip
        icon="swap-vertical-outline"
        label={ORDERS[current].title}
        accessibilityLabel={`Sort: ${ORDERS[current].title}`}
        onPress={() => setOpen(true)}
      />
      <Sheet open={isOpen} onClose={() => setOpen(false)} title="Sort by">
        <View>
          {(['me', 'pin', 'rating', 'best'] as const).map((by) => (
            <ListRow
              key={by}
              {...ORDERS[by]}
              right={by === current && <Icon name="checkmark" tone="brand" />}
              onPress={() => choose(by)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
