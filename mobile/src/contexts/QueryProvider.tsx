import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { storedChanges } from '@/services/storage/database';

// Most queries read the device, which works offline and does not get better by asking again.
const LOCAL = { networkMode: 'always', retry: false } as const;

/**
 * Holds what the screens have read, and reads it again after a write. Each account gets a new one, so nothing is left
 * after a sign-out.
 */
export function QueryProvider({ children }: { children: ReactNode }) {
  const [client] = useState(
    () => new QueryClient({ defaultOptions: { queries: { ...LOCAL, refetchOnWindowFocus: false }, mutations: LOCAL } }),
  );

  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    const stop = storedChanges.subscribe((topic) => void client.invalidateQueries({ queryKey: [topic] }));
    return () => {
      appState.remove();
      stop();
      client.clear();
    };
  }, [client]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
