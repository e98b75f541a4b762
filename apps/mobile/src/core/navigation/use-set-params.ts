import { useNavigation, type NavigationProp } from '@react-navigation/native';

/** Changes some of the screen's own URL parameters, so that a reload or a shared link keeps them. */
export function useSetParams<Params extends object>(): (changes: Partial<Params>) => void {
  return useNavigation<NavigationProp<Record<string, object>>>().setParams;
}
