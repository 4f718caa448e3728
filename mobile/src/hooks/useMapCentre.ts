import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { WHOLE_WORLD } from '@/domain/map/viewport';
import { readCamera, writeCamera } from '@/services/storage/camera';
import type { Camera } from '@/types/map';

/** Where the Map tab's camera last came to rest; `null` while that is being read. */
export function useMapCentre(): Camera | null {
  const account = useAccount();
  const { data, isPending } = useQuery({
    queryKey: ['camera', account],
    queryFn: () => readCamera(account),
    staleTime: Infinity,
  });
  return isPending ? null : (data ?? WHOLE_WORLD);
}

export function useRememberCamera(): (camera: Camera) => void {
  const account = useAccount();
  const queries = useQueryClient();
  return ({ lat, lon, zoom }) => {
    const camera = { lat, lon, zoom };
    queries.setQueryData(['camera', account], camera);
    // A failure is ignored: at worst the map next opens at an older place.
    writeCamera(account, camera).catch(() => undefined);
  };
}
