import type { BookingCounts } from '@pg-booking/shared/schemas/bookings';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';

const TILES = [
  { show: 'pending', label: 'Requests' },
  { show: 'notices', label: 'Notices' },
  { show: 'confirmed', label: 'Current stays' },
] as const;

export function StayCounts({ counts }: { counts: BookingCounts }) {
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-3">
      {TILES.map(({ show, label }) => (
        <Card
          key={show}
          flush
          className="min-w-[28%] grow items-center px-1 py-3"
          label={`${label}: ${counts[show]}`}
          onPress={() => navigation.navigate('OwnerStays', { show })}
        >
          <Text variant="heading" tone="brand">
            {counts[show]}
          </Text>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
