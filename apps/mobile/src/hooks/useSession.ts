import { useAppSelector } from '@/store';

export function useSession() {
  const user = useAppSelector((state) => state.session.user);
  return { user, isSignedIn: user !== null, isOwner: user?.role === 'owner' };
}
