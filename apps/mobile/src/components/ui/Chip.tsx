import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LOOKS = {
  plain: { box: 'border-line bg-page', tone: 'ink' },
  selected: { box: 'border-brand-fill bg-brand-fill', tone: 'white' },
  applied: { box: 'border-brand-tint bg-brand-tint', tone: 'brand' },
} as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** A filter in force: tinted, with a close icon. */
  applied?: boolean;
  icon?: IconName;
  disabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  applied,
  icon,
  disabled,
  role = selected === undefined ? 'button' : 'checkbox',
  accessibilityLabel,
}: ChipProps) {
  const { box, tone } = LOOKS[applied ? 'applied' : selected ? 'selected' : 'plain'];
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-11 max-w-full justify-center active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
    >
      <View className={`flex-row items-center gap-1.5 rounded-3xl border px-4 py-2 ${box}`}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="small" weight="medium" tone={tone} className="shrink">
          {label}
        </Text>
        {applied && <Icon name="close" size={16} tone={tone} />}
      </View>
    </Pressable>
  );
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  hideLabel,
}: ChoiceProps<Value> & { hideLabel?: boolean }) {
  return (
    <View className="gap-1">
      {!hideLabel && <Text weight="medium">{label}</Text>}
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
