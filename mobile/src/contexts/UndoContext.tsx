import { useQuery } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { undoDiscard } from '@/services/measuring/drafts';
import { read } from '@/services/storage/database';
import { dropStaged } from '@/services/storage/library/changes';
import { remarked } from '@/services/storage/library/remarks';
import { expireOperation, readUndoOffers, undoOperation } from '@/services/storage/library/undo';
import { dropSettings } from '@/services/storage/settings';
import type { UndoOffer } from '@/types/library';
import { useAccount } from './AccountContext';
import { useProvided } from './useProvided';

interface UndoAccess {
  /** Oldest first. They are stored with their operations, so they outlive a restart and a sign-out. */
  offers: UndoOffer[];
  /** What an Undo or another action did that the user would not expect, until it has been read. */
  remarks: string[];
  undo(operationId: number): Promise<void>;
  expire(operationId: number): Promise<void>;
  clearRemarks(): void;
}

const UndoContext = createContext<UndoAccess | null>(null);

export function UndoProvider({ children }: { children: ReactNode }) {
  const account = useAccount();
  const { data: offers, refetch } = useQuery({
    queryKey: ['library', account, 'offers'],
    queryFn: () => read((sql) => readUndoOffers(sql, account)),
    gcTime: 0,
  });
  const [remarks, setRemarks] = useState<string[]>([]);
  useEffect(() => remarked.subscribe((remark) => setRemarks((unread) => [...new Set([...unread, remark])])), []);
  // What a killed import left behind shows nowhere, so a failure to remove it can wait for the next start.
  useEffect(() => void dropStaged().catch(() => undefined), []);

  const value = useMemo<UndoAccess>(
    () => ({
      offers: offers ?? [],
      remarks,
      async undo(operationId) {
        if (offers?.find(({ id }) => id === operationId)?.kind === 'discard') await undoDiscard(operationId);
        else (await undoOperation(account, operationId, dropSettings)).forEach(remarked.emit);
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

export const useUndo = () => useProvided(UndoContext);
