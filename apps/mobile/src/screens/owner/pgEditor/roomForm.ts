import { parseRoomNumbers } from '@pg-booking/shared/rules/roomNumbers';
import { MAX_ROOMS_AT_ONCE, newRoom, type OwnedRoom } from '@pg-booking/shared/schemas/beds';
import { rupeesField, textField } from '@pg-booking/shared/schemas/fields';
import type { OwnerPg } from '@pg-booking/shared/schemas/pgs';
import { z } from 'zod';

const BLANK = { number: '', label: '', sharing: 2, beds: 2, monthlyRent: 0, dayRate: 0 };

export const numbersIn = (text: string) => parseRoomNumbers(text, MAX_ROOMS_AT_ONCE) ?? [];

const priceField = (label: string, isNeeded: boolean) =>
  z
    .unknown()
    .transform((price) => price ?? 0)
    .pipe(rupeesField(label, isNeeded ? 1 : 0));

export const roomSchema = (pg: OwnerPg, room?: OwnedRoom) =>
  z.object({
    ...newRoom.shape,
    number: room
      ? newRoom.shape.number
      : textField('Room number').refine(
          (text) => numbersIn(text).length > 0,
          `Add from 1 to ${MAX_ROOMS_AT_ONCE} rooms at a time.`,
        ),
    monthlyRent: priceField('Monthly rent', pg.allowsMonth),
    dayRate: priceField('Day rate', pg.allowsDay),
  });

export function valuesOf(room?: OwnedRoom) {
  const saved = room ?? BLANK;
  return { ...saved, monthlyRent: saved.monthlyRent || null, dayRate: saved.dayRate || null };
}

const KIND = ['sharing', 'label', 'monthlyRent', 'dayRate'] as const;

/** The other rooms that a seeker could not tell from this one. */
export const roomsLike = (room: OwnedRoom, { rooms }: OwnerPg) =>
  rooms.filter((other) => other.id !== room.id && KIND.every((field) => other[field] === room[field]));
