import { skipToken, useQuery } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import type { Finished } from '@/domain/draft/finish';
import { findOverlaps } from '@/services/measuring/overlaps';

/** What the area about to be saved overlaps in a folder. Nothing is asked for a distance. */
export function useOverlaps(result: Finished, ownId: string, folderId: string | null) {
  const account = useAccount();
  return useQuery({
    queryKey: ['library', account, 'overlaps', folderId, ownId, result.figures],
    queryFn: result.kind === 'area' ? () => findOverlaps(account, folderId, ownId, result) : skipToken,
    structuralSharing: false,
    gcTime: 0,
  });
}
