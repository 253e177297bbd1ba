import { pgsRoutes as routes } from '@pg-booking/shared/schemas/pgs';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { ownedPg } from './access';
import { pgDetail } from './detail';
import { createPg, updatePg } from './editing';
import { listOwnerPgs, ownerViewOf } from './ownerView';
import { hidePg, publishPg, removePg } from './status';
import { addWarden, removeWarden, updateWarden } from './wardens';

export const pgsEndpoints: Endpoint[] = [
  endpoint(routes.getPg, (ctx, { user, params }) => pgDetail(ctx, user, params.id)),
  endpoint(routes.listOwnerPgs, (ctx, { user, query }) => listOwnerPgs(ctx, user.id, query)),
  endpoint(routes.getOwnerPg, async (ctx, { user, params }) =>
    ownerViewOf(ctx, await ownedPg(ctx, user.id, params.id)),
  ),
  endpoint(routes.createPg, (ctx, { user, body }) => createPg(ctx, user.id, body)),
  endpoint(routes.updatePg, (ctx, { user, params, body }) => updatePg(ctx, user.id, params.id, body)),
  endpoint(routes.removePg, (ctx, { user, params }) => removePg(ctx, user.id, params.id)),
  endpoint(routes.publishPg, (ctx, { user, params }) => publishPg(ctx, user.id, params.id)),
  endpoint(routes.hidePg, (ctx, { user, params }) => hidePg(ctx, user.id, params.id)),
  endpoint(routes.addWarden, (ctx, { user, params, body }) => addWarden(ctx, user.id, params.id, body)),
  endpoint(routes.updateWarden, (ctx, { user, params, body }) => updateWarden(ctx, user.id, params, body)),
  endpoint(routes.removeWarden, (ctx, { user, params, body }) =>
    removeWarden(ctx, user.id, params, body.replacementId),
  ),
];
