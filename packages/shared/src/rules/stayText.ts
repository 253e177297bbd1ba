import type { StayType } from '../schemas/kinds';
import { formatDay, formatInstant, type Day } from './dates';
import { approvalDeadline } from './status';

/** An account may have no name yet. */
export const guestLabel = ({ guestName }: { guestName: string }) => guestName || 'A guest';

export const STAY_TYPE_LABELS: Record<StayType, string> = { day: 'Day stay', month: 'Monthly stay' };

/** "10 Mar – 13 Mar 2027", or "From 10 Mar 2027" for a stay with no end. */
export function stayDates({ checkIn, checkOut }: { checkIn: Day; checkOut: Day | null }) {
  if (!checkOut) return `From ${formatDay(checkIn)}`;
  if (checkOut === checkIn) return formatDay(checkIn);
  const sameYear = checkIn.slice(0, 4) === checkOut.slice(0, 4);
  return `${formatDay(checkIn, sameYear ? 'D MMM' : undefined)} – ${formatDay(checkOut)}`;
}

type Rooms = readonly { number: string }[];

/** "room 201", or "rooms 201, 202". */
export const roomsText = (rooms: Rooms) =>
  `${rooms.length === 1 ? 'room' : 'rooms'} ${rooms.map((room) => room.number).join(', ')}`;

/** The same to begin a line, and empty before a room is assigned. */
export const roomsLabel = (rooms: Rooms) => (rooms.length > 0 ? roomsText(rooms).replace('r', 'R') : '');

export const deadlineOf = (request: Parameters<typeof approvalDeadline>[0]) =>
  formatInstant(approvalDeadline(request), 'D MMM, h:mm a');
