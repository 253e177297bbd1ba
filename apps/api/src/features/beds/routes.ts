import { bedsRoutes as routes } from '@pg-booking/shared/schemas/beds';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { ownedPg } from '../pgs/access';
import { availability, bedCalendar } from './availability';
import { loadBeds } from './holds';
import { residentsEndpoints } from './residentsRoutes';
import { addRooms, archiveRoom, editRoom, sortedByNumber } from './rooms';

export const bedsEndpoints: Endpoint[] = [
  endpoint(routes.availability, (ctx, { user, params, query }) => availability(ctx, user, params.id, query)),
  endpoint(routes.bedCalendar, (ctx, { user, params }) => bedCalendar(ctx, user, params.id)),

  endpoint(routes.listRooms, async (ctx, { user, params }) => {
    await ownedPg(ctx, user.id, params.id);
    return { items: sortedByNumber((await loadBeds(ctx, params.id)).rooms), nextCursor: null };
  }),
  endpoint(routes.addRoom, async (ctx, { user, params, body }) => {
    const [room] = await addRooms(ctx, user.id, params.id, [body]);
    return routes.addRoom.reply.parse(room);
  }),
  endpoint(routes.addRooms, async (ctx, { user, params, body }) => ({
    items: await addRooms(ctx, user.id, params.id, body.rooms),
    nextCursor: null,
  })),
  endpoint(routes.editRoom, (ctx, { user, params, body }) =>
    editRoom(ctx, user.id, params.id, params.roomId, body),
  ),
  endpoint(routes.archiveRoom, (ctx, { user, params }) =>
    archiveRoom(ctx, user.id, params.id, params.roomId),
  ),

  ...residentsEndpoints,
];
