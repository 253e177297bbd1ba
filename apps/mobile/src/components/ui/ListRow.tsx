import { COLORS } from '@pg-booking/shared/theme';
import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  right?: ReactNode;
  onPress?: () => void;
}

const ROW = 'min-h-14 flex-row items-center gap-3 py-2';

export function ListRow({ title, subtitle, icon, tone, right, onPress }: ListRowProps) {
  const content = (
    <>
      {icon && (
        <View className="h-10 w-10 items-center justify-center rounded-full bg-well">
          <Icon name={icon} tone={tone} />
        </View>
      )}
      <View className="flex-1">
        <Text weight="medium" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right ?? (onPress && <Icon name="chevron-forward" tone="muted" />)}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      className={`${ROW} active:opacity-70`}
    >
      {content}
    </Pressable>
  );
}

interface ToggleProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...row
}: ToggleProps & Pick<ListRowProps, 'title' | 'subtitle' | 'icon'>) {
  const trackColor = { true: COLORS.brand.fill, false: COLORS.line.field };
  return (
    <ListRow
      {...row}
      right={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={trackColor}
          thumbColor={COLORS.page}
        />
      }
    />
  );
}

export function Checkbox({ label, value, onChange, disabled }: ToggleProps & { label: string }) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={24} tone={value ? 'brand' : 'muted'} />
      <Text variant="small" className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
