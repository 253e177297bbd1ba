import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const TINTS = {
  brand: 'bg-brand-tint',
  good: 'bg-good-tint',
  waiting: 'bg-waiting-tint',
  info: 'bg-info-tint',
  danger: 'bg-danger-tint',
  quiet: 'bg-quiet-tint',
  caution: 'bg-caution-tint',
};

export type PillTone = keyof typeof TINTS;

export function Pill({ label, tone = 'quiet', icon }: { label: string; tone?: PillTone; icon?: IconName }) {
  return (
    <View
      className={`max-w-full shrink flex-row items-center gap-1 self-start rounded-full px-3 py-1.5 ${TINTS[tone]}`}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" weight="medium" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function Badge({ count }: { count: number }) {
  if (count <= 0) return null;
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1">
      <Text variant="caption" weight="semibold" tone="white" maxFontSizeMultiplier={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
