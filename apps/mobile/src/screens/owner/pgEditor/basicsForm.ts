import { pinProblem, stayTypeProblem } from '@pg-booking/shared/rules/publishing';
import { requiredPgFields } from '@pg-booking/shared/schemas/pgs';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** The server lets a draft break these two rules, but an owner is better told at once. */
export const basicsSchema = requiredPgFields.superRefine((pg, check) => {
  const problems = { lat: pinProblem(pg), allowsMonth: stayTypeProblem(pg) };
  for (const [field, message] of Object.entries(problems)) {
    if (message) check.addIssue({ code: 'custom', path: [field], message });
  }
});

export type BasicsForm = UseFormReturn<z.input<typeof basicsSchema>, unknown, z.output<typeof basicsSchema>>;
