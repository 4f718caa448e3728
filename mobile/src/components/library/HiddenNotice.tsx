import { Notice } from '@/components/shared/Notice';
import { quoted } from '@/domain/library/wording';
import { useLibraryActions } from '@/hooks/library/useLibraryActions';
import { useAttempt } from '@/hooks/useAttempt';
import type { PathStep } from '@/types/library';

/** Warns that what is filed at the end of `path` will be off the map, if it will. */
export function HiddenNotice({ path = [] }: { path?: PathStep[] }) {
  const { unhide } = useLibraryActions();
  const { attempt, failure } = useAttempt('Could not unhide the folder. Try again.');
  const hider = path.find((folder) => folder.hidden);
  if (!hider) return null;
  return (
    <Notice
      icon="visibility-off"
      text={failure ?? `The map will not show it: ${quoted(hider.name)} is hidden.`}
      action={{ label: 'Unhide', onPress: () => attempt(() => unhide(path)) }}
    />
  );
}
