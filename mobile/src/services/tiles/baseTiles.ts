import { backendUrl } from '@/api/client';

/** `revision` names the backend's source, so that a new one is not hidden by tiles kept from the last. */
export const baseTilesUrl = (revision = ''): string =>
  `${backendUrl}/tiles/base/{z}/{x}/{y}?v=${encodeURIComponent(revision)}`;
