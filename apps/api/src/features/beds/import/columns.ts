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
  monthlyRent: { label: 'Rent', headings: /^(monthly)?rent(amount|amt|permonth|pm)?(rs|inr)?$/ },
  deposit: { label: 'Deposit', headings: /^(security)?(deposit|advance)(amount|amt|paid)?(rs|inr)?$/ },
  openingBalance: {
    label: 'Balance',
    headings: /^(opening)?(balance|balancedue|dues?|outstanding)(amount|amt)?(rs|inr)?$/,
  },
};

export type Column = keyof typeof COLUMNS;

export const COLUMN_NAMES = Object.keys(COLUMNS) as Column[];

export const REQUIRED_COLUMNS: Column[] = ['name', 'room', 'checkIn'];

/** Case, spaces and punctuation never matter in a heading. */
export function columnOf(heading: string) {
  const bare = heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  return COLUMN_NAMES.find((column) => COLUMNS[column].headings.test(bare));
}

const ROWS_SEARCHED = 30;

/** The first row with two known headings; any above it are titles. -1 if there is none. */
export const findHeadingRow = (rows: string[][]) =>
  rows.slice(0, ROWS_SEARCHED).findIndex((row) => new Set(row.map(columnOf).filter(Boolean)).size >= 2);
