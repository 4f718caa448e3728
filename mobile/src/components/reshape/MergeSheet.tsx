import { useState } from 'react';
import { FolderField } from '@/components/library/FolderField';
import { Field } from '@/components/shared/Field';
import type { SaveDetails } from '@/domain/draft/draft';
import { nameProblem, notesProblem } from '@/domain/library/names';
import { mergedName, mergedNotes } from '@/domain/reshape/wording';
import { formatCount } from '@/domain/units';
import { useMerge } from '@/hooks/useReshape';
import { useAttempt } from '@/hooks/useAttempt';
import { FormSheet } from './FormSheet';

interface Props {
  ids: string[];
  onMerged(): void;
  onClose(): void;
}

/** Notes that are too long together are shown whole, for the user to shorten. */
export function MergeSheet({ ids, onMerged, onClose }: Props) {
  const { areas, isError, merge } = useMerge(ids);
  const { attempt, busy, failure } = useAttempt('Could not merge them, and nothing has changed. Try again.');
  const [typed, setTyped] = useState<Partial<SaveDetails>>({});
  if (!areas && !isError) return null;

  const details = areas?.[0] && {
    name: mergedName(areas),
    notes: mergedNotes(areas),
    folderId: areas[0].folderId,
    ...typed,
  };
  const [nameError, notesError] = details ? [nameProblem(details.name), notesProblem(details.notes)] : [];
  async function confirm() {
    if (!details || nameError || notesError) return;
    await merge(details);
    onMerged();
    onClose();
  }

  return (
    <FormSheet
      title={`Merge ${formatCount((areas ?? ids).length, 'area')}`}
      confirmLabel="Merge"
      failure={isError ? 'They could not be read. Try again.' : (failure ?? (notesError && 'Shorten the notes first.'))}
      warning={(typed.name ?? typed.notes) === undefined ? null : 'The areas have not been merged.'}
      onConfirm={() => attempt(confirm)}
      {...{ busy, onClose }}
    >
      {details && (
        <>
          <Field
            label="Name"
            value={details.name}
            error={nameError}
            selectTextOnFocus
            returnKeyType="done"
            onChangeText={(name) => setTyped({ ...typed, name })}
          />
          <FolderField value={details.folderId} onChange={(folderId) => setTyped({ ...typed, folderId })} />
          <Field
            label="Notes"
            multiline
            value={details.notes}
            error={notesError}
            onChangeText={(notes) => setTyped({ ...typed, notes })}
          />
        </>
      )}
    </FormSheet>
  );
}
