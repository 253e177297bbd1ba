interface ChoiceProps<Value extends string> {
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export const OPEN_OR_CLOSED = { open: 'Open', closed: 'Closed' };

export function Choice<Value extends string>({ labels, value, onChange }: ChoiceProps<Value>) {
  return (
    <div role="group" aria-label="Show" className="row">
      {(Object.keys(labels) as Value[]).map((option) => (
        <button
          key={option}
          type="button"
          aria-pressed={option === value}
          onClick={() => onChange(option)}
          className="min-h-11 rounded-full bg-well px-5 text-sm font-medium aria-pressed:bg-ink aria-pressed:text-page"
        >
          {labels[option]}
        </button>
      ))}
    </div>
  );
}
