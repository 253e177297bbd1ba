import type { UploadFile } from '@pg-booking/client';

export const photoFile = async (uri: string): Promise<UploadFile> => ({
  uri,
  name: 'photo.jpg',
  type: 'image/jpeg',
});
