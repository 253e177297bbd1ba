import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { press, quitApp, renderApp, type, world } from './support';

const location = jest.mocked(Location);
const ALLOWED = { status: 'granted', granted: true } as Location.LocationPermissionResponse;
const IN_KOTHRUD = { coords: { latitude: 18.5, longitude: 73.8077 } } as Location.LocationObject;

const expectListed = (...names: string[]) =>
  waitFor(() => {
    const cards = screen.queryAllByTestId('pg-card');
    expect(cards.map((card) => within(card).getAllByText(/./)[0]?.props.children).sort()).toEqual(names);
  });

beforeAll(async () => {
  const owner = await world.givenOwner();
  await world.givenLivePg({ owner, name: 'Asha', gender: 'women', rooms: [{ monthlyRent: 5000 }] });
  await world.givenLivePg({
    owner,
    name: 'Bala',
    gender: 'men',
    lat: 18.56,
    rooms: [{ monthlyRent: 15000 }],
  });
  await world.givenLivePg({
    owner,
    name: 'Coast',
    city: 'mumbai',
    locality: 'Andheri',
    lat: 19.11,
    lng: 72.87,
    rooms: [{ monthlyRent: 20000 }],
  });
});

test('acceptance check 4: the Women filter lists only women’s PGs', async () => {
  await renderApp();
  await expectListed('Asha', 'Bala', 'Coast');
  await press('Filters');
  await press('Women', 'radio');
  await press('Apply');
  await expectListed('Asha');

  await press('Remove filter Women');
  await expectListed('Asha', 'Bala', 'Coast');
});

test('acceptance check 5: the slider at ₹0 to ₹10,000 lists only the ₹5,000 PG', async () => {
  await renderApp();
  await press('Filters');
  const thumb = await screen.findByLabelText('Highest rent');
  fireEvent(thumb, 'layout', { nativeEvent: { layout: { width: 344 } } });
  // The gesture takes up the track's new width on the next turn of the event loop.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('rent-high'), [
      { state: State.BEGAN, absoluteX: 300 },
      { state: State.ACTIVE, absoluteX: 298 },
      { absoluteX: 97, absoluteY: 30 },
      { state: State.END },
    ]),
  );
  await screen.findByText('₹0 – ₹10,500');
  fireEvent(thumb, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await screen.findByText('₹0 – ₹10,000');
  await press('Apply');
  await expectListed('Asha');
});

test('changes made faster than the Filters sheet is drawn all count', async () => {
  await renderApp();
  await press('Filters');
  const thumb = await screen.findByLabelText('Lowest rent');
  const stepUp = () => fireEvent(thumb, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  act(() => {
    stepUp();
    stepUp();
    fireEvent.press(screen.getByRole('radio', { name: 'Women' }));
    fireEvent.press(screen.getByText('Wi-Fi'));
  });

  await screen.findByText('₹1,000 – ₹1,00,000+');
  expect(screen.getByRole('radio', { name: 'Women' })).toBeChecked();
});

test('acceptance check 10: with location denied, a city picker appears and no distances show', async () => {
  await renderApp();
  await screen.findByText('Pick a city');
  await press('Pune');
  await expectListed('Asha', 'Bala');
  expect(screen.queryByText(/from you/)).not.toBeOnTheScreen();

  await quitApp();
  await renderApp();
  await screen.findByRole('button', { name: 'Change city: Pune' });
});

test('with a position, cards say how far they are', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValueOnce(ALLOWED);
  location.getCurrentPositionAsync.mockResolvedValueOnce(IN_KOTHRUD);
  await renderApp();
  await screen.findByText('820 m from you');
  expect(screen.queryByText('Pick a city')).not.toBeOnTheScreen();
});

test('a fix that the phone already has is used without waiting for another', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValueOnce(ALLOWED);
  location.getLastKnownPositionAsync.mockResolvedValueOnce(IN_KOTHRUD);
  await renderApp();
  await screen.findByText('820 m from you');
});

test('a position that never comes holds nothing up, and the city picker follows', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValueOnce(ALLOWED);
  location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => undefined));
  await renderApp();
  await expectListed('Asha', 'Bala', 'Coast');
  await screen.findByText('Pick a city', {}, { timeout: 30_000 });
  expect(location.getCurrentPositionAsync.mock.lastCall?.[0]?.mayShowUserSettingsDialog).toBe(false);
  expect(screen.queryByText(/from you/)).not.toBeOnTheScreen();
});

test('a misspelt place gets the empty message and the near spelling', async () => {
  await renderApp();
  await type('Search', 'Kothrudd');
  await screen.findByText('No PGs match; widen filters');
  await press(/Did you mean Kothrud/);
  await expectListed('Asha', 'Bala');
});

test('the city picker finds an old name and shows its count', async () => {
  await renderApp({ path: '/cities' });
  await type('Search cities', 'bombay');
  await press('Mumbai, Maharashtra · 1 PG');
  await expectListed('Coast');
});

test('the map mounts only the pins in view, and a pin opens its card', async () => {
  await renderApp({ path: '/map' });
  await screen.findByLabelText('3 PGs here');
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    latitude: 18.5,
    longitude: 73.8,
    latitudeDelta: 0.05,
    longitudeDelta: 0.05,
  });
  await screen.findByText('1 PG in this area');
  expect(screen.queryByLabelText(/^Bala/)).not.toBeOnTheScreen();

  await press('Asha, from ₹5,000 a month');
  await expectListed('Asha');
});

test('the shortlist compares its PGs, and names one that was taken down', async () => {
  const { pg, owner } = await world.givenLivePg({ name: 'Dwarka' });
  await renderApp({ path: `/pgs/${pg.id}` });
  await press('Add this PG to shortlist');
  await press('Back');
  for (const name of ['Asha', 'Bala']) await press(`Add ${name} to shortlist`);
  await owner.must.post(`/owner/pgs/${pg.id}/hide`);

  await press('Shortlist');
  await screen.findByText('No longer listed: 1 saved PG.');
  await press('Compare 2 PGs');

  await screen.findByLabelText('Asha, 2-sharing, a month: ₹5,000, the best of these');
  expect(screen.getByLabelText('Bala, 2-sharing, a month: ₹15,000')).toBeTruthy();
});
