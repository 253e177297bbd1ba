import { mutation, pagedQuery, query } from '@pg-booking/client';
import { reviewsRoutes as routes } from '@pg-booking/shared/schemas/reviews';
import { api } from './api';

const RATINGS: ('Review' | 'Pg' | 'Search')[] = ['Review', 'Pg', 'Search'];

export const {
  useRatingSummaryQuery,
  useLatestReviewsQuery,
  useReviewsInfiniteQuery,
  useStayReviewQuery,
  useOwnerInboxInfiniteQuery,
  useCreateReviewMutation,
  useEditReviewMutation,
  useWithdrawReviewMutation,
  useRestoreReviewMutation,
  useReplyToReviewMutation,
  useReportReviewMutation,
  useMuteAuthorMutation,
  useUnmuteAuthorsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    ratingSummary: query(build, routes.ratingSummary, ['Review']),
    latestReviews: query(build, routes.listReviews, ['Review']),
    reviews: pagedQuery(build, routes.listReviews, ['Review']),
    stayReview: query(build, routes.stayReview, ['Review']),
    ownerInbox: pagedQuery(build, routes.ownerInbox, ['Review', 'Feedback']),
    createReview: mutation(build, routes.createReview, RATINGS),
    editReview: mutation(build, routes.editReview, RATINGS),
    withdrawReview: mutation(build, routes.withdrawReview, RATINGS),
    restoreReview: mutation(build, routes.restoreReview, RATINGS),
    replyToReview: mutation(build, routes.replyToReview, ['Review']),
    reportReview: mutation(build, routes.reportReview),
    muteAuthor: mutation(build, routes.muteAuthor, ['Review']),
    unmuteAuthors: mutation(build, routes.unmuteAuthors, ['Review']),
  }),
});
