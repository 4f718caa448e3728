import { useDraft } from '@/contexts/DraftContext';
import { isRecording } from '@/domain/draft/draft';
import { isCutting, openRing } from '@/domain/draft/sketch';
import { roomIn } from '@/domain/draft/walk';
import { useToolAttempt } from '@/hooks/map/useToolAttempt';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { FooterButton } from './FooterRow';

/** Start, Pause or Resume. */
export function WalkButton() {
  const { draft, actions } = useDraft();
  const { access } = useLocationAccess();
  const attemptStart = useToolAttempt();
  const attemptPause = useToolAttempt();
  if (!draft) return null;
  if (isRecording(draft)) {
    return (
      <FooterButton
        label="Pause"
        onPress={() => attemptPause(actions.pause, 'Recording could not be paused. Try again.')}
      />
    );
  }
  const begins = !draft.walk || (isCutting(draft.sketch) && openRing(draft.sketch).length === 0);
  return (
    <FooterButton
      label={begins ? 'Start' : 'Resume'}
      look={begins ? 'primary' : 'outline'}
      disabled={access !== 'granted' || roomIn(draft) === 0}
      onPress={() => attemptStart(actions.start, 'Recording could not start. Try again.')}
    />
  );
}
