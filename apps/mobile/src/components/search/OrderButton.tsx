import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Icon, ListRow, Sheet } from '@/components/ui';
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

export function OrderButton() {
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
      <Button
        small
        variant="link"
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
              right={
                <Icon
                  name={by === current ? 'radio-button-on' : 'radio-button-off'}
                  tone={by === current ? 'brand' : 'muted'}
                />
              }
              onPress={() => choose(by)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
