import { CityPickerScreen } from '@/screens/seeker/CityPickerScreen';
import { CompareScreen } from '@/screens/seeker/CompareScreen';
import { MapScreen } from '@/screens/seeker/MapScreen';
import { PickPlaceScreen } from '@/screens/seeker/PickPlaceScreen';
import { ShortlistScreen } from '@/screens/seeker/ShortlistScreen';
import type { ScreenGroup } from '../types';

export type SearchParams = {
  CityPicker: undefined;
  Map: undefined;
  PickPlace: undefined;
  Shortlist: undefined;
  /** The PGs' ids, joined by commas. */
  Compare: { ids?: string } | undefined;
};

export const searchScreens: ScreenGroup<SearchParams> = {
  CityPicker: { component: CityPickerScreen, path: 'cities', access: 'public' },
  Map: { component: MapScreen, path: 'map', access: 'public' },
  PickPlace: { component: PickPlaceScreen, path: 'map/pin', access: 'public' },
  Shortlist: { component: ShortlistScreen, path: 'shortlist', access: 'public' },
  Compare: { component: CompareScreen, path: 'compare', access: 'public' },
};
