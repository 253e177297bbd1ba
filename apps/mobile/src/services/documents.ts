import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export async function printPage(html: string) {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports closing the print dialog as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

/** Null where there is no share sheet for files. */
export const sharePageAsPdf: ((name: string, html: string) => Promise<void>) | null = async (name, html) => {
  const file = new File((await printToFileAsync({ html })).uri);
  await file.move(new File(Paths.cache, name), { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};

export async function saveCsv(name: string, text: string) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
