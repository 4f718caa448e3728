import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { findGroundCoveredM2 } from '@/services/share/groundCovered';

/** In m², or `null` if the folder's areas do not overlap. The work stops once nothing shows it. */
export function useGroundCovered(folderId: string) {
  const account = useAccount();
  return useQuery({
    queryKey: ['library', account, 'groundCovered', folderId],
    queryFn: ({ signal }) => findGroundCoveredM2(account, [folderId], signal),
    gcTime: 0,
  });
}
