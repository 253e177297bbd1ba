import { withPlainDigits } from '@pg-booking/shared/rules/digits';
import { columnOf, isAmountColumn } from './columns';

/** Thousands that were cut from their hundreds, as in 8|500 or 1|00|000. */
const SPLIT = /^[^\d|]*[1-9]\d{0,2}\|(?:\d\d\|\d{3}|\d{2,3})(?:\.00?)?[^\d|]*(?=\||$)/;
/** 500|250 is likelier to be two amounts, unless the row has a cell too many. */
const TWO_AMOUNTS = /\d{3}\|[1-9]/;

/**
 * Gives a search of a comma-separated row for an unquoted 8,000, which would be read as ₹8. The
 * row's length proves nothing, since rows often leave out their last cells.
 */
export function splitAmountFinder(headings: string[]) {
  const columns = headings.map(columnOf);
  // An ignored column's hundreds would become the rent beside it. Elsewhere 2|101 is a serial number and a room.
  const watched = [...columns.entries()]
    .filter(([at, column]) => (column ? isAmountColumn(column) : columns[at + 1] === 'monthlyRent'))
    .map(([at]) => at);

  return (cells: string[]) => {
    for (const at of watched) {
      const pieces = cells.slice(at, at + 3).map((cell) => cell.trim());
      const [split] = SPLIT.exec(withPlainDigits(pieces.join('|'))) ?? [];
      if (split && (cells.length > headings.length || !TWO_AMOUNTS.test(split)))
        return { heading: headings[at] ?? '', amount: pieces.slice(0, split.split('|').length).join(',') };
    }
    return null;
  };
}
