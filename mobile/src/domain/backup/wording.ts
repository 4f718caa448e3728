import { formatCensus, formatRows } from '@/domain/library/wording';
import { formatCount } from '@/domain/units';
import type { MergePlan } from './merge';

type Lists = Record<'folders' | 'measurements' | 'geoPdfs', unknown[]>;

/** "2 folders, 62 measurements, 1 GeoPDF", or nothing for none. */
export const formatContents = ({ folders, measurements, geoPdfs }: Lists): string =>
  formatCensus({ folder: folders.length, area: measurements.length, geopdf: geoPdfs.length });

/** What a restore did, the headline first. `refilled` counts the GeoPDFs that got their files back. */
export function restoreLines(plan: MergePlan, { refilled = 0, settings = false } = {}): string[] {
  const isNew = ({ outcome }: { outcome: string }) => outcome === 'add';
  const added = formatContents({
    folders: plan.newFolders,
    measurements: plan.measurements.filter(isNew),
    geoPdfs: plan.geoPdfs.filter(isNew),
  });
  const items = [...plan.measurements, ...plan.geoPdfs];
  const having = (outcome: (typeof items)[number]['outcome']) => items.filter((item) => item.outcome === outcome);
  const [updated, kept, conflicts] = [having('update'), having('keep'), having('conflict')];
  return [
    added ? `Added ${added}` : 'No new records to add',
    updated.length > 0 && `Updated ${formatRows(updated)} from a later version in the backup.`,
    refilled > 0 && `Brought back the files of ${formatCount(refilled, 'GeoPDF')}.`,
    settings && 'Restored the settings that were not yet chosen here.',
    kept.length > 0 && `Already here, and not changed: ${formatCount(kept.length, 'item')}.`,
    conflicts.length > 0 && `Edited both here and in the backup: ${formatRows(conflicts)}. The edits made here stay.`,
  ].filter((line) => line !== false);
}
