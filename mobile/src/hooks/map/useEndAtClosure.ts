import { useMemo } from 'react';
import { useDraft } from '@/contexts/DraftContext';
import { useSettings } from '@/contexts/SettingsContext';
import { closureOf } from '@/domain/draft/closure';
import { isRecording } from '@/domain/draft/draft';
import type { Edit } from '@/domain/draft/edits';
import { openRing } from '@/domain/draft/sketch';
import { formatSizeAfter } from '@/domain/draft/wording';
import { editDraft } from '@/services/measuring/drafts';

/** The offer for a paused walk that came back to its start and then went on, or `null`. */
export function useEndAtClosure() {
  const { draft } = useDraft();
  const { units } = useSettings().settings;
  const sketch = draft?.kind === 'area' && !isRecording(draft) ? draft.sketch : null;
  return useMemo(() => {
    const index = sketch && closureOf(openRing(sketch));
    if (!sketch || index === null) return null;
    const edit: Edit = { type: 'removeAfter', ring: sketch.open, index };
    return {
      label: `End where it closed: ${formatSizeAfter('area', sketch, edit, units).replace(' ', '\u00a0')}`,
      onPress: () => void editDraft(edit),
    };
  }, [sketch, units]);
}
