// The measurement in progress goes into a backup as if it had been finished, at the top level and so in no total.
import { holdsWork } from '@/domain/draft/draft';
import { finished } from '@/domain/draft/finish';
import { fitName, fitNotes } from '@/domain/library/names';
import { summaryOf } from '@/domain/shapeSummary';
import type { Sql } from '@/services/storage/database';
import { readDraft, UnreadableDraft } from '@/services/storage/drafts';

/** A list of one, or of none if there is no work or it is too short even for a line. */
export async function readOpenWork(sql: Sql, account: string) {
  const draft = await readDraft(sql, account).catch((error) =>
    error instanceof UnreadableDraft ? null : Promise.reject(error),
  );
  if (!draft || draft.split || !holdsWork(draft)) return [];
  const result = [draft.kind, 'distance' as const]
    .map((kind) => finished(draft, Date.now(), kind).report)
    .find(({ problem }) => !problem);
  if (!result) return [];
  const { name = '', notes = '' } = draft.details;
  const { createdAt } = draft;
  // Its id differs from the one that Save will give. Otherwise a restore would offer it in place of the finished field.
  const id = `unfinished:${draft.id}`;
  return [
    {
      ...summaryOf(result, result),
      ...{ id, shapeId: id, folderId: null, path: [], createdAt, updatedAt: createdAt },
      name: fitName(name.trim() || (draft.walk ? 'Walk' : 'Drawing'), ' (unfinished)'),
      notes: fitNotes(notes),
      parts: result.parts,
    },
  ];
}
