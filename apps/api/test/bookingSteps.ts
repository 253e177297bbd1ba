import type { Actor } from '@pg-booking/fake-api/actor';

interface Notification {
  bookingId: string | null;
  text: string;
}

/** What this person has been told about one booking, newest first. */
export async function toldAbout(person: Actor, booking: { id: string }) {
  const { items } = await person.must.get('/notifications');
  return (items as Notification[])
    .filter(({ bookingId }) => bookingId === booking.id)
    .map(({ text }) => text);
}

export const pathOf = ({ id }: { id: string }, move?: string) => `/bookings/${id}${move ? `/${move}` : ''}`;
