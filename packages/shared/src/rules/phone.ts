import { withPlainDigits } from './digits';

/** The ten national digits, however the number was typed. */
function nationalDigits(typed: string) {
  const compact = withPlainDigits(typed).replace(/[\s().\-\u2010-\u2015\u202a-\u202e]/g, '');
  return /^(?:\+910?|0091|091|91|0)?([1-9]\d{9})$/.exec(compact)?.[1] ?? null;
}

/** A mobile or a landline with its area code, as `+91…`; null if it is neither. */
export function normalisePhone(typed: string) {
  const digits = nationalDigits(typed);
  return digits && `+91${digits}`;
}

/** A number that can receive a code, as `+91…`; null otherwise. */
export function normaliseMobile(typed: string) {
  const phone = normalisePhone(typed);
  return phone && /^\+91[6-9]/.test(phone) ? phone : null;
}

export const formatPhone = (phone: string) => phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
