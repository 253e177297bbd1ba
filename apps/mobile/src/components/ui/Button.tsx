import { ActivityIndicator, Pressable, View } from 'react-native';
import { colorOf, Icon, type IconName } from './Icon';
import { Badge } from './Pill';
import { Text, type Tone } from './Text';

const VARIANTS = {
  primary: { box: 'bg-brand-fill', tone: 'white' },
  ink: { box: 'bg-ink-fill', tone: 'white' },
  secondary: { box: 'bg-line', tone: 'ink' },
  outline: { box: 'border border-line-field bg-page', tone: 'ink' },
  danger: { box: 'border border-danger bg-page', tone: 'danger' },
  link: { box: '', tone: 'brand' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  small?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  small,
  accessibilityLabel,
  className = '',
}: ButtonProps) {
  const { box, tone } = VARIANTS[variant];
  const height = small || variant === 'link' ? 'min-h-11 min-w-11 py-2' : 'min-h-14 py-3';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-xl active:opacity-70 ${height} ${variant === 'link' ? '' : 'px-4'} ${box} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colorOf(tone)} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={small ? 18 : 20} />
      )}
      <Text variant={small ? 'small' : 'body'} weight="medium" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  badge?: number;
  disabled?: boolean;
  /** White instead of grey, for use over a photo or a map. */
  onPhoto?: boolean;
}

export function IconButton({ icon, label, onPress, tone, badge = 0, disabled, onPhoto }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${onPhoto ? 'bg-page' : 'bg-well'} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} tone={tone} />
      <View className="absolute -right-1 -top-1">
        <Badge count={badge} />
      </View>
    </Pressable>
  );
}
