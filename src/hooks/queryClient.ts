import { MutationCache, QueryClient } from '@tanstack/react-query';

/** Every query that holds decrypted data has a key that starts with this; locking removes them. */
export const DECRYPTED_KEY_PREFIX = 'decrypted';

/** Any action can change any query, so each one invalidates them all. Only visible ones reload. */
export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    mutationCache: new MutationCache({
      onSettled: (): void => void queryClient.invalidateQueries(),
    }),
    defaultOptions: {
      // The default network mode would pause these local calls while the phone is offline.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
