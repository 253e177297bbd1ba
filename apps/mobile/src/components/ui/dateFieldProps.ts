import type { Day } from '@pg-booking/shared/rules/dates';
import type { FieldLabels } from './FieldFrame';

export interface DateFieldProps extends FieldLabels {
  value: Day | null | undefined;
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
}
