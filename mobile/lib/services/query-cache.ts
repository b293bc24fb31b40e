import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { CACHE_KEY_PREFIX, logFailure, type KeyValueStorage } from './storage';

const PERSIST_THROTTLE_MS = 250;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Requests fail with an ApiError when offline and do not pause. Refetching ignores `staleTime`,
      // which depends on a device clock that users change.
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: Infinity,
        refetchOnMount: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Restores the stored queries, then stores every query with data unless `meta.isPersisted` is false. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<void> {
  const key = `${CACHE_KEY_PREFIX}queries`;
  const persister = createAsyncStoragePersister({ storage, key, throttleTime: PERSIST_THROTTLE_MS });
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(
    logFailure(`restore key ${key}`),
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
