import { STAR_SCALE } from '@pg-booking/shared/rules/ratings';
import { plural } from '@pg-booking/shared/rules/text';
import type { ReviewsQuery } from '@pg-booking/shared/schemas/reviews';
import { useState } from 'react';
import { MutedAuthorsNotice } from '@/components/reviews/MutedAuthorsNotice';
import { RatingFigures } from '@/components/reviews/RatingFigures';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { useFlagSheet } from '@/components/reviews/useFlagSheet';
import { ChipRail } from '@/components/search/ChipRail';
import { Chip, EmptyState, PagedList, Screen, Tabs } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useRatingSummaryQuery, useReviewsInfiniteQuery } from '@/store/reviewsApi';

const ORDERS = [
  { value: 'newest', label: 'Newest' },
  { value: 'highest', label: 'Highest' },
  { value: 'lowest', label: 'Lowest' },
] as const;
const STAYS = [
  { type: 'month', label: 'Monthly' },
  { type: 'day', label: 'Day' },
] as const;

export function ReviewsScreen({ route }: ScreenProps<'Reviews'>) {
  const params = { id: route.params.pgId };
  const [sort, setSort] = useState<ReviewsQuery['sort']>('newest');
  const [filters, setFilters] = useState<Pick<ReviewsQuery, 'stars' | 'type'>>({});
  const { data: summary } = useRatingSummaryQuery({ params });
  const reviews = useReviewsInfiniteQuery({ params, query: { sort, ...filters } });
  const { flag, flagSheet } = useFlagSheet();

  const header = summary?.ratingCount ? (
    <>
      <RatingFigures summary={summary} />
      <Tabs label="Order of reviews" options={ORDERS} value={sort} onChange={setSort} />
      <ChipRail>
        {STAYS.map(({ type, label }) => (
          <Chip
            key={type}
            label={label}
            accessibilityLabel={`${label} stays`}
            selected={filters.type === type}
            onPress={() => setFilters({ ...filters, type: filters.type === type ? undefined : type })}
          />
        ))}
        {STAR_SCALE.map((stars) => (
          <Chip
            key={stars}
            icon="star"
            label={String(stars)}
            accessibilityLabel={plural(stars, 'star')}
            selected={filters.stars === stars}
            onPress={() => setFilters({ ...filters, stars: filters.stars === stars ? undefined : stars })}
          />
        ))}
      </ChipRail>
      {summary.hasMutedAuthors && <MutedAuthorsNotice />}
    </>
  ) : undefined;

  const empty =
    filters.stars || filters.type ? (
      <EmptyState
        icon="funnel-outline"
        title="No reviews match"
        action={{ label: 'Clear filters', onPress: () => setFilters({}) }}
      />
    ) : (
      <EmptyState
        icon="star-outline"
        title="No reviews to show"
        message="Residents can review a PG after their stay."
      />
    );

  return (
    <Screen title="Reviews" subtitle="Only from completed stays" scroll={false}>
      <PagedList
        query={reviews}
        header={header}
        empty={empty}
        renderItem={(review) => <ReviewCard review={review} onFlag={(piece) => flag(review.id, piece)} />}
      />
      {flagSheet}
    </Screen>
  );
}
