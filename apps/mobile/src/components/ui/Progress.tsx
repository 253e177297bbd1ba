import { View } from 'react-native';

export function Progress({ label, value, max = 1 }: { label: string; value: number; max?: number }) {
  const percent = max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-line"
    >
      <View className="h-full rounded-full bg-brand-fill" style={{ width: `${percent}%` }} />
    </View>
  );
}
