import type { UploadFile } from '@pg-booking/client';

export const photoBytes = async (uri: string) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const photoFile = async (uri: string): Promise<UploadFile> => (await fetch(uri)).blob();
