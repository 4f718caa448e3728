import { OTHER_VERSIONS } from '@/domain/library/folderTree';
import { formatCensus, formatRows, quoted, type Census } from '@/domain/library/wording';
import { formatCount } from '@/domain/units';
import type { MergeAnswer, MergeQuestion } from '@/types/import';
import type { Comparison, Conflict, Source } from './compare';
import type { Entry } from './entry';
import type { Resolution } from './resolve';

const NAMES_SHOWN = 3;
const ASIDE = quoted(OTHER_VERSIONS.name);

const ASPECTS = { shape: 'digest', name: 'name', notes: 'notes', folder: 'folderId' } as const;

/** "“North” (shape, notes)" */
function describe({ rows, records }: Conflict, source: Source): string {
  const valuesOf = (entries: Entry[], key: keyof Entry) => `${entries.map((entry) => entry[key]).sort()}`;
  const aspects = Object.entries(ASPECTS)
    .filter(([, key]) => source === 'backup' || key === 'digest' || key === 'notes')
    .filter(([, key]) => valuesOf(rows, key) !== valuesOf(records, key));
  return `${quoted(rows[0]!.name)} (${aspects.map(([word]) => word).join(', ')})`;
}

const conflictsOf = ({ conflicts, folderConflicts }: Comparison): Conflict[] => [
  ...conflicts,
  ...folderConflicts.map(([record, row]) => ({ rows: [row], records: [record] })),
];

/** `null` if nothing differs. */
export function questionOf(comparison: Comparison): MergeQuestion | null {
  const { source } = comparison;
  const conflicts = conflictsOf(comparison);
  if (conflicts.length === 0) return null;
  const named = conflicts.slice(0, NAMES_SHOWN).map((conflict) => describe(conflict, source));
  const rest = conflicts.length - named.length;
  return {
    title: `${formatCount(conflicts.length, 'record')} ${conflicts.length > 1 ? 'differ' : 'differs'} from the ${source}`,
    text:
      `${named.join(', ')}${rest > 0 ? ` and ${formatCount(rest, 'other')}` : ''}.\n\n` +
      `A shape or notes that you do not choose will be kept in the hidden folder ${ASIDE}, outside your totals.`,
    labels: { keep: "Keep this phone's", take: `Take the ${source}'s` },
  };
}

/** What was done, the headline first. */
export function mergeLines(comparison: Comparison, answer: MergeAnswer, resolution: Resolution): string[] {
  const { added, addedFolders, refiled, asideId, remarks } = resolution;
  const census: Census = {};
  const brought = new Set(
    [...comparison.missing, ...comparison.asideRecords, ...comparison.newFolders].map(({ id }) => id),
  );
  for (const { id, kind } of [...addedFolders, ...added]) if (brought.has(id)) census[kind] = (census[kind] ?? 0) + 1;
  const setAside = [...added, ...refiled].filter(({ id, folderId }) => folderId === asideId && !brought.has(id));
  const differing = conflictsOf(comparison).map(({ rows }) => rows[0]!);
  const chosen = answer === 'keep' ? "Kept this phone's" : `Took the ${comparison.source}'s`;
  return [
    formatCensus(census) ? `Added ${formatCensus(census)}` : answer === 'keep' && 'No new records to add',
    differing.length > 0 && `${chosen} version of ${formatRows(differing)}.`,
    setAside.length > 0 && `Put ${formatCount(setAside.length, 'other version')} in the hidden folder ${ASIDE}.`,
    comparison.alreadyHere > 0 && `Already here, and not changed: ${formatCount(comparison.alreadyHere, 'item')}.`,
    ...remarks,
  ].filter((line) => line !== false);
}
