import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useUserId } from '../core/session/session-store';

/** A guest is sent to sign in instead. */
export function useSignedInAction(action: () => void): () => void {
  const navigation = useAppNavigation();
  return useUserId() === undefined ? () => navigation.navigate('SignIn') : action;
}
