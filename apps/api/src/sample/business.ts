import type { City } from '@pg-booking/shared/places/cities';
import type { Gender } from '@pg-booking/shared/schemas/kinds';
import type { Context } from '../context';
import type { Caller } from '../features/accounts/caller';
import { encodeImage } from '../features/uploads/encode';
import { recordUpload } from '../features/uploads/records';
import { inventListing, inventRooms } from './listing';
import type { People } from './people';
import { perform } from './perform';
import { drawBuilding } from './pictures/building';
import { renderPicture } from './pictures/stored';
import type { Random } from './random';
import { daysAgo, STORIES, type Story } from './stays';

const DAYS_IN_BUSINESS = 400;
const COMMON_STORIES: Story[] = [
  'resident',
  'resident',
  'formerGuest',
  'formerGuest',
  'formerGuest',
  'formerResident',
];
export const ALL_STORIES = Object.keys(STORIES) as Story[];

/** What every part of the sample draws on. */
export interface Stage {
  ctx: Context;
  random: Random;
  people: People;
  operator: Caller;
  choosePhotos: () => string[];
}

export const openingDay = (ctx: Context) => daysAgo(ctx, DAYS_IN_BUSINESS);

/** An owner who has sent their documents. */
export async function addWaitingOwner({ ctx, random, people }: Stage, phone?: string) {
  const owner = await people.add(ctx, 'owner', { phone });
  const picture = await encodeImage(await renderPicture(drawBuilding(random), 360), true);
  const documents = [];
  for (const kind of ['id', 'address'])
    documents.push({ kind, url: (await recordUpload(ctx, owner.id, picture)).url });
  await perform(ctx, owner, '/owner/verification', {
    body: { legalName: owner.name, noBrokerage: true, documents },
  });
  return owner;
}

export async function addVerifiedOwner(stage: Stage, phone?: string) {
  const ctx = openingDay(stage.ctx);
  const owner = await addWaitingOwner({ ...stage, ctx }, phone);
  await perform(ctx, stage.operator, '/admin/owners/:id/verify', { id: owner.id });
  return { ...owner, ownerVerified: true };
}

async function openPg(stage: Stage, { owner, city, gender }: Plan, allowsDay: boolean) {
  const { random, people, operator } = stage;
  const opening = openingDay(stage.ctx);
  const listing = inventListing(random, city, gender);
  const { id } = await perform(opening, owner, '/owner/pgs', {
    body: { ...listing.pg, allowsDay, allowsMonth: true, phone: people.newPhone() },
  });
  const photoUrls = stage.choosePhotos();
  await opening.db.updateTable('pgs').set({ isSample: true, photoUrls }).where('id', '=', id).execute();
  const rooms = [];
  for (const body of inventRooms(random, listing))
    rooms.push({ ...body, ...(await perform(opening, owner, '/owner/pgs/:id/rooms', { id, body })) });
  await perform(opening, owner, '/owner/pgs/:id/wardens', {
    id,
    body: { name: people.newName(gender), phone: people.newPhone() },
  });
  await perform(opening, owner, '/owner/pgs/:id/publish', { id });
  await perform(opening, operator, '/admin/pgs/:id/check-address', { id });
  return { id, rooms };
}

interface Plan {
  owner: Caller;
  city: City;
  gender: Gender;
  stays: number;
  /** Adds residents who came without the app. */
  isBusy?: boolean;
  /** One of the stays, for somebody who can sign in. Their PG takes both kinds of stay. */
  lead?: { seeker: Caller; story: Story };
}

/** Fills a room but for one bed, which a story may use. */
async function addResidents(
  { ctx, random, people }: Stage,
  { owner, gender }: Plan,
  pgId: string,
  room: { id: string; beds: number; monthlyRent: number },
) {
  for (let bed = 1; bed < room.beds; bed++) {
    const body = {
      name: people.newName(gender),
      phone: people.newPhone(),
      roomId: room.id,
      checkIn: daysAgo(ctx, random.between(30, 300)).today,
      deposit: room.monthlyRent,
    };
    await perform(daysAgo(ctx, 8), owner, '/owner/pgs/:id/residents', { id: pgId, body });
  }
}

/** Opens a PG and lives through its stays. Returns who may review which booking. */
export async function runPg(stage: Stage, plan: Plan) {
  const { owner, gender, stays, lead } = plan;
  const { ctx, random, people } = stage;
  const allowsDay = random.chance(0.75) || lead !== undefined;
  const { id, rooms } = await openPg(stage, plan, allowsDay);
  const reviewers: [bookingId: string, seeker: Caller][] = [];
  for (const [door, room] of rooms.slice(0, stays).entries()) {
    const given = door === 0 ? lead : undefined;
    const seeker =
      given?.seeker ?? (await people.add(openingDay(ctx), 'seeker', { name: people.newName(gender) }));
    const story = given?.story ?? random.pick(random.chance(0.15) ? ALL_STORIES : COMMON_STORIES);
    const bookingId = await STORIES[story]({ ctx, random, pgId: id, allowsDay, room, owner, seeker });
    if (!given) reviewers.push([bookingId, seeker]);
  }
  if (plan.isBusy) for (const room of rooms) await addResidents(stage, plan, id, room);
  await perform(daysAgo(ctx, random.between(1, 4)), owner, '/owner/pgs/:id/beds/confirm', { id });
  return reviewers;
}
