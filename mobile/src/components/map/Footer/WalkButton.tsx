import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Question } from '@/components/modals/Question';
import { useDraft } from '@/contexts/DraftContext';
import { useSettings } from '@/contexts/SettingsContext';
import { isRecording } from '@/domain/draft/draft';
import { isCutting, leftForCutout, openRing } from '@/domain/draft/sketch';
import { roomIn } from '@/domain/draft/walk';
import { distanceM } from '@/domain/geodesy/geodesic';
import { formatShortLength } from '@/domain/units';
import { useToolAttempt } from '@/hooks/map/useToolAttempt';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { usePosition } from '@/hooks/usePosition';
import { FooterButton } from './FooterRow';

/** A user this near to where they left the boundary has come back to it. */
const BACK_M = 10;

/** Start, Pause or Resume. */
export function WalkButton({ share }: { share?: number }) {
  const { draft, actions } = useDraft();
  const { access } = useLocationAccess();
  const attemptStart = useToolAttempt();
  const attemptPause = useToolAttempt();
  const { units } = useSettings().settings;
  const [asking, setAsking] = useState(false);
  const left = draft && !isRecording(draft) ? leftForCutout(draft.sketch) : undefined;
  const position = usePosition(useIsFocused() && !!left);
  if (!draft) return null;
  if (isRecording(draft)) {
    return (
      <FooterButton
        share={share}
        label="Pause"
        onPress={() => attemptPause(actions.pause, 'Recording could not be paused. Try again.')}
      />
    );
  }
  const begins = !draft.walk || (isCutting(draft.sketch) && openRing(draft.sketch).length === 0);
  const awayM = left && position ? distanceM(left, position) : null;
  const joins = left && (awayM === null || awayM > BACK_M);

  function start() {
    setAsking(false);
    void attemptStart(actions.start, 'Recording could not start. Try again.');
  }
  return (
    <>
      <FooterButton
        share={share}
        label={begins ? 'Start' : 'Resume'}
        look={begins ? 'primary' : 'outline'}
        disabled={access !== 'granted' || roomIn(draft) === 0}
        onPress={joins ? () => setAsking(true) : start}
      />
      {asking && (
        <Question
          title="Go on with the boundary from here?"
          text={`A straight edge would join this spot to where you left the boundary${awayM === null ? '' : `, ${formatShortLength(awayM, units)} away`}. Walk back there first, or tap Cut out for another pond.`}
          answers={[{ label: 'Resume from here', look: 'outline', onPress: start }]}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
