import { useNavigation } from '@react-navigation/native';
import { useSession } from './useSession';

/** Wraps an action so that a visitor is sent to sign in first, and then comes back to the same screen. */
export function useRequireSignIn() {
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  return (action: () => unknown) => () => void (isSignedIn ? action() : navigation.navigate('SignIn'));
}
