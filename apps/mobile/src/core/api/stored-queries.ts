import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { currentUserId, onUserChange } from '../session/session-store';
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
    // A failed call's error holds its headers, and with them the token.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => (room -= JSON.stringify(query).length) > 0);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  key: 'hecang.queries',
  storage: AsyncStorage,
  serialize: serializeNewest,
});

/** The stored cache names its owner, and is thrown away when the app starts as anybody else. */
const forCurrentUser = (): PersistQueryClientOptions => ({
  queryClient,
  persister,
  buster: currentUserId() ?? 'guest',
  maxAge: CACHE_LIFE_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => Boolean(query.state.data),
    serializeData: firstPages,
  },
});

let stopStoring: (() => void) | undefined;

onUserChange(() => {
  stopStoring?.();
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  for (const query of queryClient.getQueryCache().getAll()) query.reset();
  void persister.removeClient();
  // Takes the place of a throttled write of the last person's data, if one is waiting.
  void persistQueryClientSave(forCurrentUser());
  stopStoring = persistQueryClientSubscribe(forCurrentUser());
  // Once screens have rendered for the new person, so that only their queries are asked again.
  setTimeout(() => void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false }));
});

/** What was seen before shows at once, also offline, and is read again as it is shown. */
export async function restoreQueryCache(): Promise<void> {
  try {
    await persistQueryClientRestore(forCurrentUser());
    await queryClient.invalidateQueries();
  } finally {
    stopStoring = persistQueryClientSubscribe(forCurrentUser());
  }
}
