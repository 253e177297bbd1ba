import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

/** Opens the system's share sheet, or copies the text where there is none, as in most desktop browsers. */
export async function shareMessage(message: string): Promise<'offered' | 'copied'> {
  try {
    await Share.share({ message });
    return 'offered';
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return 'offered';
    await Clipboard.setStringAsync(message);
    return 'copied';
  }
}
