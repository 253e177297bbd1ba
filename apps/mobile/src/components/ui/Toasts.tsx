import { messageOf } from '@pg-booking/client';
import { toast as sonner, Toaster } from 'sonner-native';

export const toast = {
  success: (message: string) => void sonner.success(message),
  info: (message: string, onPress?: () => void) => void sonner.info(message, { onPress }),
  dismissAll: () => void sonner.dismiss(),
  /** Takes a message, or the error of a failed call. */
  error: (cause: unknown) => void sonner.error(typeof cause === 'string' ? cause : messageOf(cause)),
};

export function Toasts() {
  return (
    <Toaster
      position="top-center"
      theme="light"
      duration={3000}
      toastOptions={{ titleStyle: { fontFamily: 'Onest_500Medium' } }}
    />
  );
}
