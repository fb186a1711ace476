import { useDevice } from '@/native';
import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { toCallFailure } from './CallFailure';
import { persistenceIn, SEEN_KEY } from './offlineCache';

type FailureListener = (error: unknown, retry: () => void) => void;

function createQueryClient(onReadFailure: FailureListener): QueryClient {
  const queryCache = new QueryCache({
    onError(error, query) {
      // The meta says whether it was a next page that failed. A second failure comes back here.
      const meta = query.state.fetchMeta ?? undefined;
      onReadFailure(error, () => query.fetch(undefined, { meta }).catch(() => {}));
    },
  });

  const queryClient = new QueryClient({
    queryCache,
    defaultOptions: {
      // On a weak signal a connection often drops once. Any other failure is shown at once.
      queries: {
        retry: (failures, error) => failures === 0 && toCallFailure(error).kind === 'unreachable',
      },
      // By default, a write made offline would wait and then go unasked on reconnecting.
      mutations: { networkMode: 'always', retry: false },
    },
  });
  queryClient.setQueryDefaults(SEEN_KEY, { gcTime: Infinity });
  return queryClient;
}

function watchForeground(onChange: (isActive: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}

interface Props {
  onReadFailure: FailureListener;
  children: ReactNode;
}

export function DataProvider({ onReadFailure, children }: Props): ReactNode {
  const { cache, watchConnection } = useDevice();
  const [queryClient] = useState(() => createQueryClient(onReadFailure));
  const [persistence] = useState(() => persistenceIn(cache));

  useEffect(
    () => watchConnection((isOnline) => onlineManager.setOnline(isOnline)),
    [watchConnection],
  );
  useEffect(() => watchForeground((isActive) => focusManager.setFocused(isActive)), []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistence}>
      {children}
    </PersistQueryClientProvider>
  );
}
