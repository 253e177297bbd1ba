import type { ApiBaseQuery, HttpCall } from '@pg-booking/client';
import { userShelf } from '@/services/userStorage';
import type { SessionUser } from './session';

// Separate shelves, so that browsing never pushes a stay out. Live bed counts are not kept.
const SHELVES = [
  {
    name: 'stays',
    capacity: 100,
    urls: /^\/(me|dues|payments\/[^/]+\/receipt|notifications|bookings(\/[^/]+(\/ledger|\/review)?)?|owner\/(pgs|dues|bookings\/counts|verification))$/,
  },
  { name: 'pgs', capacity: 100, urls: /^\/pgs\/[^/]+(\/reviews|\/rating|\/owner)?$/ },
  { name: 'searches', capacity: 40, urls: /^\/(pgs|cities(\/[^/]+)?)$/ },
];

/** The position is left out: it is private, and differs a little at every start. */
function entryOf({ url, params = {} }: HttpCall) {
  const kept = Object.keys(params).filter((name) => name !== 'lat' && name !== 'lng');
  return url + JSON.stringify(params, kept.sort());
}

/** The place on the device for this call's reply, if it is of a kind that is kept. */
function slotOf(userId: string | undefined, call: HttpCall) {
  const kind = SHELVES.find(({ urls }) => call.method === 'GET' && urls.test(call.url));
  return kind && { shelf: userShelf(userId, kind.name, kind.capacity), entry: entryOf(call) };
}

export async function readSavedReply(userId: string | undefined, call: HttpCall) {
  const slot = slotOf(userId, call);
  return slot?.shelf.read(slot.entry);
}

/** Saves what the user has read on the device, and answers with it when the server cannot be reached. */
export const withSavedReplies =
  (send: ApiBaseQuery): ApiBaseQuery =>
  async (call, context, options) => {
    const currentUserId = () =>
      (context.getState() as { session: { user: SessionUser | null } }).session.user?.id;
    const userId = currentUserId();
    const result = await send(call, context, options);

    const slot = slotOf(userId, call);
    if (!slot || currentUserId() !== userId) return result;

    const { shelf, entry } = slot;
    if (!result.error) void shelf.write(entry, result.data);
    else if (result.error.code === 'not_found') void shelf.remove(entry);
    else if (result.error.code === 'unreachable') {
      const data = await shelf.read(entry);
      if (data !== undefined) return { data };
    }
    return result;
  };
