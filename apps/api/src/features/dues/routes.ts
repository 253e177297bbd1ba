import { duesRoutes as routes } from '@pg-booking/shared/schemas/dues';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { lockStay } from './access';
import { claimPayment, matchClaim, recordClaim, refuseClaim } from './claims';
import { addAdjustment, reviseRent, voidEntry } from './entries';
import { ledgerCsv } from './ledgerCsv';
import { panOf, receiptOf, recordPayment, savePan } from './payments';
import { ledgerOf, myDues, settlementOf } from './statements';
import { whoOwes } from './whoOwes';

export const duesEndpoints: Endpoint[] = [
  endpoint(routes.ledger, (ctx, { user, params }) => ledgerOf(ctx, user, params.id)),
  endpoint(routes.settlement, (ctx, { user, params, query }) =>
    settlementOf(ctx, user, params.id, query.endOn),
  ),
  endpoint(routes.recordPayment, async (ctx, { user, params, body }) =>
    recordPayment(ctx, user, await lockStay(ctx, user, params.id), body),
  ),
  endpoint(routes.addAdjustment, (ctx, { user, params, body }) => addAdjustment(ctx, user, params.id, body)),
  endpoint(routes.reviseRent, (ctx, { user, params, body }) => reviseRent(ctx, user, params.id, body)),
  endpoint(routes.voidEntry, (ctx, { user, params, body }) => voidEntry(ctx, user, params.id, body.reason)),
  endpoint(routes.receipt, (ctx, { user, params }) => receiptOf(ctx, user, params.id)),
  endpoint(routes.claimPayment, (ctx, { user, params, body }) => claimPayment(ctx, user, params.id, body)),
  endpoint(routes.recordClaim, (ctx, { user, params, body }) => recordClaim(ctx, user, params.id, body)),
  endpoint(routes.matchClaim, (ctx, { user, params, body }) =>
    matchClaim(ctx, user, params.id, body.paymentId),
  ),
  endpoint(routes.refuseClaim, (ctx, { user, params, body }) =>
    refuseClaim(ctx, user, params.id, body.reason),
  ),
  endpoint(routes.myDues, (ctx, { user }) => myDues(ctx, user)),
  endpoint(routes.whoOwes, (ctx, { user, query }) => whoOwes(ctx, user, query)),
  endpoint(routes.exportLedger, (ctx, { user, reply }) => {
    reply.header('content-disposition', `attachment; filename="ledger-${ctx.today}.csv"`);
    return ledgerCsv(ctx, user);
  }),
  endpoint(routes.receiptDetails, async (ctx, { user }) => ({ pan: await panOf(ctx, user.id) })),
  endpoint(routes.saveReceiptDetails, async (ctx, { user, body }) => {
    await savePan(ctx, user.id, body.pan);
    return body;
  }),
];
