import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { press, renderApp, world } from './support';

test('shows a visitor the tiers, beds, terms and today’s menu first', async () => {
  const { pg } = await world.givenLivePg({
    rooms: [{}, { label: 'AC', monthlyRent: 11999, dayRate: 750 }],
    gateTime: '10:30 pm',
    menu: [
      { weekday: 0, meal: 'lunch', items: 'Biryani' },
      { weekday: 1, meal: 'lunch', items: 'Rajma, rice' },
    ],
  });
  await renderApp({ path: `/pgs/${pg.id}` });

  await screen.findByText('₹11,999 a month · AC');
  for (const text of [
    '4 beds free',
    'From ₹8,000 a month · ₹600 a night',
    '10:30 pm',
    'Rajma, rice',
    'Sign in to call the owner',
  ]) {
    await screen.findByText(text);
  }
  await press('Sunday', 'radio');
  expect(screen.getByText('Biryani')).toBeTruthy();
});

test('a full sharing type says when a bed opens, and old counts are flagged', async () => {
  const place = await world.givenLivePg({ rooms: [{ sharing: 1 }] });
  await world.givenConfirmedStay(place, { checkOut: '2027-03-25' });
  await world.setDay('2027-03-16');
  await renderApp({ path: `/pgs/${place.pg.id}` });

  await screen.findByText('Full');
  expect(screen.getByText('1 bed from 25 March')).toBeTruthy();
  expect(screen.getByText(/last updated these beds 15 days ago/)).toBeTruthy();
});

test('shares the name, price and a link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { pg } = await world.givenLivePg({ allowsDay: false });
  await renderApp({ path: `/pgs/${pg.id}` });

  await press('Share this PG');

  expect(share.mock.lastCall?.[0].message?.split('\n')).toEqual([
    'Lakeview PG (Co-ed), Kothrud, Pune',
    'From ₹8,000 a month',
    expect.stringMatching(`^http.+/pgs/${pg.id}$`),
  ]);
  expect(screen.queryByText('Book a day stay')).not.toBeOnTheScreen();
});

test('says so when the PG has been taken down', async () => {
  const { pg, owner } = await world.givenLivePg();
  await owner.must.post(`/owner/pgs/${pg.id}/hide`);
  await renderApp({ path: `/pgs/${pg.id}` });

  expect(await screen.findByText('This PG is not listed')).toBeTruthy();
});
