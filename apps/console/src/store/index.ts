import { configureStore } from '@reduxjs/toolkit';
import { isSignedIn, onSessionChange } from '../services/session';
import { api } from './api';

export const store = configureStore({
  reducer: { [api.reducerPath]: api.reducer },
  middleware: (defaults) => defaults().concat(api.middleware),
});

onSessionChange(() => {
  if (!isSignedIn()) store.dispatch(api.util.resetApiState());
});
