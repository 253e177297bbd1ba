import { readFile } from 'node:fs/promises';
import { RESIDENTS_TEMPLATE, residentsRoutes as routes } from '@pg-booking/shared/schemas/residents';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { bookingDetail } from '../bookings/views';
import { ownedPg } from '../pgs/access';
import { blockBeds, liftBlock } from './blocks';
import { roomFits, roomGrid } from './grid';
import { changeOwnBeds } from './holds';
import { importResidents, previewImport } from './import/importResidents';
import { parseSheet } from './import/parseSheet';
import { MAX_FILE_BYTES, readTable } from './import/readTable';
import { moveGuest } from './move';
import { acceptOffer, declineOffer, listOffers } from './offers';
import { addResident, correctResident } from './residents';

export const residentsEndpoints: Endpoint[] = [
  endpoint(routes.roomGrid, (ctx, { user, params, query }) => roomGrid(ctx, user.id, params.id, query.date)),
  endpoint(routes.roomFits, async (ctx, { user, params, query }) => ({
    items: await roomFits(ctx, user.id, params.id, query),
    nextCursor: null,
  })),
  endpoint(routes.confirmBeds, (ctx, { user, params }) =>
    changeOwnBeds(ctx, user.id, params.id, async () => ({ bedsUpdatedAt: ctx.now })),
  ),
  endpoint(routes.blockBeds, (ctx, { user, params, body }) => blockBeds(ctx, user.id, params.id, body)),
  endpoint(routes.liftBlock, (ctx, { user, params }) => liftBlock(ctx, user.id, params.id, params.blockId)),
  endpoint(routes.moveGuest, async (ctx, { user, params, body }) => {
    await moveGuest(ctx, user, params.id, body);
    return bookingDetail(ctx, user, params.id);
  }),

  endpoint(routes.addResident, async (ctx, { user, params, body }) =>
    bookingDetail(ctx, user, await addResident(ctx, user.id, params.id, body)),
  ),
  endpoint(routes.correctResident, async (ctx, { user, params, body }) => {
    await correctResident(ctx, user, params.id, body);
    return bookingDetail(ctx, user, params.id);
  }),
  endpoint(
    routes.importResidents,
    (ctx, { user, params, query }, sheet: ReturnType<typeof parseSheet>) =>
      query.dryRun ? previewImport(ctx, params.id, sheet) : importResidents(ctx, user.id, params.id, sheet),
    {
      maxFileBytes: MAX_FILE_BYTES,
      async prepare(ctx, { user, params, file }) {
        await ownedPg(ctx, user.id, params.id);
        return parseSheet(await readTable(await readFile(file.path)));
      },
    },
  ),
  endpoint(routes.residentsTemplate, async (_ctx, { reply }) => {
    reply.header('content-disposition', 'attachment; filename="residents.csv"');
    return RESIDENTS_TEMPLATE;
  }),

  endpoint(routes.listStayOffers, async (ctx, { user }) => ({
    items: await listOffers(ctx, user),
    nextCursor: null,
  })),
  endpoint(routes.acceptStayOffer, async (ctx, { user, params }) => {
    await acceptOffer(ctx, user, params.id);
    return bookingDetail(ctx, user, params.id);
  }),
  endpoint(routes.declineStayOffer, (ctx, { user, params }) => declineOffer(ctx, user, params.id)),
];
