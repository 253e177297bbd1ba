import { adminRoutes as routes } from '@pg-booking/shared/schemas/admin';
import { endpoint } from '../../http/endpoint';
import { listDecisions } from './decisions';
import { eraseDocument } from './eraseDocument';
import { findOwners } from './findOwners';
import { ownerFile } from './ownerFile';
import { moveOwner } from './ownerMoves';
import { checkAddress, hidePg, refuseAddress, unhidePg } from './pgMoves';
import { ownerQueue } from './queue';
import { closeReport, listReports } from './reports';

const ownerMoves = (['verifyOwner', 'askOwnerForChanges', 'suspendOwner', 'reinstateOwner'] as const).map(
  (move) =>
    endpoint(routes[move], (ctx, { user, params, body }) =>
      moveOwner(ctx, move, { operatorId: user.id, ownerId: params.id, ...body }),
    ),
);

export const adminEndpoints = [
  endpoint(routes.ownerQueue, (ctx, { query }) => ownerQueue(ctx, query)),
  endpoint(routes.findOwners, (ctx, { query }) => findOwners(ctx, query)),
  endpoint(routes.getOwnerFile, (ctx, { params }) => ownerFile(ctx, params.id)),
  ...ownerMoves,
  endpoint(routes.eraseDocument, (ctx, { user, params, body }) =>
    eraseDocument(ctx, user.id, params.id, body),
  ),
  endpoint(routes.checkAddress, (ctx, { user, params, body }) =>
    checkAddress(ctx, user.id, params.id, body.since),
  ),
  endpoint(routes.refuseAddress, (ctx, { user, params, body }) =>
    refuseAddress(ctx, user.id, params.id, body.reason),
  ),
  endpoint(routes.operatorHidePg, (ctx, { user, params, body }) =>
    hidePg(ctx, user.id, params.id, body.reason),
  ),
  endpoint(routes.operatorUnhidePg, (ctx, { user, params }) => unhidePg(ctx, user.id, params.id)),
  endpoint(routes.listPgReports, (ctx, { query }) => listReports(ctx, query)),
  endpoint(routes.closePgReport, (ctx, { user, params, body }) =>
    closeReport(ctx, user.id, params.id, body.reason),
  ),
  endpoint(routes.listDecisions, (ctx, { query }) => listDecisions(ctx, query)),
];
