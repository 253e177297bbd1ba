import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { AccountsParams } from './groups/accounts';
import type { BedsParams } from './groups/beds';
import type { BookingsParams } from './groups/bookings';
import type { DuesParams } from './groups/dues';
import type { PgsParams } from './groups/pgs';
import type { ReviewsParams } from './groups/reviews';
import type { SearchParams } from './groups/search';
import type { TrustParams } from './groups/trust';

export type TabParams = {
  Explore: undefined;
  MyPgs: undefined;
  OwnerHome: undefined;
  WhoOwes: undefined;
  Profile: undefined;
};

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountsParams &
  BedsParams &
  BookingsParams &
  DuesParams &
  PgsParams &
  ReviewsParams &
  SearchParams &
  TrustParams;

export type ScreenProps<Name extends keyof RootParams> = StackScreenProps<RootParams, Name>;

/** `visitor` screens close by themselves once someone signs in. */
export type ScreenAccess = 'public' | 'visitor' | 'signedIn' | 'seeker' | 'owner';

/** A feature's screens, each with its link and who may open it. */
export type ScreenGroup<Params> = {
  [Name in keyof Params & keyof RootParams]: {
    component: ComponentType<ScreenProps<Name>>;
    path: string;
    access: ScreenAccess;
  };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the app's screens
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
