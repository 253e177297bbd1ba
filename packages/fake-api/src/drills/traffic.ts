import { setTimeout } from 'node:timers/promises';
import { addDays, monthOf } from '@pg-booking/shared/rules/dates';
import type { Actor } from '../actor';
import type { Reply } from '../control';
import type { Site } from './site';

const BOOKERS = 4;
/** One more than the room's two beds, so that approvals race for each night's last bed. */
const REQUESTS_PER_NIGHT = 3;
const NIGHTS_PER_PG = 20;

/** What the server said that it had saved. */
export interface Acknowledged {
  /** Each booking's last status, by id. */
  bookings: Map<string, string>;
  payments: string[];
  uploads: string[];
}

/** The record, or undefined for the one refusal that is fair here. */
function savedOr(fairRefusal: number, { status, body }: Reply) {
  if (status === fairRefusal) return undefined;
  if (status >= 300) throw new Error(`Unexpected ${status}: ${JSON.stringify(body)}`);
  return body as { id: string; url: string; status: string };
}

/**
 * Seekers request beds and upload pictures, and an owner approves and records payments, until stopped.
 * Each of the `uploaders` may send 100 pictures.
 */
export async function startTraffic(site: Site, { uploaders = BOOKERS } = {}) {
  const owner = await site.givenOwner();
  const seekers: Actor[] = [];
  while (seekers.length < Math.max(BOOKERS, uploaders)) seekers.push(await site.givenSeeker());
  const today = await site.today();
  const places: ReturnType<Site['givenLivePg']>[] = [];
  const acknowledged: Acknowledged = { bookings: new Map(), payments: [], uploads: [] };
  let requests = 0;
  let isStopping = false;

  async function bookOnce(seeker: Actor) {
    const night = Math.floor(requests++ / REQUESTS_PER_NIGHT);
    const place = await (places[Math.floor(night / NIGHTS_PER_PG)] ??= site.givenLivePg({
      owner,
      rooms: [{}],
    }));
    const stay = await site.stayAt(place, { checkIn: addDays(today, 1 + (night % NIGHTS_PER_PG)) });
    const booking = savedOr(409, await seeker.post('/bookings', stay));
    if (!booking) return;
    const path = `/bookings/${booking.id}`;
    const approved = savedOr(409, await owner.post(`${path}/approve`, { roomId: place.rooms[0]?.id }));
    const { status } = approved ?? (await seeker.must.post(`${path}/cancel`));
    acknowledged.bookings.set(booking.id, String(status));
    if (!approved) return;
    // Confirmed, so that only the idempotency key stands between a retry and a second payment.
    const payment = { amount: 600, paidOn: today, method: 'cash', period: monthOf(today), confirmed: true };
    acknowledged.payments.push((await owner.must.post(`${path}/payments`, payment)).id);
  }

  async function uploadOnce() {
    for (const [at, seeker] of seekers.entries()) {
      if (isStopping) return;
      const upload = savedOr(
        429,
        await seeker.upload(`/uploads?private=${at % 2 === 1}`, await site.newPhoto()),
      );
      if (upload) acknowledged.uploads.push(upload.url);
    }
  }

  async function repeat(step: () => Promise<void>) {
    while (!isStopping) await step();
  }
  const work = Promise.all([
    ...seekers.slice(0, BOOKERS).map((seeker) => repeat(() => bookOnce(seeker))),
    repeat(uploadOnce),
  ]);
  // A failure is reported by whichever of the two below is called next.
  work.catch(() => (isStopping = true));

  return {
    acknowledged,
    /** Resolves once another payment and another upload have been acknowledged. */
    async flowing() {
      const { payments, uploads } = acknowledged;
      const [paid, uploaded] = [payments.length, uploads.length];
      while (payments.length === paid || uploads.length === uploaded)
        await Promise.race([work, setTimeout(20)]);
    },
    async stop() {
      isStopping = true;
      await work;
      return acknowledged;
    },
  };
}
