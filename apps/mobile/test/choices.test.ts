import { createStore } from '@/store';
import { chooseCity, savePg, selectChoices } from '@/store/choices';
import { exploreChanged, selectExplore } from '@/store/explore';
import { NO_FILTERS } from '@/store/filters';
import { userChanged } from '@/store/session';

test('a visitor’s shortlist survives signing in, and the next user never sees it', () => {
  const store = createStore();
  store.dispatch(chooseCity('pune'));
  store.dispatch(savePg('first'));

  store.dispatch(userChanged({ id: 'asha', role: 'seeker' }));
  expect(selectChoices(store.getState())).toMatchObject({ city: 'pune', savedPgIds: ['first'] });

  store.dispatch(userChanged(null));
  expect(selectChoices(store.getState())).toEqual({ recentCities: [], savedPgIds: [], isRestored: true });
});

test('signing out drops the search text, the filters and the pinned place', () => {
  const store = createStore();
  const fresh = selectExplore(store.getState());
  store.dispatch(
    exploreChanged({
      text: 'Kothrud',
      filters: { ...NO_FILTERS, gender: 'women' },
      order: { by: 'pin', point: { lat: 18.5, lng: 73.8 } },
    }),
  );

  store.dispatch(userChanged({ id: 'asha', role: 'seeker' }));
  expect(selectExplore(store.getState()).text).toBe('Kothrud');

  store.dispatch(userChanged(null));
  expect(selectExplore(store.getState())).toEqual(fresh);
});

test.each([
  ['pune', 'pin'],
  [undefined, 'pin'],
  ['mumbai', 'me'],
])('with a pin in Pune, choosing %s orders by %s', (city, by) => {
  const store = createStore();
  store.dispatch(exploreChanged({ order: { by: 'pin', point: { lat: 18.5, lng: 73.8 } } }));
  store.dispatch(chooseCity(city));
  expect(selectExplore(store.getState()).order.by).toBe(by);
});
