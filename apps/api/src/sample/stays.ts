import {
  addDays,
  addMinutes,
  addMonths,
  dayInIndia,
  instantInIndia,
  monthOf,
} from '@pg-booking/shared/rules/dates';
import type { Context } from '../context';
import type { Caller } from '../features/accounts/caller';
import { perform } from './perform';
import type { Random } from './random';

/** The same context on an earlier day. */
export function daysAgo(ctx: Context, days: number): Context {
  const now = instantInIndia(addDays(ctx.today, -days), 11);
  return { ...ctx, now, today: dayInIndia(now) };
}

const hoursLater = (ctx: Context, hours: number): Context => ({
  ...ctx,
  now: addMinutes(ctx.now, hours * 60),
});

export interface Scene {
  ctx: Context;
  random: Random;
  pgId: string;
  allowsDay: boolean;
  /** No other story uses this room, so its bed is always free. */
  room: { id: string; sharing: number };
  owner: Caller;
  seeker: Caller;
}

function request({ pgId, room, seeker }: Scene, when: Context, stay: object = {}) {
  const body = { pgId, type: 'month', sharing: room.sharing, beds: 1, checkIn: when.today, ...stay };
  return perform(when, seeker, '/bookings', { body });
}

async function confirm(scene: Scene, when: Context, stay?: object) {
  const { id } = await request(scene, when, stay);
  const body = { roomId: scene.room.id };
  const answered = hoursLater(when, scene.random.between(1, 6));
  return (await perform(answered, scene.owner, '/bookings/:id/approve', { id, body })) as {
    id: string;
    rate: number;
    total: number;
  };
}

function pay({ ctx, owner, random }: Scene, id: string, amount: number, paidOn: string) {
  const body = {
    amount,
    paidOn,
    method: random.pick(['upi', 'upi', 'cash', 'bank']),
    period: monthOf(paidOn),
  };
  return perform(
    { ...ctx, now: instantInIndia(paidOn, 19), today: paidOn },
    owner,
    '/bookings/:id/payments',
    { id, body },
  );
}

async function liveForMonths(scene: Scene, movedIn: Context, monthsPaid: number) {
  const { id, rate } = await confirm(scene, movedIn);
  for (let month = 0; month < monthsPaid; month++)
    await pay(scene, id, rate, addMonths(movedIn.today, month));
  return id;
}

/** The ways that a stay can go, between them reaching every status. Each returns its booking's id. */
export const STORIES = {
  resident: (scene: Scene) =>
    liveForMonths(scene, daysAgo(scene.ctx, scene.random.between(35, 55)), scene.random.pick([1, 2, 2])),

  async formerResident(scene: Scene) {
    const since = scene.random.between(100, 300);
    const id = await liveForMonths(scene, daysAgo(scene.ctx, since), 2);
    await perform(daysAgo(scene.ctx, since - 58), scene.owner, '/bookings/:id/complete', { id });
    return id;
  },

  async formerGuest(scene: Scene): Promise<string> {
    if (!scene.allowsDay) return STORIES.formerResident(scene);
    const arrived = daysAgo(scene.ctx, scene.random.between(10, 200));
    const checkOut = addDays(arrived.today, scene.random.between(2, 6));
    const { id, total } = await confirm(scene, arrived, { type: 'day', checkOut });
    await pay(scene, id, total, arrived.today);
    return id;
  },

  async waiting(scene: Scene) {
    const stay = { checkIn: addDays(scene.ctx.today, 7), note: 'I start a new job nearby next week.' };
    return (await request(scene, scene.ctx, stay)).id;
  },

  async rejected(scene: Scene) {
    const asked = daysAgo(scene.ctx, 12);
    const { id } = await request(scene, asked);
    const body = { reason: 'That floor is being painted.' };
    return (await perform(hoursLater(asked, 3), scene.owner, '/bookings/:id/reject', { id, body })).id;
  },

  async cancelled(scene: Scene) {
    const asked = daysAgo(scene.ctx, 20);
    const { id } = await request(scene, asked);
    return (await perform(hoursLater(asked, 2), scene.seeker, '/bookings/:id/cancel', { id })).id;
  },
};

export type Story = keyof typeof STORIES;
