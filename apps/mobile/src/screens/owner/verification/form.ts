import {
  documentKind,
  documentUrlField,
  verificationBody,
  type DocumentKind,
  type Verification,
} from '@pg-booking/shared/schemas/verification';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

export const wizardSchema = z.object({
  legalName: verificationBody.shape.legalName,
  noBrokerage: z.boolean().pipe(verificationBody.shape.noBrokerage),
  id: documentUrlField,
  address: documentUrlField,
});
export type WizardValues = z.input<typeof wizardSchema>;
export type WizardOutput = z.output<typeof wizardSchema>;

export interface StepProps {
  control: Control<WizardValues, unknown, WizardOutput>;
}

export function valuesOf({ legalName, documents }: Verification): WizardValues {
  const sent = (kind: DocumentKind) =>
    documents.find((document) => document.kind === kind && !document.pgId)?.url ?? '';
  return { legalName, noBrokerage: false, id: sent('id'), address: sent('address') };
}

export const bodyOf = (values: WizardOutput) => ({
  legalName: values.legalName,
  noBrokerage: values.noBrokerage,
  documents: documentKind.options.map((kind) => ({ kind, url: values[kind] })),
});
