import type { StayReview } from '@pg-booking/shared/schemas/reviews';
import { useState } from 'react';
import { PostedReview } from '@/components/reviews/PostedReview';
import { ReviewEditor } from '@/components/reviews/ReviewEditor';
import { EmptyState, QueryView, Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useStayReviewQuery } from '@/store/reviewsApi';

interface ReviewOfStayProps {
  bookingId: string;
  stay: StayReview;
  reload: () => unknown;
}

function ReviewOfStay({ bookingId, stay: { review, problem, stayType }, reload }: ReviewOfStayProps) {
  // Decided once, so that a review posted from another device never replaces a draft.
  const [isWriting, setWriting] = useState(review === null);

  async function showSaved() {
    await reload();
    setWriting(false);
  }

  if (problem)
    return <EmptyState icon="star-outline" title="This stay cannot be reviewed" message={problem} />;
  if (review && !isWriting) return <PostedReview review={review} onEdit={() => setWriting(true)} />;
  return (
    <ReviewEditor
      bookingId={bookingId}
      review={review}
      asksDeposit={stayType === 'month'}
      onSaved={showSaved}
    />
  );
}

export function ReviewFormScreen({ route }: ScreenProps<'ReviewForm'>) {
  const { bookingId } = route.params;
  const query = useStayReviewQuery({ params: { id: bookingId } });
  return (
    <Screen title="Rate & Review" subtitle={query.currentData?.pgName} scroll={false}>
      <QueryView query={query}>
        {(stay) => <ReviewOfStay key={bookingId} bookingId={bookingId} stay={stay} reload={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
