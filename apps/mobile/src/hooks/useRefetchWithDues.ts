import { useCallback } from 'react';
import { useAppDispatch } from '@/store';
import { api } from '@/store/api';

/** Reloads a query together with the dues shown beside it, which parts of the page load by themselves. */
export function useRefetchWithDues({ refetch }: { refetch: () => unknown }) {
  const dispatch = useAppDispatch();
  return useCallback(() => {
    dispatch(api.util.invalidateTags(['Dues']));
    return refetch();
  }, [dispatch, refetch]);
}
