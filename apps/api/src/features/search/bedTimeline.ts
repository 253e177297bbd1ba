import { OPEN_END, type Day } from '@pg-booking/shared/rules/dates';
import { sumOf } from '@pg-booking/shared/rules/money';

const SHARINGS = [1, 2, 3, 4, 5, 6];
const BEFORE_ANY_STAY: Day = '1970-01-01';

/** Each day of a timeline has this many counts: the PG's total, then sharing types 1 to 6. */
export const COUNTS_PER_DAY = SHARINGS.length + 1;

export interface BedGroup {
  sharing: number;
  beds: number;
}

export interface HeldBeds extends BedGroup {
  startsOn: Day;
  endsOn: Day;
}

const flatten = (days: number[][]) => days.flatMap((free) => [sumOf(free, (beds) => beds), ...free]);

/**
 * Beds free on every day to come, as steps. A search looks up today's step, so the count stays true as
 * days pass with no job to refresh it and no join with the holds.
 */
export function bedTimeline(rooms: BedGroup[], holds: HeldBeds[]) {
  const changes = holds.flatMap(({ startsOn, endsOn }) => [startsOn, endsOn]);
  const bedDays = [BEFORE_ANY_STAY, ...new Set(changes.filter((day) => day < OPEN_END))].sort();
  const bedsOf = (groups: BedGroup[], sharing: number) =>
    sumOf(groups, (group) => (group.sharing === sharing ? group.beds : 0));

  const thatNight = bedDays.map((day) => {
    const held = holds.filter(({ startsOn, endsOn }) => startsOn <= day && day < endsOn);
    return SHARINGS.map((sharing) => Math.max(0, bedsOf(rooms, sharing) - bedsOf(held, sharing)));
  });

  let fewest: number[] = [];
  const fromThen = [...thatNight]
    .reverse()
    .map((free) => (fewest = free.map((beds, at) => Math.min(beds, fewest[at] ?? beds))))
    .reverse();

  return { bedDays, freeThatNight: flatten(thatNight), freeFromThen: flatten(fromThen) };
}
