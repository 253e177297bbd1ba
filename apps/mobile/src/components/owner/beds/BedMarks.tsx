import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';

// Each state has its own icon as well as its own colour.
const MARKS = {
  free: { label: 'Free', icon: 'bed-outline', tone: 'good', box: 'bg-good-tint' },
  taken: { label: 'Taken', icon: 'person', tone: 'white', box: 'bg-brand-fill' },
  leaving: { label: 'Leaving', icon: 'exit-outline', tone: 'waiting', box: 'bg-waiting-tint' },
  blocked: { label: 'Blocked', icon: 'construct-outline', tone: 'quiet', box: 'bg-quiet-tint' },
} as const;

export type BedState = keyof typeof MARKS;

export function BedMark({ state }: { state: BedState }) {
  const { icon, tone, box } = MARKS[state];
  return (
    <View className={`h-7 w-7 items-center justify-center rounded-lg ${box}`}>
      <Icon name={icon} size={16} tone={tone} />
    </View>
  );
}

export function BedLegend() {
  return (
    <View className="flex-row flex-wrap justify-between gap-y-2">
      {(Object.keys(MARKS) as BedState[]).map((state) => (
        <View key={state} className="flex-row items-center gap-1">
          <BedMark state={state} />
          <Text variant="caption" tone="muted">
            {MARKS[state].label}
          </Text>
        </View>
      ))}
    </View>
  );
}
