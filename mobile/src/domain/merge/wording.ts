import { OTHER_VERSIONS } from '@/domain/library/folderTree';
import { formatCensus, formatRows, placeName, quoted, type Census } from '@/domain/library/wording';
import { formatArea, formatCount, formatLength, type Units } from '@/domain/units';
import type { MergeAnswer, MergeQuestion } from '@/types/import';
import { sumOf } from '@/utils/sumOf';
import type { Comparison, Conflict } from './compare';
import { pathsIn, type Entry } from './entry';
import type { Resolution } from './resolve';

const NAMES_SHOWN = 20;
const ASIDE = quoted(OTHER_VERSIONS.name);

/** Names a record, and says on a line for each side what differs. */
function describe({ rows, records }: Conflict, { source, folderRows, newFolders }: Comparison, units: Units): string {
  const pathOf = pathsIn([...folderRows, ...newFolders]);
  const valuesOf = (entries: Entry[], key: keyof Entry) => `${[...new Set(entries.map((entry) => entry[key]))].sort()}`;
  const differs = (key: keyof Entry) => valuesOf(rows, key) !== valuesOf(records, key);
  const [renamed, moved] = [source === 'backup' && differs('name'), source === 'backup' && differs('folderId')];

  function sizeOf(entries: Entry[]) {
    const format = { area: formatArea, distance: formatLength }[entries[0]!.kind as string];
    return format?.(
      sumOf(entries, ({ size = 0 }) => size),
      units,
    );
  }
  function factsOf(entries: Entry[]) {
    const first = entries[0]!;
    const looksSame = entries === records && sizeOf(records) === sizeOf(rows);
    const facts = [
      (renamed || entries.length > 1) && formatRows(entries),
      differs('digest') && sizeOf(entries),
      differs('digest') && looksSame && 'other points',
      differs('notes') && (first.notes ? `notes ${quoted(first.notes.replace(/\s+/g, ' '))}` : 'no notes'),
      moved && `in ${placeName(pathOf(first))}`,
    ];
    return facts.filter(Boolean).join(', ');
  }

  const row = rows[0]!;
  return [
    quoted(row.name) + (moved || row.folderId === null ? '' : ` in ${placeName(pathOf(row))}`),
    `This phone: ${factsOf(rows)}`,
    `The ${source}: ${factsOf(records)}`,
  ].join('\n');
}

const conflictsOf = ({ conflicts, folderConflicts }: Comparison): Conflict[] => [
  ...conflicts,
  ...folderConflicts.map(([record, row]) => ({ rows: [row], records: [record] })),
];

/** `null` if nothing differs. */
export function questionOf(comparison: Comparison, units: Units): MergeQuestion | null {
  const { source } = comparison;
  const conflicts = conflictsOf(comparison);
  if (conflicts.length === 0) return null;
  const named = conflicts.slice(0, NAMES_SHOWN).map((conflict) => describe(conflict, comparison, units));
  const rest = conflicts.length - named.length;
  return {
    title: `${formatCount(conflicts.length, 'record')} ${conflicts.length > 1 ? 'differ' : 'differs'} from the ${source}`,
    text: [
      `A shape or notes that you do not choose will be kept in the hidden folder ${ASIDE}, outside your totals.`,
      ...named,
      ...(rest > 0 ? [`And ${formatCount(rest, 'other')}.`] : []),
    ].join('\n\n'),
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
  const setAside = [...added, ...refiled].filter(({ id, folderId }) => folderId === asideId && !brought.has(id));
  // The line about other versions speaks for their folder.
  if (setAside.length > 0) brought.delete(asideId);
  for (const { id, kind } of [...addedFolders, ...added]) if (brought.has(id)) census[kind] = (census[kind] ?? 0) + 1;
  const differing = conflictsOf(comparison).map(({ rows }) => rows[0]!);
  const chosen = answer === 'keep' ? "Kept this phone's" : `Took the ${comparison.source}'s`;
  return [
    formatCensus(census) ? `Added ${formatCensus(census)}` : answer === 'keep' && 'No new records to add',
    differing.length > 0 && `${chosen} version of ${formatRows(differing)}.`,
    setAside.length > 0 && `Put ${formatCount(setAside.length, 'other version')} in the hidden folder ${ASIDE}.`,
    comparison.alreadyHere > 0 && `Already here, and not changed: ${formatCount(comparison.alreadyHere, 'item')}.`,
    comparison.notInFile.length > 0 &&
      `Not in this file, but still in its folder: ${formatRows(comparison.notInFile)}.`,
    ...remarks,
  ].filter((line) => line !== false);
}
