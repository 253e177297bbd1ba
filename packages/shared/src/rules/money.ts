import { withPlainDigits } from './digits';

export const MAX_RUPEES = 1_000_000;

/** Indian grouping, as in ₹1,00,000. Not `Intl`, which Hermes hands to the phone with known gaps. */
export function formatRupees(amount: number) {
  const digits = String(Math.abs(amount)).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  return `${amount < 0 ? '−' : ''}₹${digits}`;
}

/** Reads whole rupees as people write them (`8,000`, `₹8,000`, `Rs. 8000/-`); null for anything else. */
export function parseRupees(text: string) {
  const written = /^(-?)(?:₹|rs\.?|inr)?(-?)(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.00?)?(?:\/-?)?$/i.exec(
    withPlainDigits(text).replace(/\s/g, '').replace('−', '-'),
  );
  if (!written) return null;
  const [, signBefore, signAfter, digits = ''] = written;
  const amount = Number(digits.replace(/,/g, ''));
  return signBefore || signAfter ? 0 - amount : amount;
}

export const sumOf = <T>(items: readonly T[], amountOf: (item: T) => number) =>
  items.reduce((total, item) => total + amountOf(item), 0);
