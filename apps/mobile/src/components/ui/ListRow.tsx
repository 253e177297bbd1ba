import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { SwitchMark } from './SwitchMark';
import { Text, type Tone } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  right?: ReactNode;
  /** What `right` says, for a screen reader. */
  value?: string;
  onPress?: () => void;
}

const ROW = 'min-h-14 flex-row items-center gap-3 py-2';

function RowContent({ title, subtitle, icon, tone, right }: ListRowProps) {
  return (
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
      {right}
    </>
  );
}

export function ListRow({ onPress, value, ...row }: ListRowProps) {
  if (!onPress)
    return (
      <View className={ROW}>
        <RowContent {...row} />
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={[row.title, row.subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      className={`${ROW} active:opacity-70`}
    >
      <RowContent {...row} right={row.right ?? <Icon name="chevron-forward" tone="muted" />} />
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
  return (
    <Pressable
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`${ROW} active:opacity-70 ${disabled ? 'opacity-50' : ''}`}
    >
      <RowContent {...row} right={<SwitchMark isOn={value} />} />
    </Pressable>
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
