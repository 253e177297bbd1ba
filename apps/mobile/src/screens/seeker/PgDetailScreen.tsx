import { toApiError } from '@pg-booking/client';
import type { PgDetail } from '@pg-booking/shared/schemas/pgs';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { BookingBar } from '@/components/pg/detail/BookingBar';
import { galleryHeight } from '@/components/pg/detail/Gallery';
import { PgPage } from '@/components/pg/detail/PgPage';
import { ShareButton } from '@/components/pg/detail/ShareButton';
import { TOP_BAR_HEIGHT, TopBar } from '@/components/pg/detail/TopBar';
import { PagePlaceholder } from '@/components/pg/Placeholders';
import { ReviewsSection } from '@/components/pg/ReviewsSection';
import { SaveButton } from '@/components/pg/SaveButton';
import { EmptyState, ErrorState, ListRow, Screen } from '@/components/ui';
import { useLivePg } from '@/hooks/useLivePg';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';

/** Memoised, so that neither scrolling past the photos nor an unchanged poll draws it all again. */
const Page = memo(function Page({ pg }: { pg: PgDetail }) {
  const navigation = useNavigation();
  const { isOwner } = useSession();
  return (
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
  );
});

function LoadedPg({ pg }: { pg: PgDetail }) {
  const { isOwner } = useSession();
  const [isPastPhotos, setPastPhotos] = useState(false);
  const photosEnd = galleryHeight(pg.photoUrls) - TOP_BAR_HEIGHT;
  return (
    <>
      <View className="flex-1">
        <ScrollView
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => setPastPhotos(nativeEvent.contentOffset.y > photosEnd)}
        >
          <Page pg={pg} />
        </ScrollView>
        <TopBar title={isPastPhotos ? pg.name : undefined}>
          <ShareButton pg={pg} />
          {!isOwner && <SaveButton pgId={pg.id} />}
        </TopBar>
      </View>
      <BookingBar pg={pg} />
    </>
  );
}

export function PgDetailScreen({ route, navigation }: ScreenProps<'PgDetail'>) {
  const query = useLivePg(route.params.id);
  const { currentData: pg, error, isFetching, refetch } = query;
  useRefetchOnFocus(query);

  if (error && toApiError(error).code === 'not_found') {
    return (
      <Screen>
        <EmptyState
          icon="home-outline"
          title="This PG is not listed"
          message="Its owner may have taken it down, or the link is wrong."
          action={{ label: 'Find other PGs', onPress: () => navigation.popTo('Tabs') }}
        />
      </Screen>
    );
  }
  if (!pg && error && !isFetching) {
    return (
      <Screen>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <Screen bare scroll={false}>
      {pg ? (
        <LoadedPg pg={pg} />
      ) : (
        <>
          <PagePlaceholder />
          <TopBar />
        </>
      )}
    </Screen>
  );
}
