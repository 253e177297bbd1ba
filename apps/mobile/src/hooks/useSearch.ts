import { distanceKm, formatDistance, type Origin, type Point } from '@pg-booking/shared/rules/distance';
import { isSearchable } from '@pg-booking/shared/rules/searchText';
import type { SearchOrder } from '@pg-booking/shared/schemas/search';
import { useCallback } from 'react';
import { toast } from '@/components/ui';
import { WHY_NO_POSITION } from '@/services/location';
import { useAppDispatch, useAppSelector } from '@/store';
import { locate, selectExplore } from '@/store/explore';
import { filterQuery } from '@/store/filters';
import { useSettled } from './useSettled';
import { useWhenInFront } from './useWhenInFront';

/** The text and filters, as the API takes them. */
export function useCriteria() {
  const { text, filters } = useAppSelector(selectExplore);
  const settled = useSettled(text.trim());
  // Cleared text goes at once, or signing out would search for it again as the next user.
  const typed = text && settled;
  return { ...filterQuery(filters), q: isSearchable(typed) ? typed : undefined };
}

// About 100 m: enough to order a list, and all that the server learns of where the user is.
const roughly = (degrees: number) => Number(degrees.toFixed(3));

export function useOrderQuery(): Partial<Point> & { sort: SearchOrder } {
  const { order, whereabouts } = useAppSelector(selectExplore);
  if (order.by === 'rating' || order.by === 'best') return { sort: order.by };
  const from = order.by === 'pin' ? order.point : whereabouts.point;
  return from ? { sort: 'nearest', lat: roughly(from.lat), lng: roughly(from.lng) } : { sort: 'rating' };
}

/** What distances are measured from, or null where none may show. */
export function useOrigin(): Origin | null {
  const order = useAppSelector((state) => selectExplore(state).order);
  const { status, point } = useAppSelector((state) => selectExplore(state).whereabouts);
  if (status === 'denied' || status === 'unavailable') return null;
  if (order.by === 'pin') return { point: order.point, name: 'your pin' };
  return point ? { point, name: 'you' } : null;
}

export function useDistanceTo(point: Point) {
  const origin = useOrigin();
  return origin && `${formatDistance(distanceKm(origin.point, point))} from ${origin.name}`;
}

/** Reads the position, where that is already allowed, now and whenever the app comes back to the front. */
export function useFollowPosition() {
  const dispatch = useAppDispatch();
  useWhenInFront(useCallback(() => dispatch(locate({ mayAsk: false })), [dispatch]));
}

/** Gives a function that asks for the position, and tells the user why if there is none. */
export function useAskPosition() {
  const dispatch = useAppDispatch();
  return async () => {
    const { status, point } = await dispatch(locate({ mayAsk: true }));
    const reason = WHY_NO_POSITION[status];
    if (reason) toast.info(reason);
    return point;
  };
}
