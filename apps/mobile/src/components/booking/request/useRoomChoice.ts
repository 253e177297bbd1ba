import {
  atRate,
  bedsFree,
  offeredRates,
  ofSharing,
  sharingsOf,
  tiersOf,
  type Beds,
  type Span,
} from '@pg-booking/shared/rules/bedsFree';
import type { StayType } from '@pg-booking/shared/schemas/kinds';
import { useState } from 'react';

/** The sharing type and price tier of a request, priced by the same rule as on the server. */
export function useRoomChoice(beds: Beds, type: StayType, span: Span, wanted: number) {
  const options = sharingsOf(beds).map((sharing) => {
    const rooms = ofSharing(beds, sharing);
    const tiers = tiersOf(rooms, type, span);
    return { sharing, rooms, tiers, fromRate: tiers[0]?.rate ?? 0, bedsFree: bedsFree(rooms, span) };
  });
  const [picked, setPicked] = useState<{ sharing?: number; rate?: number }>(() => {
    const cheapestFirst = [...options].sort((a, b) => a.fromRate - b.fromRate);
    return {
      sharing: (cheapestFirst.find((option) => option.bedsFree >= wanted) ?? cheapestFirst[0])?.sharing,
    };
  });
  const chosen = options.find(({ sharing }) => sharing === picked.sharing) ?? options[0];
  if (!chosen) throw new Error('A request needs a room to choose from.');

  const offered = offeredRates(chosen.rooms, type, span, wanted);
  const pickedRate = chosen.tiers.find((tier) => tier.rate === picked.rate)?.rate;
  const rate = offered.find((one) => one === pickedRate) ?? offered[0] ?? pickedRate ?? chosen.fromRate;
  const tierRooms = atRate(chosen.rooms, type, rate);
  const mixesTiers = offered.length > 0 && bedsFree(tierRooms, span) < wanted;

  return {
    ...chosen,
    type,
    options,
    rate,
    mixesTiers,
    /** The tier that the seeker tapped, when it has too few beds and another price applies. */
    missedRate: pickedRate === rate ? undefined : pickedRate,
    /** The rooms that the beds would come from. */
    supply: mixesTiers ? chosen.rooms : tierRooms,
    pickSharing: (sharing: number) => setPicked({ sharing }),
    pickRate: (tierRate: number) => setPicked({ sharing: chosen.sharing, rate: tierRate }),
  };
}

export type RoomChoice = ReturnType<typeof useRoomChoice>;
