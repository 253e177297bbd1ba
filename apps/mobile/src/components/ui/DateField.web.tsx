import type { DateFieldProps } from './dateFieldProps';
import { FieldFrame } from './FieldFrame';

export function DateField({ value, onChange, min, max, ...labels }: DateFieldProps) {
  return (
    <FieldFrame {...labels}>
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
