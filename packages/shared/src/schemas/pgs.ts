import { z } from 'zod';
import { route } from '../contract';
import { cityById } from '../places/cities';
import { mergeAmenities } from '../rules/amenities';
import { MAX_PG_PHOTOS } from '../rules/photos';
import { room, sharingType } from './beds';
import {
  emptyObject,
  idField,
  optionalTextField,
  pageOf,
  pageQuery,
  phoneField,
  rupeesField,
  textField,
} from './fields';
import { category, gender, menuItem, pgStatus } from './kinds';

const MAX_AMENITIES = 40;
const MAX_NOTICE_DAYS = 90;
const NOTICE_ERROR = `Notice must be from 0 to ${MAX_NOTICE_DAYS} days.`;
const PIN_ERROR = 'Place the pin on the map.';

const withoutRepeats = (values: string[]) => [...new Set(values)];

export const mealField = optionalTextField('A meal', 200);

const menuField = z
  .array(menuItem.extend({ items: mealField }))
  .max(21)
  .refine(
    (menu) => new Set(menu.map(({ weekday, meal }) => `${weekday} ${meal}`)).size === menu.length,
    'Each meal can be listed once a day.',
  )
  .overwrite((menu) => menu.filter(({ items }) => items !== ''));

export const requiredPgFields = z.object({
  name: textField('Name', 100),
  address: textField('Address', 300),
  city: z
    .string({ error: 'Choose a city.' })
    .refine((id) => Boolean(cityById(id)), 'Choose a city from the list.'),
  locality: textField('Locality', 80),
  lat: z.number({ error: PIN_ERROR }).min(-90).max(90),
  lng: z.number({ error: PIN_ERROR }).min(-180).max(180),
  gender: z.enum(gender.options, { error: 'Choose men, women or co-ed.' }),
  category,
  allowsDay: z.boolean(),
  allowsMonth: z.boolean(),
  phone: phoneField,
});

const optionalFields = z.object({
  amenities: z
    .array(textField('An amenity', 40))
    .overwrite(mergeAmenities)
    .max(MAX_AMENITIES, `A PG can list at most ${MAX_AMENITIES} amenities.`),
  photoUrls: z
    .array(z.string().max(200))
    .max(MAX_PG_PHOTOS, `A PG can have at most ${MAX_PG_PHOTOS} photos.`)
    .overwrite(withoutRepeats),
  menu: menuField,
  deposit: rupeesField('Deposit', 0),
  noticeDays: z.int({ error: NOTICE_ERROR }).min(0, NOTICE_ERROR).max(MAX_NOTICE_DAYS, NOTICE_ERROR),
  foodIncluded: z.boolean(),
  electricityIncluded: z.boolean(),
  gateTime: optionalTextField('Gate time', 60),
  visitors: optionalTextField('Visitors', 200),
  houseRules: optionalTextField('House rules'),
  /** Empty or null removes it. */
  upiId: z
    .string()
    .trim()
    .regex(/^([\w.-]{2,64}@[a-z][a-z\d]{1,31})?$/i, 'Enter a UPI ID such as name@bank.')
    .nullable(),
});

/** Every field that an owner can set. The editor's steps each pick theirs from here. */
export const pgFields = requiredPgFields.extend(optionalFields.shape);
export const newPg = requiredPgFields.extend(optionalFields.partial().shape);
export type NewPg = z.output<typeof newPg>;
export const pgChanges = pgFields.partial();
export type PgChanges = z.output<typeof pgChanges>;

export const wardenFields = z.object({ name: textField('Name', 80), phone: phoneField });
export type WardenFields = z.output<typeof wardenFields>;

const warden = z.object({ id: z.string(), pgId: z.string(), name: z.string(), phone: z.string() });
export type Warden = z.infer<typeof warden>;

export const pgFacts = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  address: z.string(),
  city: z.string(),
  locality: z.string(),
  lat: z.number(),
  lng: z.number(),
  gender,
  category,
  allowsDay: z.boolean(),
  allowsMonth: z.boolean(),
  amenities: z.array(z.string()),
  photoUrls: z.array(z.string()),
  menu: z.array(menuItem),
  deposit: z.number(),
  noticeDays: z.number(),
  foodIncluded: z.boolean(),
  electricityIncluded: z.boolean(),
  gateTime: z.string(),
  visitors: z.string(),
  houseRules: z.string(),
  status: pgStatus,
  isSample: z.boolean(),
  bedsUpdatedAt: z.string(),
});

const pgDetail = pgFacts.extend({
  /** Only for a caller who is signed in. */
  phone: z.string().optional(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  sharingTypes: z.array(sharingType),
  /** The day in India for which the beds were counted. */
  today: z.string(),
});
export type PgDetail = z.infer<typeof pgDetail>;

const ownerPg = pgFacts.extend({
  phone: z.string(),
  upiId: z.string().nullable(),
  operatorHiddenReason: z.string().nullable(),
  wardens: z.array(warden),
  rooms: z.array(room),
});
export type OwnerPg = z.infer<typeof ownerPg>;

const ownerPgCard = ownerPg
  .pick({
    id: true,
    name: true,
    city: true,
    locality: true,
    status: true,
    operatorHiddenReason: true,
    bedsUpdatedAt: true,
  })
  .extend({ thumbnailUrl: z.string().nullable(), beds: z.number(), bedsFree: z.number() });
export type OwnerPgCard = z.infer<typeof ownerPgCard>;

export const pgsRoutes = {
  getPg: route({
    method: 'GET',
    path: '/pgs/:id',
    summary: 'A PG with its menu, sharing types, prices and free beds',
    access: 'public',
    reply: pgDetail,
  }),
  listOwnerPgs: route({
    method: 'GET',
    path: '/owner/pgs',
    summary: 'The caller’s PGs, oldest first, with tonight’s free beds',
    access: 'owner',
    query: pageQuery,
    reply: pageOf(ownerPgCard),
  }),
  getOwnerPg: route({
    method: 'GET',
    path: '/owner/pgs/:id',
    summary: 'One of the caller’s PGs, with its rooms and wardens',
    access: 'owner',
    reply: ownerPg,
  }),
  createPg: route({
    method: 'POST',
    path: '/owner/pgs',
    summary: 'Start a PG as a draft',
    access: 'owner',
    body: newPg,
    creates: true,
    reply: ownerPg,
  }),
  updatePg: route({
    method: 'PATCH',
    path: '/owner/pgs/:id',
    summary: 'Change a PG; a live one stays live',
    access: 'owner',
    body: pgChanges,
    reply: ownerPg,
  }),
  removePg: route({
    method: 'DELETE',
    path: '/owner/pgs/:id',
    summary: 'Archive a PG that has no confirmed stay; its past stays and ledgers remain',
    access: 'owner',
    reply: emptyObject,
  }),
  publishPg: route({
    method: 'POST',
    path: '/owner/pgs/:id/publish',
    summary: 'Show a PG to seekers, as soon as its owner is verified',
    access: 'owner',
    body: emptyObject,
    reply: ownerPg,
  }),
  hidePg: route({
    method: 'POST',
    path: '/owner/pgs/:id/hide',
    summary: 'Take a PG out of search',
    access: 'owner',
    body: emptyObject,
    reply: ownerPg,
  }),
  addWarden: route({
    method: 'POST',
    path: '/owner/pgs/:id/wardens',
    summary: 'Add a warden',
    access: 'owner',
    body: wardenFields,
    creates: true,
    reply: warden,
  }),
  updateWarden: route({
    method: 'PATCH',
    path: '/owner/pgs/:id/wardens/:wardenId',
    summary: 'Change a warden’s name or number',
    access: 'owner',
    body: wardenFields,
    reply: warden,
  }),
  removeWarden: route({
    method: 'POST',
    path: '/owner/pgs/:id/wardens/:wardenId/remove',
    summary: 'Remove a warden; one who looks after a stay needs a replacement',
    access: 'owner',
    body: z.object({ replacementId: idField.optional() }),
    reply: emptyObject,
  }),
};
