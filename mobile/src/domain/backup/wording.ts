import { formatCensus, formatRows } from '@/domain/library/wording';
import { formatCount } from '@/domain/units';
import type { BackupIndex } from './format';

type Contents = Pick<BackupIndex, 'folders' | 'geoPdfs'> & { measurements: unknown[] };

/** What a backup holds, the headline first. `open` is the measurement in progress, if there is one. */
export function backupLines({ folders, measurements, geoPdfs }: Contents, open: { name: string }[]): string[] {
  const lacking = geoPdfs.filter(({ fileCount }) => fileCount === 0);
  const census = { folder: folders.length, area: measurements.length, geopdf: geoPdfs.length - lacking.length };
  const held = [formatCensus(census), open.length > 0 && 'the measurement in progress'].filter(Boolean);
  return [
    `The backup holds ${held.join(' and ') || 'only your settings'}`,
    open.length > 0 && `That will be restored as ${formatRows(open)}, outside your folders.`,
    lacking.length > 0 && `It lacks the files of ${formatCount(lacking.length, 'GeoPDF')}, since this device has none.`,
  ].filter((line) => line !== false);
}
