import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import { useLibraryQuery } from '@/hooks/library/useLibraryQuery';
import { expireOperation, readUndoOffers, undoOperation } from '@/services/storage/library/undo';
import type { UndoOffer } from '@/types/library';
import { useAccount } from './AccountContext';

interface UndoAccess {
  /** Oldest first. They are stored with their operations, so they outlive the app and the session. */
  offers: UndoOffer[];
  /** How the rows that came back differ from before, until the user has read it. */
  remarks: string[];
  undo(operationId: number): Promise<void>;
  expire(operationId: number): Promise<void>;
  clearRemarks(): void;
}

const UndoContext = createContext<UndoAccess | null>(null);

export function UndoProvider({ children }: { children: ReactNode }) {
  const account = useAccount();
  const { data: offers, refetch } = useLibraryQuery(['offers'], readUndoOffers);
  const [remarks, setRemarks] = useState<string[]>([]);

  const value = useMemo<UndoAccess>(
    () => ({
      offers: offers ?? [],
      remarks,
      async undo(operationId) {
        const more = await undoOperation(account, operationId);
        setRemarks((unread) => [...unread, ...more]);
      },
      async expire(operationId) {
        await expireOperation(account, operationId);
        await refetch();
      },
      clearRemarks: () => setRemarks([]),
    }),
    [account, offers, refetch, remarks],
  );
  return <UndoContext value={value}>{children}</UndoContext>;
}

export function useUndo(): UndoAccess {
  const value = use(UndoContext);
  if (!value) throw new Error('Undo is only offered inside UndoProvider');
  return value;
}
