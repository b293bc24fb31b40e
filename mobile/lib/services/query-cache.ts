import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import {
  CACHE_KEY_PREFIX,
  logFailure,
  readJson,
  removeKeys,
  writeJson,
  type KeyValueStorage,
} from '../storage/key-value-storage';

const QUERIES_KEY = `${CACHE_KEY_PREFIX}queries`;
const PERSIST_THROTTLE_MS = 100;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a query fails with an ApiError and does not pause.
        networkMode: 'always',
        retry: false,
        gcTime: Infinity,
        // With 0, data would count as fresh after the device clock is set back.
        staleTime: -Infinity,
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** The library's own persister throttles by the wall clock and stops writing when the clock is set back. */
function createPersister(storage: KeyValueStorage): Persister {
  let pendingClient: PersistedClient | undefined;
  function writePendingClient(): void {
    const isEmpty = pendingClient?.clientState.queries.length === 0;
    void (isEmpty ? removeKeys(storage, [QUERIES_KEY]) : writeJson(storage, QUERIES_KEY, pendingClient));
    pendingClient = undefined;
  }
  return {
    persistClient(client) {
      if (!pendingClient) setTimeout(writePendingClient, PERSIST_THROTTLE_MS);
      pendingClient = client;
    },
    restoreClient: () => readJson<PersistedClient>(storage, QUERIES_KEY),
    removeClient: () => removeKeys(storage, [QUERIES_KEY]),
  };
}

/** Restores the stored queries, then stores every query with data unless `meta.isPersisted` is false. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<void> {
  const persister = createPersister(storage);
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(
    logFailure(`restore key ${QUERIES_KEY}`),
  );
  persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      // The default would drop a query, and its data, as soon as a refetch fails offline.
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.isPersisted !== false,
      shouldDehydrateMutation: () => false,
    },
  });
}
