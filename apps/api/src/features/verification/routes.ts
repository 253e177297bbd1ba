import { verificationRoutes as routes } from '@pg-booking/shared/schemas/verification';
import { endpoint } from '../../http/endpoint';
import { pgOwnerOf } from './pgOwner';
import { reportPg } from './reports';
import { verificationOf } from './standing';
import { sendAddressProof, sendVerification } from './submission';

export const verificationEndpoints = [
  endpoint(routes.getVerification, (ctx, { user }) => verificationOf(ctx, user.id)),
  endpoint(routes.sendVerification, (ctx, { user, body }) => sendVerification(ctx, user.id, body)),
  endpoint(routes.sendAddressProof, (ctx, { user, params, body }) =>
    sendAddressProof(ctx, user.id, params.id, body.url),
  ),
  endpoint(routes.getPgOwner, (ctx, { user, params }) => pgOwnerOf(ctx, user, params.id)),
  endpoint(routes.reportPg, (ctx, { user, params, body }) => reportPg(ctx, user, params.id, body)),
];
