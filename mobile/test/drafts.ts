import { newDraft } from '@/domain/draft/draft';
import { EMPTY_SKETCH, withPoints } from '@/domain/draft/sketch';
import { paused, started } from '@/domain/draft/walk';
import { write } from '@/services/storage/database';
import { writeDraft } from '@/services/storage/drafts';
import { batches } from '@/utils/batches';

/** Stores a draft of one ring. With a `state`, it is a walk that is 'recording' or 'paused'. */
export function storeDraftOf(account, kind, points, state = null) {
  const draft = {
    ...newDraft({ id: `draft of ${account}`, kind, tool: 'manual', createdAt: new Date().toISOString() }),
    sketch: [...batches(points, 200)].reduce(
      (sketch, run) => withPoints(sketch, state ? 'walk' : 'hand', run),
      EMPTY_SKETCH,
    ),
  };
  const inState = { recording: started(draft, 0), paused: paused(started(draft, 0), 0) };
  return write([], (sql) => writeDraft(sql, account, inState[state] ?? draft, null));
}
