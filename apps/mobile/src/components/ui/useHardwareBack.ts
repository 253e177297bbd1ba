import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While active, Android's Back button runs `onBack` instead of leaving the screen. */
export function useHardwareBack(isActive: boolean, onBack: () => void) {
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [isActive, onBack]);
}
