import type { UploadFile } from '@pg-booking/client';
import { File } from 'expo-file-system';

export const photoBytes = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

export const photoFile = async (uri: string): Promise<UploadFile> => ({
  uri,
  name: 'photo.jpg',
  type: 'image/jpeg',
});
