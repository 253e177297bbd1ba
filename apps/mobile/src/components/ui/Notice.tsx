import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { TINTS, type PillTone } from './Pill';
import { Text } from './Text';

const ICONS: Partial<Record<PillTone, IconName>> = {
  danger: 'alert-circle-outline',
  caution: 'warning-outline',
  good: 'checkmark-circle-outline',
  waiting: 'time-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: PillTone;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'brand', icon, children }: NoticeProps) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row gap-3 rounded-xl p-4 ${TINTS[tone]}`}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle-outline'} tone={tone} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text variant="small" weight="semibold" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" tone={tone}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}
