import type { Point } from '@pg-booking/shared/rules/distance';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { findWhereabouts, type Whereabouts } from '@/services/location';
import { rootReducer, type AppDispatch } from '.';
import { NO_FILTERS, type Filters } from './filters';
import { userChanged } from './session';

export type ChosenOrder = { by: 'me' | 'rating' | 'best' } | { by: 'pin'; point: Point };

interface ExploreState {
  text: string;
  filters: Filters;
  order: ChosenOrder;
  whereabouts: Whereabouts;
}

const initialState: ExploreState = {
  text: '',
  filters: NO_FILTERS,
  order: { by: 'me' },
  whereabouts: { status: 'locating' },
};

/** The search that Explore and the map share. None of it is stored, so no position outlives the app. */
const exploreSlice = createSlice({
  name: 'explore',
  initialState,
  reducers: {
    exploreChanged: (state, { payload }: PayloadAction<Partial<ExploreState>>) => ({ ...state, ...payload }),
  },
  // The next user sees nothing of this one's search. The position is the device's.
  extraReducers: (builder) =>
    builder.addCase(userChanged, (state, { payload: user }) =>
      user ? state : { ...initialState, whereabouts: state.whereabouts },
    ),
}).injectInto(rootReducer);

export const { exploreChanged } = exploreSlice.actions;
export const selectExplore = (state: object) => exploreSlice.selectSlice(state);

export const locate = (options: { mayAsk: boolean }) => async (dispatch: AppDispatch) => {
  const whereabouts = await findWhereabouts(options);
  dispatch(exploreChanged({ whereabouts }));
  return whereabouts;
};
