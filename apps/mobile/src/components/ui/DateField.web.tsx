import { formatDay } from '@pg-booking/shared/rules/dates';
import type { DateFieldProps } from './dateFieldProps';
import { FieldFrame } from './FieldFrame';

export function DateField({ value, onChange, min, max, ...labels }: DateFieldProps) {
  // The browser orders day and month by its own locale, so the date is also spelled out.
  const hint = [value && formatDay(value, 'ddd, D MMM YYYY'), labels.hint].filter(Boolean).join(' · ');
  return (
    <FieldFrame {...labels} hint={hint}>
      <input
        type="date"
        aria-label={labels.label}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        className="w-full bg-transparent pb-2 pt-6 font-onest text-base text-ink outline-none"
      />
    </FieldFrame>
  );
}
