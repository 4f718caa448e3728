import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useMemo, type ReactNode } from 'react';
import { readSettings, writeSettings } from '@/services/storage/settings';
import { DEFAULT_SETTINGS, type ChosenSettings, type Settings } from '@/types/settings';
import { useAccount } from './AccountContext';
import { useProvided } from './useProvided';

interface SettingsAccess {
  settings: Settings;
  /** The stored settings could not be read, so `settings` holds the defaults. */
  unreadable: boolean;
  /** Takes effect once it is stored, and rejects when it could not be. */
  update(change: ChosenSettings): Promise<void>;
}

const SettingsContext = createContext<SettingsAccess | null>(null);

/** Shows its children once the account's settings are read, so that no figure flashes in the wrong unit. */
export function SettingsProvider({ children }: { children: ReactNode }) {
  const account = useAccount();
  const queries = useQueryClient();
  const { data, isFetched } = useQuery({
    queryKey: ['settings', account],
    queryFn: () => readSettings(account),
    staleTime: Infinity,
  });

  const value = useMemo<SettingsAccess>(
    () => ({
      settings: data ?? DEFAULT_SETTINGS,
      unreadable: !data,
      update: async (change) => void queries.setQueryData(['settings', account], await writeSettings(account, change)),
    }),
    [account, data, queries],
  );
  return isFetched && <SettingsContext value={value}>{children}</SettingsContext>;
}

export const useSettings = () => useProvided(SettingsContext);
