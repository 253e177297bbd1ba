import type { UploadFile } from '@pg-booking/client';

export const photoFile = async (uri: string): Promise<UploadFile> => (await fetch(uri)).blob();
