import { MapScreen } from '@/screens/seeker/MapScreen';
import { CompareScreen } from '@/screens/seeker/CompareScreen';
import type { ScreenGroup } from '../types';

export type SearchParams = {
  Map: undefined;
  Compare: undefined;
};

export const searchScreens: ScreenGroup<SearchParams> = {
  Map: { component: MapScreen, path: 'map', access: 'public' },
  Compare: { component: CompareScreen, path: 'compare', access: 'public' },
};
