import { Linking } from 'react-native';

/** Hands the number to the dialer, and tells whether the device has one. */
export const dial = (phone: string) =>
  Linking.openURL(`tel:${phone}`).then(
    () => true,
    () => false,
  );
