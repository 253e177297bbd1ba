import { messageOf } from '@pg-booking/client';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast as sonner, Toaster } from 'sonner-native';

export const toast = {
  success: (message: string) => void sonner.success(message),
  info: (message: string, onPress?: () => void) => void sonner.info(message, { onPress }),
  dismissAll: () => void sonner.dismiss(),
  /** Takes a message, or the error of a failed call. */
  error: (cause: unknown) => void sonner.error(typeof cause === 'string' ? cause : messageOf(cause)),
};

/** Clear of a page's Back button and title above, and of its main button below. */
const BELOW_HEADER = 76;

// Each weight is a font of its own, and Android swaps in the system's for any other weight.
const TITLE = { fontFamily: 'Onest_500Medium', fontWeight: 'normal' } as const;

export function Toasts() {
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      position="top-center"
      offset={insets.top + BELOW_HEADER}
      visibleToasts={1}
      theme="light"
      duration={4000}
      toastOptions={{ titleStyle: TITLE }}
    />
  );
}
