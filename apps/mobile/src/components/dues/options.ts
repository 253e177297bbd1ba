import { formatMonth, type Month } from '@pg-booking/shared/rules/dates';
import { METHOD_LABELS, paymentMethod } from '@pg-booking/shared/schemas/dues';

export const METHOD_OPTIONS = paymentMethod.options.map((value) => ({ value, label: METHOD_LABELS[value] }));

export const monthOptions = (months: Month[]) =>
  months.map((value) => ({ value, label: formatMonth(value) }));
