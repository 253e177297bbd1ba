import { invalidField, Refusal } from '@pg-booking/shared/errors';
import chardet from 'chardet';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { findHeadingRow } from './columns';
import { mergesIn, withErrorsAsText, type Merge } from './workbookXml';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_ROWS = 5000;

const MAX_UNPACKED_BYTES = 5 * MAX_FILE_BYTES;
// Room for titles and blank rows. Nothing past this is parsed.
const MAX_LINES = 4 * MAX_ROWS;

export interface Table {
  rows: string[][];
  /** What separates the cells of a text file. */
  delimiter?: string;
  merges?: Merge[];
}

export const tooManyRows = () =>
  new Refusal('too_large', 'That sheet has more than 5,000 rows. Split it into smaller files.');

const unreadable = () =>
  invalidField('file', 'We could not read that file. Save it as XLSX or as “CSV UTF-8” and try again.');

/** A small workbook can unpack to gigabytes, or place one cell a million rows down. */
function unpackWorkbook(bytes: Buffer) {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      unpacked += originalSize;
      if (unpacked > MAX_UNPACKED_BYTES)
        throw new Refusal(
          'too_large',
          'That workbook is too large once unpacked. Save only the residents’ sheet.',
        );
      return /\.(xml|rels)$/.test(name);
    },
  });
  for (const part of Object.values(parts))
    for (const [, column = '', row] of strFromU8(part).matchAll(/\sr\s*=\s*["']([A-Z]*)(\d+)["']/g)) {
      if (Number(row) > MAX_LINES) throw tooManyRows();
      if (column.length > 2) throw new Refusal('too_large', 'That sheet has too many columns.');
    }
  return parts;
}

const cellText = (cell: unknown) =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

async function workbookTable(bytes: Buffer): Promise<Table> {
  const parts = unpackWorkbook(bytes);
  const readable = Object.fromEntries(
    Object.entries(parts).map(([path, part]) => [path, withErrorsAsText(part)]),
  );
  const sheets = (await readWorkbook(Buffer.from(zipSync(readable, { level: 0 }))))
    .map(({ sheet, data }) => ({ sheet, rows: data.map((row) => row.map(cellText)) }))
    .filter(({ rows }) => findHeadingRow(rows) >= 0);
  if (sheets.length > 1)
    throw invalidField(
      'file',
      `Several sheets list residents (${sheets.map(({ sheet }) => sheet).join(', ')}). Save the one to import as its own file.`,
    );
  const [only] = sheets;
  return only ? { rows: only.rows, merges: mergesIn(parts, only.sheet) } : { rows: [] };
}

function textTable(bytes: Buffer): Table {
  const text = iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8').replace(/\r\n?/g, '\n');
  const parse = (delimiter: string, preview: number) => Papa.parse<string[]>(text, { delimiter, preview });
  // Title rows mislead a guess by counting, so the separator is whichever reveals the headings.
  const delimiter = [',', ';', '\t', '|'].find((one) => findHeadingRow(parse(one, 30).data) >= 0);
  if (!delimiter) return { rows: [] };
  const { data, errors } = parse(delimiter, MAX_LINES + 1);
  if (data.length > MAX_LINES) throw tooManyRows();
  const [error] = errors;
  if (error) throw invalidField('file', `Row ${(error.row ?? 0) + 1} has a quotation mark out of place.`);
  return { rows: data, delimiter };
}

/** The cells of a CSV or XLSX file as text, judged by content. Empty when no headings are found. */
export async function readTable(bytes: Buffer): Promise<Table> {
  try {
    return bytes.toString('latin1', 0, 4) === 'PK\x03\x04' ? await workbookTable(bytes) : textTable(bytes);
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}
