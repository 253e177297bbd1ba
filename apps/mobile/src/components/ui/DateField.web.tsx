import { useState } from 'react';
import type { DateFieldProps } from './dateFieldProps';
import { DateFrame } from './DateFrame';

/** The browser orders day and month by its own locale, so its input shows only while someone types in it. */
export function DateField(props: DateFieldProps) {
  const { label, value, onChange, min, max } = props;
  const [use, setUse] = useState<'picking' | 'typing'>();
  return (
    <DateFrame {...props} isFocused={use !== undefined}>
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => setUse('picking')}
        onKeyUp={() => setUse('typing')}
        onBlur={() => setUse(undefined)}
        className={`absolute inset-0 h-full w-full cursor-pointer bg-panel pb-2 pt-6 font-onest text-base text-ink outline-none ${use === 'typing' ? '' : 'opacity-0'}`}
      />
    </DateFrame>
  );
}
