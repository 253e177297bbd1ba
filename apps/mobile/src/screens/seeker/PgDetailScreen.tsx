import { toApiError } from '@pg-booking/client';
import { ScrollView, View } from 'react-native';
import { BookingBar } from '@/components/pg/detail/BookingBar';
import { PgPage } from '@/components/pg/detail/PgPage';
import { ShareButton } from '@/components/pg/detail/ShareButton';
import { ReviewsSection } from '@/components/pg/ReviewsSection';
import { SaveButton } from '@/components/pg/SaveButton';
import { BackButton, EmptyState, ListRow, QueryView, Screen } from '@/components/ui';
import { useLivePg } from '@/hooks/useLivePg';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';

export function PgDetailScreen({ route, navigation }: ScreenProps<'PgDetail'>) {
  const query = useLivePg(route.params.id);
  const { isOwner } = useSession();

  if (query.error && toApiError(query.error).code === 'not_found') {
    return (
      <Screen>
        <EmptyState
          icon="home-outline"
          title="This PG is not listed"
          message="Its owner may have taken it down, or the link is wrong."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} bare={query.currentData !== undefined}>
      <QueryView query={query}>
        {(pg) => (
          <>
            <ScrollView className="flex-1">
              <PgPage pg={pg}>
                <ReviewsSection pgId={pg.id} />
                {!isOwner && (
                  <ListRow
                    icon="chatbubble-outline"
                    title="Send feedback to the owner"
                    onPress={() => navigation.navigate('Feedback', { pgId: pg.id })}
                  />
                )}
              </PgPage>
              <View className="absolute right-6 top-3 flex-row gap-2">
                <ShareButton pg={pg} />
                {!isOwner && <SaveButton pgId={pg.id} />}
              </View>
            </ScrollView>
            <View className="absolute left-6 top-3 rounded-full border border-line">
              <BackButton onPhoto />
            </View>
            <BookingBar pg={pg} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
