import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { readCamera, writeCamera } from '@/services/storage/camera';
import type { LatLon } from '@/types/geometry';
import type { Camera } from '@/types/map';

/** The Map tab's last camera: `undefined` while it is read, `null` when there is none. */
export function useLastCamera(): Camera | null | undefined {
  const account = useAccount();
  const { data, isError } = useQuery({ queryKey: ['camera', account], queryFn: () => readCamera(account) });
  return isError ? null : data;
}

export function useRememberCamera(): (camera: Camera) => void {
  const account = useAccount();
  // A camera that fails to be stored costs the user one pan.
  return (camera) => void writeCamera(account, camera).catch(() => undefined);
}

export const useMapCentre = (): LatLon | null => useLastCamera() ?? null;
