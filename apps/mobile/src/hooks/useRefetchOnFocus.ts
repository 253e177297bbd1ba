import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/** Screens stay mounted under others and behind tabs, so they ask again when the user comes back. */
export function useRefetchOnFocus({
  refetch,
  isUninitialized,
}: {
  refetch: () => unknown;
  isUninitialized?: boolean;
}) {
  const navigation = useContext(NavigationContext);
  useEffect(
    () => (isUninitialized ? undefined : navigation?.addListener('focus', () => void refetch())),
    [navigation, refetch, isUninitialized],
  );
}
