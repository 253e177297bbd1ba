import { invalidField, notFound, Refusal } from '@pg-booking/shared/errors';
import { idField } from '@pg-booking/shared/schemas/fields';
import type { z } from 'zod';

const MAX_FIELDS_REPORTED = 20;
// PostgreSQL cannot store a NUL or half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

function refuseUnstorableText(value: unknown, path: string[]) {
  if (typeof value === 'string' && UNSTORABLE.test(value)) {
    throw invalidField(
      path.join('.'),
      'The text holds a hidden character that cannot be saved. Type it again.',
    );
  }
  if (typeof value !== 'object' || value === null) return;
  for (const [key, inner] of Object.entries(value)) refuseUnstorableText(inner, [...path, key]);
}

export function validate(schema: z.ZodType | undefined, value: unknown) {
  if (!schema) return undefined;
  const { success, data, error } = schema.safeParse(value ?? {});
  if (!success) {
    const fields: Record<string, string> = {};
    for (const { path, message } of error.issues.slice(0, MAX_FIELDS_REPORTED))
      fields[path.join('.')] ??= message;
    throw new Refusal('invalid_input', [...new Set(Object.values(fields))].join(' '), { fields });
  }
  refuseUnstorableText(data, []);
  return data;
}

/** A path that cannot name a record is simply not found. */
export function validateParams(params: Record<string, string>) {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => {
      const checked = /^id$|Id$/.test(name) ? idField.safeParse(value).data : value;
      if (checked === undefined || UNSTORABLE.test(checked)) throw notFound('record');
      return [name, checked];
    }),
  );
}
