import type { UploadFile } from '@pg-booking/client';
import { getDocumentAsync } from 'expo-document-picker';

export interface SheetFile {
  name: string;
  file: UploadFile;
}

/** Any file can be picked, since phones label CSV files in many ways. The server judges by content. */
export async function pickSheet(): Promise<SheetFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return null;
  const { uri, name, mimeType = 'application/octet-stream' } = asset;
  return { name, file: asset.file ?? { uri, name, type: mimeType } };
}
