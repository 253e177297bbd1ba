import { priceLine } from '@pg-booking/shared/rules/pgText';
import type { PgDetail } from '@pg-booking/shared/schemas/pgs';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { BAR_TEXT_SCALE, Button, Footer, Notice, Text } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSession } from '@/hooks/useSession';

function Actions({ pg }: { pg: PgDetail }) {
  const navigation = useNavigation();
  const { user, isOwner } = useSession();
  const isOffline = useIsOffline();
  const params = { pgId: pg.id };
  if (user?.id === pg.ownerId) {
    return (
      <Button
        label="Edit this PG"
        icon="create-outline"
        onPress={() => navigation.navigate('PgEditor', params)}
      />
    );
  }
  if (pg.status !== 'live') return <Notice tone="quiet" message="This PG is not taking requests now." />;
  if (isOwner) return <Notice tone="quiet" message="Only a seeker’s account can book." />;
  const isShared = pg.allowsDay && pg.allowsMonth;
  return (
    <View className="flex-row gap-2">
      {pg.allowsDay && (
        <Button
          small={isShared}
          className="min-h-12 shrink grow !px-2"
          variant={isShared ? 'outline' : 'primary'}
          label="Book a day stay"
          disabled={isOffline}
          onPress={() => navigation.navigate('DayBooking', params)}
        />
      )}
      {pg.allowsMonth && (
        <Button
          small={isShared}
          className="min-h-12 shrink grow !px-2"
          label="Request monthly stay"
          disabled={isOffline}
          onPress={() => navigation.navigate('MonthlyRequest', params)}
        />
      )}
    </View>
  );
}

export function BookingBar({ pg }: { pg: PgDetail }) {
  return (
    <Footer>
      <Text weight="semibold" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {priceLine(pg)}
      </Text>
      <Actions pg={pg} />
    </Footer>
  );
}
