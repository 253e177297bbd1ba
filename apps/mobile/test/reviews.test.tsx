import { givenCompletedStay } from '@pg-booking/fake-api/completedStay';
import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderApp, type, world } from './support';

async function openForm() {
  const place = await world.givenLivePg();
  const { seeker, booking } = await givenCompletedStay(world, place);
  await renderApp({ as: seeker, path: `/bookings/${booking.id}/review` });
  await screen.findByText('How was your stay?');
  const stored = async () => (await world.visitor.must.get(`/pgs/${place.pg.id}/reviews`)).items;
  return { seeker, booking, stored };
}

test('acceptance check 9: a second review is refused, with the choice to edit the first', async () => {
  const { seeker, booking, stored } = await openForm();
  await seeker.must.post('/reviews', { bookingId: booking.id, stars: 4 });

  await press('Overall: 2 stars', 'radio');
  await press('Post review');
  expect(await screen.findByText(/already reviewed this stay/)).toBeOnTheScreen();
  expect(await stored()).toMatchObject([{ stars: 4 }]);

  await press('Edit my review');
  await press('Save changes');
  await screen.findByText('Thank you. Your review is posted.');
  expect(await stored()).toMatchObject([{ stars: 2, isEdited: true }]);
});

test('stars are required, and a draft survives a failed send', async () => {
  const { stored } = await openForm();
  await type('Your review (optional)', 'नमस्ते 😀');
  expect(screen.getByText('8 / 1000')).toBeOnTheScreen();
  await press('Post review');
  await screen.findByText('Choose 1 to 5 whole stars.');

  await press('Overall: 4 stars', 'radio');
  await world.setNetwork('failing');
  await press('Post review');
  await screen.findByText('Something went wrong. Please try again.');

  await world.setNetwork('normal');
  await press('Post review');
  await screen.findByText('Thank you. Your review is posted.');
  expect(await stored()).toMatchObject([{ stars: 4, text: 'नमस्ते 😀' }]);
});

test('the author withdraws a review and restores it', async () => {
  const { stored } = await openForm();
  await press('Overall: 5 stars', 'radio');
  await press('Post review');
  await press('Withdraw my review');
  await press('Withdraw');
  await screen.findByText('Withdrawn');
  expect(await stored()).toEqual([]);

  await press('Restore my review');
  await screen.findByText('Thank you. Your review is posted.');
  expect(await stored()).toHaveLength(1);
});

test('the second tap of a double tap on Post review does nothing', async () => {
  await openForm();
  await press('Overall: 5 stars', 'radio');
  await press('Post review');

  fireEvent.press(await screen.findByText('Withdraw my review'));

  expect(screen.queryByText('Withdraw your review?')).not.toBeOnTheScreen();
});

test('withdrawing a hidden review does not promise that its author can restore it', async () => {
  const { seeker, booking } = await givenCompletedStay(world, await world.givenLivePg());
  const { id } = await seeker.must.post('/reviews', { bookingId: booking.id, stars: 1 });
  await (await world.givenOperator()).must.post(`/admin/reviews/${id}/hide`, { reason: 'Off topic' });
  await renderApp({ as: seeker, path: `/bookings/${booking.id}/review` });

  await press('Withdraw my review');

  expect(await screen.findByText(/You cannot restore it while it is hidden/)).toBeOnTheScreen();
});
