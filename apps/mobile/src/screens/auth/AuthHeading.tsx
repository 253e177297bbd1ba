import { View } from 'react-native';
import { Text } from '@/components/ui';

export function AuthHeading({ title, message }: { title: string; message: string }) {
  return (
    <View className="gap-2">
      <Text variant="title">{title}</Text>
      <Text tone="muted">{message}</Text>
    </View>
  );
}
