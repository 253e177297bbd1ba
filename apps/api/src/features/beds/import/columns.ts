export const COLUMNS = {
  name: {
    label: 'Name',
    headings:
      /^((tenant|resident|guest|student)s?(name)?|(full)?name(of(the)?(tenant|resident|guest|student))?)$/,
  },
  phone: { label: 'Mobile', headings: /^(mobile|mob|phone|ph|contact|cell)(no|num|number)?$/ },
  room: { label: 'Room', headings: /^room(no|num|number)?$/ },
  checkIn: {
    label: 'Joining Date',
    headings: /^(doj|(dateof)?(joining|joined|join|checkin|movein)(date|on)?)$/,
  },
  monthlyRent: {
    label: 'Rent',
    headings: /^(monthly|room|bed)?rent(amount|amt)?((per)?(month|mo)|monthly|pm)?(rs|inr)?$/,
  },
  deposit: {
    label: 'Deposit',
    headings: /^(security|(security|caution)?(deposit|advance))(amount|amt|money|paid)?(rs|inr)?$/,
  },
  openingBalance: {
    label: 'Balance',
    headings:
      /^(opening|amount|amt|rent|total)?(balance|bal|dues?|outstanding|pending|arrears?)(dues?|rent|balance)?(amount|amt)?(rs|inr)?$/,
  },
};

export type Column = keyof typeof COLUMNS;

export const COLUMN_NAMES = Object.keys(COLUMNS) as Column[];

export const REQUIRED_COLUMNS: Column[] = ['name', 'room', 'checkIn'];

const AMOUNT_COLUMNS: Column[] = ['monthlyRent', 'deposit', 'openingBalance'];

export const isAmountColumn = (column: Column) => AMOUNT_COLUMNS.includes(column);

/** Case, spaces and punctuation never matter in a heading. */
export function columnOf(heading: string) {
  const bare = heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  return COLUMN_NAMES.find((column) => COLUMNS[column].headings.test(bare));
}

const ROWS_SEARCHED = 30;

/** The first row with two known headings; any above it are titles. -1 if there is none. */
export const findHeadingRow = (rows: string[][]) =>
  rows.slice(0, ROWS_SEARCHED).findIndex((row) => new Set(row.map(columnOf).filter(Boolean)).size >= 2);
