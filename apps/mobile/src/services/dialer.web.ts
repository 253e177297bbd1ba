import { Linking } from 'react-native';

/** A browser cannot say whether it has a dialer, so a touch screen is taken to mean a phone. */
export async function dial(phone: string) {
  if (!window.matchMedia('(pointer: coarse)').matches) return false;
  await Linking.openURL(`tel:${phone}`);
  return true;
}
