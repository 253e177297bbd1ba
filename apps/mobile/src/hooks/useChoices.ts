import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/store';
import { restoreChoices, selectChoices } from '@/store/choices';

export function useChoices() {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(restoreChoices()), [dispatch]);
  return useAppSelector(selectChoices);
}
