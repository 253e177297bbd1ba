import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';

export function MapMissing() {
  return (
    <View className="absolute inset-0 items-center justify-center gap-2 bg-well p-6">
      <Icon name="map-outline" size={32} tone="muted" />
      <Text variant="small" tone="muted" className="text-center">
        The map is not available: this app was built without a Google Maps key.
      </Text>
    </View>
  );
}
