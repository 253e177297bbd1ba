import { allowCamera, resize, willPick } from './photoRoll';
import { cityById } from '@pg-booking/shared/places/cities';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { press, pressAndroidBack, renderApp, testOnAndroid, type, world } from './support';

async function openEditorAt(step: string) {
  const place = await world.givenLivePg();
  await renderApp({ as: place.owner, path: `/owner/pg-editor/${place.pg.id}` });
  await press('All steps');
  await press(new RegExp(`^${step},`));
  return { ...place, saved: () => place.owner.must.get(`/owner/pgs/${place.pg.id}`) };
}

const { animateToRegion } = View.prototype as unknown as { animateToRegion: jest.Mock };
const expectMapAt = (latitude: number | undefined, latitudeDelta: number) =>
  waitFor(() =>
    expect(animateToRegion).toHaveBeenLastCalledWith(expect.objectContaining({ latitude, latitudeDelta })),
  );

test('the map follows the city and the locality, and a tap places the pin', async () => {
  const owner = await world.givenOwner();
  await world.givenLivePg({ locality: 'Canal Corner', lat: 18.61, lng: 73.71 });
  await renderApp({ as: owner, path: '/owner/pg-editor' });

  await type('PG name', 'Asha Nivas');
  await type('PG phone', '9822012345');
  await press('Women', 'radio');
  await press('Choose a city');
  await press(/^Pune/);
  expect((await screen.findByTestId('map')).props.initialRegion.latitude).toBe(cityById('pune')?.lat);
  await type('Locality', 'canal corner');
  await expectMapAt(18.61, 0.06);
  await type('Address', '4 Canal Road');
  await press('Save and next');
  await screen.findAllByText('Place the pin on the map.');

  fireEvent(screen.getByTestId('map'), 'press', {
    nativeEvent: { coordinate: { latitude: 18.612, longitude: 73.712 } },
  });
  await expectMapAt(18.612, 0.015);
  await press('Save and next');

  await screen.findByText('No rooms yet');
  const [draft] = (await owner.must.get('/owner/pgs')).items as { id: string }[];
  expect(await owner.must.get(`/owner/pgs/${draft?.id}`)).toMatchObject({
    status: 'draft',
    lat: 18.612,
    lng: 73.712,
  });
});

test('the map stays on a placed pin, until the city is one that the pin cannot be in', async () => {
  await renderApp({ as: await world.givenOwner(), path: '/owner/pg-editor' });
  await press('Choose a city');
  await press(/^Pune/);
  fireEvent(await screen.findByTestId('map'), 'press', {
    nativeEvent: { coordinate: { latitude: 18.612, longitude: 73.712 } },
  });
  await type('Locality', 'Hinje');
  await press('Hinjewadi');
  await screen.findByDisplayValue('Hinjewadi');
  await expectMapAt(18.612, 0.015);

  await press('City: Pune');
  await press(/^Mumbai/);
  await expectMapAt(cityById('mumbai')?.lat, 0.25);
});

test('typed amenities are held to the limit, and merged with the ticked ones', async () => {
  const { saved } = await openEditorAt('Amenities');
  await press('AC', 'checkbox');
  await type('Anything else', Array.from({ length: 40 }, (_, at) => `Extra ${at}`).join(','));
  await press('Save and next');
  await screen.findAllByText('A PG can list at most 40 amenities.');

  await type('Anything else', 'wifi, ac, Gym, gym,');
  await press('Save and next');

  await screen.findByText('Food menu');
  expect((await saved()).amenities).toEqual(['AC', 'Wi-Fi', 'Gym']);
});

test('a room’s sheet asks before dropping what was typed, and can reprice the rooms like it', async () => {
  const { saved } = await openEditorAt('Rooms');
  await press(/^Room 201/);
  await type('Monthly rent for one bed', '9,000');
  await press('Close');
  await press('Keep editing');
  await press('Use these prices for 1 other room like it', 'checkbox');
  await press('Save room');

  await waitFor(() => expect(screen.getAllByText(/₹9,000 a month/)).toHaveLength(2));
  expect((await saved()).rooms).toMatchObject([{ monthlyRent: 9000 }, { monthlyRent: 9000 }]);
});

test('a warden who looks after a stay is not removed, and the sheet says why', async () => {
  const place = await openEditorAt('Wardens');
  await world.givenConfirmedStay(place);
  await press(/^Suresh Patil/);
  await press('Remove warden');
  await press('Remove');

  expect(await screen.findByText(/Another warden must take over first/)).toBeTruthy();
});

test('photos are shrunk and sent, while unfit ones are named and left out', async () => {
  const { saved } = await openEditorAt('Photos');
  allowCamera(false);
  await press('Camera');
  await screen.findByText(/Allow the camera/);

  await willPick(
    'gallery',
    { width: 3000, height: 4000 },
    { fileName: 'half.jpg', edit: (bytes) => bytes.subarray(0, 1500) },
    { fileName: 'notes.jpg', edit: () => Buffer.from('Not a picture') },
    { fileName: 'vast.jpg', width: 12_000, height: 9000 },
  );
  await press('Gallery');
  for (const name of ['half', 'notes', 'vast']) await screen.findByText(`${name}.jpg was not added`);
  await press('All steps');
  await press('Save and close');

  await screen.findByText('Your PGs');
  expect(resize.mock.calls).toEqual([[{ height: 1600 }]]);
  expect((await saved()).photoUrls).toHaveLength(1);
});

test('a step that cannot be saved keeps its text', async () => {
  const { saved } = await openEditorAt('Terms');
  await type('Gate time', 'रात 10 बजे');
  await world.setNetwork('offline');
  await press('Save and next');
  await screen.findByText(/We cannot reach the server/);
  await world.setNetwork('normal');
  await press('Save and next');

  await screen.findByText('1 warden');
  expect((await saved()).gateTime).toBe('रात 10 बजे');
});

testOnAndroid('Android’s Back closes a sheet first, then saves the step and goes back one', async () => {
  const { saved } = await openEditorAt('Wardens');
  await press('Add a warden');
  await type('Warden’s name', 'Lata');
  pressAndroidBack();
  await press('Discard');
  await waitFor(() => expect(screen.queryByText('Keep editing')).not.toBeOnTheScreen());
  await screen.findByText('1 warden');

  pressAndroidBack();
  await type('Gate time', '10 pm');
  pressAndroidBack();

  await screen.findByText('Food menu');
  expect((await saved()).gateTime).toBe('10 pm');
});
