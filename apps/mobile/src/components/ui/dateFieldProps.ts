import type { Day } from '@pg-booking/shared/rules/dates';
import type { FieldLabels } from './FieldFrame';

export interface DateFieldProps extends FieldLabels {
  value: Day | null | undefined;
  /** Gets empty text when the date is cleared. */
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
  /** Offers to clear the date, which a phone's picker cannot do. */
  optional?: boolean;
}
