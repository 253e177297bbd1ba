import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/**
 * In a browser a detached screen gets `display: none`. Its virtual lists then measure every row as empty,
 * load page after page to fill themselves, and stay blank. So covered screens keep their layout, unseen.
 */
export const DETACHES_COVERED_SCREENS = false;

export function Coverable({ children }: { children: ReactNode }) {
  return <View className={useIsFocused() ? 'flex-1' : 'invisible flex-1'}>{children}</View>;
}
