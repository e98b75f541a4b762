import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { onUserChange } from '../session/session-store';
import { CACHE_LIFE_MS, queryClient } from './query-client';

/** Android cannot read back an entry of more than 2 MB. */
const MAX_CHARACTERS = 1_200_000;
const PAGES_KEPT = 3;

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
}

function serializeNewest(client: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => (room -= JSON.stringify(query).length) > 0);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  key: 'hecang.queries',
  storage: AsyncStorage,
  serialize: serializeNewest,
});

onUserChange(() => {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void persister.removeClient();
  queryClient
    .getQueryCache()
    .getAll()
    .forEach((query) => query.reset());
  // Once screens have rendered for the new person, so that only their queries are asked again.
  setTimeout(() => void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false }));
});

/** What was seen before shows at once, also offline, and is read again as it is shown. */
export async function restoreQueryCache(): Promise<void> {
  const [, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CACHE_LIFE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => Boolean(query.state.data),
      serializeData: firstPages,
    },
  });
  await restored;
  await queryClient.invalidateQueries();
}
