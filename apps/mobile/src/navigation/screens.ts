import type { ComponentType } from 'react';
import { accountsScreens } from './groups/accounts';
import { bedsScreens } from './groups/beds';
import { bookingsScreens } from './groups/bookings';
import { duesScreens } from './groups/dues';
import { pgsScreens } from './groups/pgs';
import { reviewsScreens } from './groups/reviews';
import { searchScreens } from './groups/search';
import { trustScreens } from './groups/trust';
import type { RootParams, ScreenAccess } from './types';

export const SCREENS = Object.entries({
  ...accountsScreens,
  ...bedsScreens,
  ...bookingsScreens,
  ...duesScreens,
  ...pgsScreens,
  ...reviewsScreens,
  ...searchScreens,
  ...trustScreens,
}).map(([name, { component, path, access }]) => ({
  name: name as keyof RootParams,
  component: component as ComponentType,
  path,
  access,
}));

export const accessOf = (name: string): ScreenAccess | undefined =>
  SCREENS.find((screen) => screen.name === name)?.access;
