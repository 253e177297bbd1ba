import { invalidField } from '@pg-booking/shared/errors';
import { addDays } from '@pg-booking/shared/rules/dates';
import { parseDayFirst } from '@pg-booking/shared/rules/dayFirst';
import { parseRupees } from '@pg-booking/shared/rules/money';
import { normaliseMobile } from '@pg-booking/shared/rules/phone';
import { newResident, type ImportReport, type NewResident } from '@pg-booking/shared/schemas/residents';
import {
  COLUMN_NAMES,
  columnOf,
  COLUMNS,
  findHeadingRow,
  isAmountColumn,
  REQUIRED_COLUMNS,
  type Column,
} from './columns';
import { MAX_ROWS, tooManyRows, type Table } from './readTable';
import { splitAmountFinder } from './splitAmounts';

export interface SheetResident extends Omit<NewResident, 'roomId'> {
  row: number;
  roomNumber: string;
}

export interface ResidentSheet extends Pick<ImportReport, 'errors' | 'ignoredColumns'> {
  residents: SheetResident[];
}

const NOTHING = /^([-–—]*|nil|none|n\/?a)$/i;
const FORMULA_ERROR = /^#(N\/A|[A-Z_/0]+[!?])$/;
const TOTAL = /^(grand )?totals?:?$/i;

const residentFields = newResident.omit({ roomId: true });

/** One line, without the control and invisible characters that pasting leaves behind. */
const tidyCell = (cell: string) =>
  cell
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[\u200b\u200e\u200f]/g, '')
    .trim();

export const quoted = (cell: string) => `“${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}”`;

/** The accounting format writes a negative amount in brackets. */
const parseAmount = (cell: string) => parseRupees(cell.replace(/^\((.+)\)$/, '-$1'));

/** A cell formatted as a number gains separators or decimals. */
const parseMobile = (cell: string) =>
  normaliseMobile(cell.replaceAll(',', '').replace(/(\d{10})\.00?$/, '$1'));

/** Room 101 in such a cell must not be taken for room 1010. */
const parseRoom = (cell: string) => cell.replace(/^(\d+)\.0+$/, '$1');

const EXCEL_DAY_ZERO = '1899-12-30';

/** A date whose cell has lost its format shows as Excel's count of days, which is 4xxxx from 2009 to 2036. */
const parseJoiningDate = (cell: string) =>
  /^4\d{4}$/.test(cell) ? addDays(EXCEL_DAY_ZERO, Number(cell)) : parseDayFirst(cell);

function readRow(cellOf: (column: Column) => string) {
  const problems: string[] = [];
  function read<T>(column: Column, parse: (cell: string) => T | null, expected: string) {
    const cell = cellOf(column);
    const { label } = COLUMNS[column];
    if (NOTHING.test(cell)) {
      if (REQUIRED_COLUMNS.includes(column))
        problems.push(
          cell ? `${label} ${quoted(cell)} reads as empty. Write it in full.` : `${label} is missing.`,
        );
      return undefined;
    }
    if (FORMULA_ERROR.test(cell)) {
      problems.push(`${label} shows the formula error ${quoted(cell)}. Type the value in its place.`);
      return undefined;
    }
    const value = parse(cell);
    if (value === null) problems.push(`${label} ${quoted(cell)} is not ${expected}.`);
    return value ?? undefined;
  }
  const amount = (column: Column) => read(column, parseAmount, 'an amount in whole rupees');
  const shortened = /\de\+?\d/i.test(cellOf('phone'));
  const fields = {
    name: read('name', String, 'text'),
    phone: read(
      'phone',
      parseMobile,
      shortened
        ? 'a whole number: the spreadsheet cut it short, so type it again as text'
        : 'a 10-digit mobile number',
    ),
    checkIn: read('checkIn', parseJoiningDate, 'a date with the day first, like 05-03-2027'),
    monthlyRent: amount('monthlyRent'),
    deposit: amount('deposit'),
    openingBalance: amount('openingBalance'),
  };
  const roomNumber = read('room', parseRoom, 'text') ?? '';
  if (problems.length) return problems;
  const { data, error } = residentFields.safeParse(fields);
  return data ? { ...data, roomNumber } : error.issues.map((issue) => issue.message);
}

/** Gives a check of a row for cells that have slid out from under their headings. */
function alignmentCheck(headings: string[], { delimiter }: Table) {
  const findSplitAmount = splitAmountFinder(delimiter === ',' ? headings : []);
  return (cells: string[]) => {
    const split = findSplitAmount(cells);
    if (split)
      return `${split.heading} ${quoted(tidyCell(split.amount))} is split at its comma. Put it in quotes or leave the comma out. If these are two numbers, add .00 to the first.`;
    return cells.slice(headings.length).some((cell) => cell.trim())
      ? 'This row has more cells than there are headings. Put text or amounts that have a comma in quotes.'
      : null;
  };
}

/** For each row that a merge covers in this column, the row that holds the value. */
function mergeTops({ rows, merges = [] }: Table, place: number, headingRow: number) {
  const tops: number[] = [];
  const inColumn = merges.filter(({ column, top }) => column === place && top > headingRow);
  for (const { top, bottom } of inColumn.sort((a, b) => a.top - b.top))
    for (let at = Math.max(top, tops.length); at <= bottom && at < rows.length; at++) tops[at] = top;
  return tops;
}

function locateColumns(headings: string[]) {
  const places = new Map<Column, number>();
  for (const column of COLUMN_NAMES) {
    const matches = headings.filter((heading) => columnOf(heading) === column);
    const { label } = COLUMNS[column];
    if (matches.length > 1)
      throw invalidField(
        'file',
        `The columns ${matches.slice(0, 3).map(quoted).join(' and ')} both look like ${label}. Rename the one to leave out.`,
      );
    if (matches[0]) places.set(column, headings.indexOf(matches[0]));
    else if (REQUIRED_COLUMNS.includes(column))
      throw invalidField('file', `The sheet needs a column headed ${label}.`);
  }
  return places;
}

/** Rows are numbered as the owner's spreadsheet shows them. Ignored columns go no further than here. */
export function parseSheet(table: Table): ResidentSheet {
  const { rows } = table;
  const headingRow = findHeadingRow(rows);
  const headings = rows[headingRow]?.map(tidyCell);
  if (!headings)
    throw invalidField('file', 'We found no row of headings. The sheet needs Name, Room and Joining Date.');
  const places = locateColumns(headings);
  const sheet: ResidentSheet = {
    residents: [],
    errors: [],
    ignoredColumns: headings.filter((heading) => heading && !columnOf(heading)).slice(0, 100),
  };

  const misalignment = alignmentCheck(headings, table);
  const tops = new Map([...places].map(([column, place]) => [column, mergeTops(table, place, headingRow)]));

  let count = 0;
  for (const [at, cells] of rows.entries()) {
    const topOf = (column: Column) => tops.get(column)?.[at];
    const cellOf = (column: Column) => tidyCell(rows[topOf(column) ?? at]?.[places.get(column) ?? -1] ?? '');
    const isFromAbove = (column: Column) => (topOf(column) ?? at) < at;
    // A row with nothing of its own beside a merged room is an empty bed.
    const isBlank = COLUMN_NAMES.every(
      (column) =>
        NOTHING.test(cellOf(column)) || isFromAbove(column) || (column === 'room' && topOf(column) === at),
    );
    const isTotal = !cellOf('checkIn') && cells.some((cell) => TOTAL.test(cell.trim()));
    const repeatsHeadings = columnOf(cellOf('name')) === 'name' && columnOf(cellOf('room')) === 'room';
    if (at <= headingRow || isBlank || isTotal || repeatsHeadings) continue;
    if (++count > MAX_ROWS) throw tooManyRows();

    const row = at + 1;
    // A merged amount could be each resident's or their total.
    const shared = COLUMN_NAMES.find(
      (column) => isAmountColumn(column) && isFromAbove(column) && !NOTHING.test(cellOf(column)),
    );
    const problem = shared
      ? `${COLUMNS[shared].label} is merged with row ${(topOf(shared) ?? at) + 1}. Give each resident their own amount.`
      : misalignment(cells);
    const read = problem ? [problem] : readRow(cellOf);
    if (Array.isArray(read)) sheet.errors.push({ row, message: read.join(' ') });
    else sheet.residents.push({ ...read, row });
  }
  if (!count) throw invalidField('file', 'The sheet has headings but no residents.');
  return sheet;
}
