import { Refusal } from '@pg-booking/shared/errors';
import { bedsFree, byRoom, groupBy, nightsFrom } from '@pg-booking/shared/rules/bedsFree';
import { laterOf } from '@pg-booking/shared/rules/dates';
import { plural } from '@pg-booking/shared/rules/text';
import type { ImportReport } from '@pg-booking/shared/schemas/residents';
import type { Context } from '../../../context';
import { lockPg } from '../../pgs/access';
import { changeOwnBeds, loadBeds } from '../holds';
import { bare } from '../identity';
import { placeResident, storeResidents, type PlacedResident } from '../residents';
import { newcomersAmong } from './newcomers';
import { quoted, type ResidentSheet, type SheetResident } from './parseSheet';

const PREVIEW_ROWS = 20;

function splitRepeats(rows: SheetResident[]) {
  const same = [
    ...groupBy(
      rows,
      (row) => `${bare(row.name)}|${row.phone ?? `${bare(row.roomNumber)}|${row.checkIn}`}`,
    ).values(),
  ];
  return {
    distinct: same.flatMap((group) => group.slice(0, 1)),
    repeats: same.flatMap(([first, ...rest]) =>
      rest.map(({ row }) => ({ row, message: `This is the same person as in row ${first?.row}.` })),
    ),
  };
}

async function planImport(ctx: Context, pgId: string, sheet: ResidentSheet) {
  const rooms = byRoom(await loadBeds(ctx, pgId));
  const roomsLike = groupBy(rooms, ({ room }) => bare(room.number));
  const { distinct, repeats } = splitRepeats(sheet.residents);
  const fresh = await newcomersAmong(ctx, pgId, distinct);
  const errors = [...sheet.errors, ...repeats];
  const placed: (PlacedResident & { row: number })[] = [];

  function place({ roomNumber, row, ...resident }: SheetResident) {
    const alike = roomsLike.get(bare(roomNumber)) ?? [];
    const one =
      alike.length === 1
        ? alike[0]
        : alike.find(({ room }) => room.number.toLowerCase() === roomNumber.toLowerCase());
    if (!one)
      throw new Refusal('invalid_input', `This PG has no room ${quoted(roomNumber)}. Add the room first.`);
    const { room } = one;
    const stay = placeResident({ ...resident, roomId: room.id }, room, ctx.today);
    const nights = nightsFrom(laterOf(resident.checkIn, ctx.today));
    if (!bedsFree(one, nights))
      throw new Refusal(
        'room_clash',
        `Room ${room.number} has ${plural(room.beds, 'bed')}, and none is left for this resident.`,
      );
    one.holds.push({ ...nights, roomId: room.id, beds: 1 });
    // Nobody has arrears before moving in, so what a sheet says a newcomer owes includes their first rent.
    const hasFirstRent = stay.openingBalance > 0 && stay.checkIn >= ctx.today;
    placed.push({
      ...stay,
      row,
      openingBalance: stay.openingBalance - (hasFirstRent ? stay.monthlyRent : 0),
    });
  }
  for (const resident of fresh) {
    try {
      place(resident);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      errors.push({ row: resident.row, message: error.message });
    }
  }

  const report: ImportReport = {
    added: errors.length ? 0 : placed.length,
    skipped: distinct.length - fresh.length,
    errors: errors.sort((a, b) => a.row - b.row),
    ignoredColumns: sheet.ignoredColumns,
    preview: placed.slice(0, PREVIEW_ROWS).map(({ room, phone = null, deposit = 0, ...rest }) => ({
      ...rest,
      room: room.number,
      phone,
      deposit,
    })),
  };
  return { placed, report };
}

export const previewImport = async (ctx: Context, pgId: string, sheet: ResidentSheet) =>
  (await planImport(ctx, pgId, sheet)).report;

export async function importResidents(ctx: Context, ownerId: string, pgId: string, sheet: ResidentSheet) {
  // Locked before planning, so that two imports of one file cannot both find its residents new.
  await lockPg(ctx, pgId);
  const { placed, report } = await planImport(ctx, pgId, sheet);
  if (report.added) await changeOwnBeds(ctx, ownerId, pgId, (pg) => storeResidents(ctx, pg, placed));
  return report;
}
