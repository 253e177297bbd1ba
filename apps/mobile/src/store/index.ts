import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { api } from './api';
import { connectionSlice } from './connection';
import { sessionSlice } from './session';

/** A feature adds a slice of its own with `slice.injectInto(rootReducer)`. */
export const rootReducer = combineSlices(api, sessionSlice, connectionSlice);

export const createStore = () =>
  configureStore({
    reducer: rootReducer,
    // The development checks walk every cached list on each action, and uploads carry files.
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(api.middleware),
  });

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
