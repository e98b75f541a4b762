import { useNavigation } from '@react-navigation/native';
import { useQueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { FRESH_MS } from './query-client';

/**
 * Options for a query that a covered screen leaves alone, and catches up on when it shows again.
 * `useIsFocused` would render the caller again at every change of screen.
 */
export function useWhileShown(
  queryKey: QueryKey,
  staleTime = FRESH_MS,
): { enabled: () => boolean; staleTime: number } {
  const navigation = useNavigation();
  const client = useQueryClient();
  useEffect(() => {
    const outdated = { queryKey, predicate: (query: Query) => query.isStaleByTime(staleTime) };
    const catchUp = (): void => void client.refetchQueries(outdated, { cancelRefetch: false });
    return navigation.addListener('focus', catchUp);
  }, [navigation, client, queryKey, staleTime]);
  return { enabled: navigation.isFocused, staleTime };
}
