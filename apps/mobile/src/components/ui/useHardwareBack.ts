import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While active, Android's Back button runs `onBack` instead of leaving the screen. The last one activated wins. */
export function useHardwareBack(isActive: boolean, onBack: () => void) {
  const navigation = useContext(NavigationContext);
  const takeBack = useEffectEvent(() => {
    // A screen stays mounted under the one that it opened.
    if (navigation?.isFocused() === false) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => takeBack());
    return () => listener.remove();
  }, [isActive]);
}
