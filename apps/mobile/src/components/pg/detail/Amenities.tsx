import { View } from 'react-native';
import { Icon, Section, Text } from '@/components/ui';

export function Amenities({ amenities }: { amenities: string[] }) {
  if (amenities.length === 0) return null;
  // A long name takes a whole row, and would leave a gap beside the one before it.
  const shortestFirst = [...amenities].sort((a, b) => a.length - b.length);
  return (
    <Section title="Amenities">
      <View className="flex-row flex-wrap gap-y-3">
        {shortestFirst.map((amenity) => (
          <View key={amenity} className="min-w-[50%] max-w-full flex-row gap-2 pr-2">
            <Icon name="checkmark-circle-outline" tone="brand" />
            <Text variant="small" className="shrink">
              {amenity}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}
