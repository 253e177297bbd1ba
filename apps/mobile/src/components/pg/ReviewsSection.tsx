import { useNavigation } from '@react-navigation/native';
import { RatingFigures } from '@/components/reviews/RatingFigures';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { useFlagSheet } from '@/components/reviews/useFlagSheet';
import { Button, Notice, QueryView, Section } from '@/components/ui';
import { useLatestReviewsQuery, useRatingSummaryQuery } from '@/store/reviewsApi';

export function ReviewsSection({ pgId }: { pgId: string }) {
  const navigation = useNavigation();
  const params = { id: pgId };
  const summaryQuery = useRatingSummaryQuery({ params });
  const { currentData: latest } = useLatestReviewsQuery(
    { params, query: { limit: 2 } },
    { skip: !summaryQuery.currentData?.ratingCount },
  );
  const { flag, flagSheet } = useFlagSheet();

  return (
    <Section title="Resident reviews">
      <QueryView query={summaryQuery}>
        {(summary) =>
          summary.ratingCount === 0 ? (
            <Notice
              tone="quiet"
              icon="star-outline"
              title="No reviews yet"
              message="Only people who have completed a stay here can write one."
            />
          ) : (
            <>
              <RatingFigures summary={summary} />
              {latest?.items.map((review) => (
                <ReviewCard key={review.id} review={review} onFlag={(piece) => flag(review.id, piece)} />
              ))}
              <Button
                variant="outline"
                label={summary.ratingCount > 1 ? `View all ${summary.ratingCount} reviews` : 'View reviews'}
                onPress={() => navigation.navigate('Reviews', { pgId })}
              />
            </>
          )
        }
      </QueryView>
      {flagSheet}
    </Section>
  );
}
