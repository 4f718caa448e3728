import { formatCensus } from '@/domain/library/wording';

type Lists = Record<'folders' | 'measurements' | 'geoPdfs', unknown[]>;

/** "2 folders, 62 measurements, 1 GeoPDF", or nothing for none. */
export const formatContents = ({ folders, measurements, geoPdfs }: Lists): string =>
  formatCensus({ folder: folders.length, area: measurements.length, geopdf: geoPdfs.length });
