import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, Text, type IconName } from '@/components/ui';

interface LedgerRowProps {
  title: string;
  detail: string;
  /** An amount or a state. It drops under the title where both do not fit. */
  children: ReactNode;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

const ROW = 'min-h-14 flex-row items-center gap-3 py-2';

export function LedgerRow({ title, detail, children, icon, action }: LedgerRowProps) {
  const content = (
    <>
      {icon && (
        <View className="h-10 w-10 items-center justify-center rounded-full bg-well">
          <Icon name={icon} />
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="medium" className="shrink">
            {title}
          </Text>
          {children}
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="small" tone="muted" className="flex-1">
            {detail}
          </Text>
          {action && <Icon name="chevron-forward" size={16} tone="muted" />}
        </View>
      </View>
    </>
  );
  if (!action) return <View className={ROW}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={action.label}
      onPress={action.onPress}
      className={`${ROW} active:opacity-70`}
    >
      {content}
    </Pressable>
  );
}
