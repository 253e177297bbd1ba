import { z } from 'zod';
import { formatRupees, MAX_RUPEES } from '../rules/money';
import { normaliseMobile, normalisePhone } from '../rules/phone';
import { countCharacters, MAX_TEXT, tidyText } from '../rules/text';
import './messages';

// Fields of requests. Replies use plain types, since the server's own output needs no checking.

export const idField = z.guid().toLowerCase();

export const dayField = z.iso
  .date({ error: 'Enter a real date, as YYYY-MM-DD.', abort: true })
  .refine((day) => day >= '1990' && day < '2100', 'Enter a date between 1990 and 2099.');

export const monthField = z.string().regex(/^(19|20)\d\d-(0[1-9]|1[0-2])$/, 'Enter a month, as YYYY-MM.');

/** Trimmed text that may be empty. */
export const optionalTextField = (label: string, max = MAX_TEXT) =>
  z
    .string()
    .overwrite(tidyText)
    .refine((text) => countCharacters(text) <= max, `${label} can have at most ${max} characters.`);

/** Trimmed text that may not be empty. */
export const textField = (label: string, max = MAX_TEXT) =>
  optionalTextField(label, max).refine((text) => text !== '', `${label} is required.`);

export function rupeesField(label: string, min = 1) {
  const error = `${label} must be whole rupees, from ${formatRupees(min)} to ${formatRupees(MAX_RUPEES)}.`;
  return z.int({ error }).min(min, { error }).max(MAX_RUPEES, { error });
}

function normalisedField(normalise: (typed: string) => string | null, error: string) {
  return z
    .string({ error })
    .overwrite((typed) => normalise(typed) ?? typed)
    .refine((phone) => normalise(phone) !== null, error);
}

export const mobileField = normalisedField(normaliseMobile, 'Enter a 10-digit Indian mobile number.');

export const phoneField = normalisedField(
  normalisePhone,
  'Enter a 10-digit mobile number, or a landline with its area code.',
);

export const sharingField = z.int().min(1).max(6);

const NUMERAL = /^-?\d+(\.\d+)?(e-?\d+)?$/;

/** A number in a query string: clients pass a number and the server reads its text. */
export const queryNumber = (field: z.ZodType<number, number>) =>
  z.union([z.number(), z.string().regex(NUMERAL).transform(Number)]).pipe(field);

export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: queryNumber(z.int().min(1).max(100)).default(20),
});
export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const emptyObject = z.object({});
