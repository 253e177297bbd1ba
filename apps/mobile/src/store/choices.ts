import { cityById } from '@pg-booking/shared/places/cities';
import { pinProblem } from '@pg-booking/shared/rules/publishing';
import { idField } from '@pg-booking/shared/schemas/fields';
import { MAX_SAVED_PGS } from '@pg-booking/shared/schemas/search';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { rootReducer, type AppDispatch } from '.';
import { exploreChanged, selectExplore } from './explore';
import { userChanged } from './session';

const STORAGE_KEY = 'choices';
const RECENT_CITIES = 4;

const cityId = z.string().refine((id) => cityById(id) !== undefined);
const storedChoices = z.object({
  city: cityId.optional().catch(undefined),
  recentCities: z.array(cityId).catch([]),
  savedPgIds: z.array(idField).max(MAX_SAVED_PGS).catch([]),
});
type Choices = z.infer<typeof storedChoices>;

const initialState: Choices & { isRestored: boolean } = {
  recentCities: [],
  savedPgIds: [],
  isRestored: false,
};

/** The city and the shortlist. A visitor has them too and keeps them on signing in; signing out drops them. */
const choicesSlice = createSlice({
  name: 'choices',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<Choices>>) => ({
      ...state,
      ...payload,
      isRestored: true,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(userChanged, (state, { payload: user }) =>
      user ? state : { ...initialState, isRestored: state.isRestored },
    ),
}).injectInto(rootReducer);

export const selectChoices = (state: object) => choicesSlice.selectSlice(state);

async function readChoices() {
  try {
    return storedChoices.parse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'));
  } catch {
    return {};
  }
}

export const restoreChoices = () => async (dispatch: AppDispatch, getState: () => object) => {
  if (selectChoices(getState()).isRestored) return;
  const stored = await readChoices();
  if (!selectChoices(getState()).isRestored) dispatch(choicesSlice.actions.changed(stored));
};

const change =
  (update: (choices: Choices) => Partial<Choices>) => (dispatch: AppDispatch, getState: () => object) => {
    dispatch(choicesSlice.actions.changed(update(selectChoices(getState()))));
    // With storage full, the choice still holds until the app closes.
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(selectChoices(getState()))).catch(() => undefined);
  };

/** With no city, the search covers all of them. */
export const chooseCity = (city: string | undefined) => (dispatch: AppDispatch, getState: () => object) => {
  const { order } = selectExplore(getState());
  // A pin on a college in one city says nothing about where to live in another.
  if (order.by === 'pin' && city && pinProblem({ ...order.point, city }))
    dispatch(exploreChanged({ order: { by: 'me' } }));
  dispatch(
    change(({ recentCities }) => ({
      city,
      recentCities: city ? [...new Set([city, ...recentCities])].slice(0, RECENT_CITIES) : recentCities,
    })),
  );
};

export const savePg = (pgId: string) => change(({ savedPgIds }) => ({ savedPgIds: [pgId, ...savedPgIds] }));

export const forgetPgs = (pgIds: string[]) =>
  change(({ savedPgIds }) => ({ savedPgIds: savedPgIds.filter((id) => !pgIds.includes(id)) }));
