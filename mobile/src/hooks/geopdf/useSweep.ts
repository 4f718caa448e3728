import { useEffect } from 'react';
import { keepSwept } from '@/services/geopdf/sweep';

/** Frees the files of GeoPDFs that are gone. It belongs at the app's root, since an account is erased as it signs out. */
export const useGeoPdfSweep = (): void => useEffect(keepSwept, []);
