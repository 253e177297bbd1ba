import { formatRupees } from '@pg-booking/shared/rules/money';
import {
  describeRent,
  moveThumb,
  RENT_STEP,
  RENT_TOP,
  rentAtTrackShare,
  trackShareOf,
  type RentRange,
  type Thumb,
} from '@pg-booking/shared/rules/rentSlider';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '@/components/ui';
import { SHADOWS } from '@/constants/shadows';
import { sliderKeys } from './sliderKeys';

const TOUCH_SIZE = 44;
const LABELS = { low: 'Lowest rent', high: 'Highest rent' };

interface RangeProps {
  value: RentRange;
  onChange: (move: (range: RentRange) => RentRange) => void;
}

function SliderThumb({
  thumb,
  value,
  onChange,
  trackWidth,
}: RangeProps & { thumb: Thumb; trackWidth: number }) {
  const rent = value[thumb];
  const x = trackShareOf(rent) * trackWidth;
  const grabOffset = useSharedValue(0);
  const isHeld = useSharedValue(false);
  const moveBy = (steps: number) =>
    onChange((range) => moveThumb(range, thumb, range[thumb] + steps * RENT_STEP));

  function dragTo(to: number) {
    const move = (range: RentRange) => moveThumb(range, thumb, rentAtTrackShare(to / trackWidth));
    if (move(value)[thumb] !== rent) onChange(move);
  }

  // It starts on touch: if it waits for movement, the sheet's own pan wins the drag.
  const pan = Gesture.Pan()
    .withTestId(`rent-${thumb}`)
    .minDistance(0)
    .onBegin(({ absoluteX }) => {
      grabOffset.set(x - absoluteX);
      isHeld.set(true);
    })
    .onUpdate(({ absoluteX }) => scheduleOnRN(dragTo, grabOffset.get() + absoluteX))
    .onFinalize(() => isHeld.set(false));
  const swell = useAnimatedStyle(() => ({ transform: [{ scale: isHeld.get() ? 1.2 : 1 }] }));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label={LABELS[thumb]}
        aria-valuemin={0}
        aria-valuemax={RENT_TOP}
        aria-valuenow={rent}
        aria-valuetext={formatRupees(rent)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => moveBy(nativeEvent.actionName === 'increment' ? 1 : -1)}
        {...sliderKeys(moveBy)}
        // Where the thumbs overlap, the one with room to move is on top.
        style={{ left: x, zIndex: thumb === 'low' && rent > RENT_TOP / 2 ? 1 : 0 }}
        className="absolute h-11 w-11 items-center justify-center rounded-full"
      >
        <Animated.View style={swell}>
          <View style={SHADOWS.raised} className="h-7 w-7 rounded-full border-2 border-brand-fill bg-page" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

export function RentSlider({ label, ...range }: RangeProps & { label: string }) {
  const [trackWidth, setTrackWidth] = useState(1);
  const [from, to] = [trackShareOf(range.value.low), trackShareOf(range.value.high)];
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text weight="medium">{label}</Text>
        <Text weight="semibold" tone="brand">
          {describeRent(range.value)}
        </Text>
      </View>
      <View
        className="-mx-2 h-11 justify-center"
        onLayout={({ nativeEvent }) => setTrackWidth(Math.max(1, nativeEvent.layout.width - TOUCH_SIZE))}
      >
        <View style={{ marginHorizontal: TOUCH_SIZE / 2 }} className="h-1 rounded-full bg-line">
          <View
            style={{ marginLeft: from * trackWidth, width: (to - from) * trackWidth }}
            className="h-1 bg-brand-fill"
          />
        </View>
        <SliderThumb thumb="low" trackWidth={trackWidth} {...range} />
        <SliderThumb thumb="high" trackWidth={trackWidth} {...range} />
      </View>
    </View>
  );
}
