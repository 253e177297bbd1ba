import { feedbackRoutes as routes } from '@pg-booking/shared/schemas/feedback';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { decideFeedback, listOwnerFeedback, listSupportFeedback } from './inboxes';
import { sendFeedback } from './send';

export const feedbackEndpoints: Endpoint[] = [
  endpoint(routes.sendFeedback, sendFeedback),
  endpoint(routes.ownerFeedback, (ctx, { user, query }) => listOwnerFeedback(ctx, user.id, query)),
  endpoint(routes.supportFeedback, (ctx, { query }) => listSupportFeedback(ctx, query)),
  endpoint(routes.closeFeedback, (ctx, { user, params }) =>
    decideFeedback(ctx, user.id, params.id, 'closeFeedback'),
  ),
  endpoint(routes.reopenFeedback, (ctx, { user, params }) =>
    decideFeedback(ctx, user.id, params.id, 'reopenFeedback'),
  ),
];
