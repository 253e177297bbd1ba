import type { Role } from '@pg-booking/shared/schemas/kinds';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionUser {
  id: string;
  role: Role;
}

const initialState = { isRestored: false, user: null as SessionUser | null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userChanged: (_, { payload }: PayloadAction<SessionUser | null>) => ({ isRestored: true, user: payload }),
  },
});

export const { userChanged } = sessionSlice.actions;
