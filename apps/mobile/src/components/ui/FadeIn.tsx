import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Fills its parent. Reanimated skips the fade where the device asks for reduced motion. */
export function FadeIn({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(0);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: 250 })), [opacity]);
  return <Animated.View style={[{ flex: 1 }, fading]}>{children}</Animated.View>;
}
