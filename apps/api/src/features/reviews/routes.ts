import { reviewsRoutes as routes } from '@pg-booking/shared/schemas/reviews';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { keepReview, reviewQueue, ruleOnReview } from './moderation';
import { ownerInbox, replyToReview } from './owners';
import { listReviews, ratingSummary } from './reading';
import { muteAuthor, reportReview, unmuteAuthors } from './reports';
import { createReview, editReview, setWithdrawn, stayReview } from './writing';

export const reviewsEndpoints: Endpoint[] = [
  endpoint(routes.listReviews, (ctx, { user, params, query }) => listReviews(ctx, user, params.id, query)),
  endpoint(routes.ratingSummary, (ctx, { user, params }) => ratingSummary(ctx, user, params.id)),
  endpoint(routes.stayReview, (ctx, { user, params }) => stayReview(ctx, user, params.id)),
  endpoint(routes.createReview, (ctx, { user, body }) => createReview(ctx, user, body)),
  endpoint(routes.editReview, (ctx, { user, params, body }) => editReview(ctx, user, params.id, body)),
  endpoint(routes.withdrawReview, (ctx, { user, params }) => setWithdrawn(ctx, user, params.id, true)),
  endpoint(routes.restoreReview, (ctx, { user, params }) => setWithdrawn(ctx, user, params.id, false)),
  endpoint(routes.replyToReview, (ctx, { user, params, body }) =>
    replyToReview(ctx, user.id, params.id, body.text),
  ),
  endpoint(routes.ownerInbox, (ctx, { user, query }) => ownerInbox(ctx, user.id, query)),
  endpoint(routes.reportReview, (ctx, { user, params, body }) => reportReview(ctx, user.id, params.id, body)),
  endpoint(routes.muteAuthor, (ctx, { user, params, body }) =>
    muteAuthor(ctx, user.id, params.id, body.piece),
  ),
  endpoint(routes.unmuteAuthors, (ctx, { user }) => unmuteAuthors(ctx, user.id)),
  endpoint(routes.reviewQueue, (ctx, { query }) => reviewQueue(ctx, query)),
  endpoint(routes.hideReview, (ctx, { user, params, body }) =>
    ruleOnReview(ctx, user.id, params.id, { ...body, isHidden: true }),
  ),
  endpoint(routes.unhideReview, (ctx, { user, params, body }) =>
    ruleOnReview(ctx, user.id, params.id, { ...body, isHidden: false }),
  ),
  endpoint(routes.keepReview, (ctx, { user, params }) => keepReview(ctx, user.id, params.id)),
];
