import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useLibraryQuery } from '@/hooks/library/useLibraryQuery';
import { expireOperation, readUndoOffers, undoOperation } from '@/services/storage/library/undo';
import type { UndoOffer } from '@/types/library';
import { useAccount } from './AccountContext';
import { useProvided } from './useProvided';

const DOUBLE_TAP_MS = 400;

interface UndoAccess {
  /** Oldest first. They are stored with their operations, so they outlive the app and the session. */
  offers: UndoOffer[];
  /** How the rows that came back differ from before, until the user has read it. */
  remarks: string[];
  /** True for a moment after an Undo, while the next offer slides under the finger. */
  settling: boolean;
  undo(operationId: number): Promise<void>;
  expire(operationId: number): Promise<void>;
  clearRemarks(): void;
}

const UndoContext = createContext<UndoAccess | null>(null);

export function UndoProvider({ children }: { children: ReactNode }) {
  const account = useAccount();
  const { data: offers, refetch } = useLibraryQuery(['offers'], readUndoOffers);
  const [remarks, setRemarks] = useState<string[]>([]);
  const [settling, setSettling] = useState(false);

  useEffect(() => {
    if (!settling) return;
    const timer = setTimeout(() => setSettling(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [settling]);

  const value = useMemo<UndoAccess>(
    () => ({
      offers: offers ?? [],
      remarks,
      settling,
      async undo(operationId) {
        const more = await undoOperation(account, operationId);
        setSettling(true);
        setRemarks((unread) => [...unread, ...more]);
      },
      async expire(operationId) {
        await expireOperation(account, operationId);
        await refetch();
      },
      clearRemarks: () => setRemarks([]),
    }),
    [account, offers, refetch, remarks, settling],
  );
  return <UndoContext value={value}>{children}</UndoContext>;
}

export const useUndo = () => useProvided(UndoContext);
