import { createStore } from '@/store';
import { chooseCity, savePg, selectChoices } from '@/store/choices';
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
