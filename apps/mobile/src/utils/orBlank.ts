import { z } from 'zod';

/** An empty field of a form holds '' or null, which the API takes as absent. */
export const orBlank = <Value>(field: z.ZodType<Value>) =>
  z.preprocess(
    (value?: string | number | null) => (value === '' || value === null ? undefined : value),
    field,
  );
