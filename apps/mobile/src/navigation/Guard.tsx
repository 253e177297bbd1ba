import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import type { ScreenAccess } from './types';

export interface GuardProps {
  access: ScreenAccess | undefined;
  children: ReactNode;
  /** For a tab: its title, and what signing in would show. */
  tab?: { title: string; invitation: string };
}

/** Holds a screen back until the right person has signed in, and keeps its place meanwhile. */
export function Guard({ access = 'public', children, tab }: GuardProps) {
  const { user } = useSession();
  const navigation = useNavigation();
  if (
    access === 'public' ||
    access === 'visitor' ||
    (user && (access === 'signedIn' || access === user.role))
  )
    return children;
  return (
    <Screen tab={Boolean(tab)} title={tab?.title}>
      {user ? (
        <EmptyState
          icon="lock-closed-outline"
          title={access === 'owner' ? 'This page is for PG owners' : 'This page is for residents'}
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      ) : (
        <EmptyState
          icon="person-circle-outline"
          title="Sign in to continue"
          message={tab?.invitation ?? 'You will come straight back to this page.'}
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      )}
    </Screen>
  );
}
