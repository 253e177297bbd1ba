import type { Point } from '@pg-booking/shared/rules/distance';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useDistanceTo } from '@/hooks/useSearch';

export function DistanceLine({ point }: { point: Point }) {
  const distance = useDistanceTo(point);
  if (!distance) return null;
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name="navigate-outline" size={14} tone="muted" />
      <Text variant="small" tone="muted" className="shrink">
        {distance}
      </Text>
    </View>
  );
}
