import { formatPhone } from '@pg-booking/shared/rules/phone';
import type { PgDetail } from '@pg-booking/shared/schemas/pgs';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { CallButton } from '@/components/common/CallButton';
import { Button, Text } from '@/components/ui';

export function Contact({ pg }: { pg: PgDetail }) {
  const navigation = useNavigation();
  if (!pg.phone) {
    return (
      <Button
        small
        variant="outline"
        icon="call-outline"
        label="Sign in to call the owner"
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-3">
      <View>
        <Text variant="caption" tone="muted">
          PG phone
        </Text>
        <Text weight="medium" selectable>
          {formatPhone(pg.phone)}
        </Text>
      </View>
      <CallButton phone={pg.phone} label="Call owner" isSample={pg.isSample} />
    </View>
  );
}
