import { useState } from 'react';
import { Platform } from 'react-native';
import { useDraft } from '@/contexts/DraftContext';
import { MAX_POINTS, roomIn } from '@/domain/draft/walk';
import { formatNumber } from '@/domain/units';
import { useLocationAccess, useWalkAccess } from '@/hooks/useLocationAccess';
import { useSignal } from '@/hooks/usePosition';
import { MapNotice } from './MapNotice';

const UNASKED_PAUSES = {
  interrupted: 'Recording was interrupted. Your points are safe: Resume, Finish or Discard.',
  full: `Recording paused at ${formatNumber(MAX_POINTS)} points, the most that one measurement holds. Finish to save it.`,
};

/** It can be dismissed, as it may cover a point that needs mending. The next such pause shows it again. */
function PausedNotice({ text }: { text: string }) {
  const [dismissed, setDismissed] = useState(false);
  return !dismissed && <MapNotice topic="paused" icon="pause" text={text} onDismiss={() => setDismissed(true)} />;
}

function BackgroundNotice() {
  const { background, requestBackground } = useLocationAccess();
  // iOS runs none of a closed app's code until it is opened again, whatever the permission.
  if (Platform.OS === 'ios') {
    return <MapNotice topic="background" dismissAs="background" text="Recording pauses if the phone closes the app." />;
  }
  if (background !== false) return null;
  return Platform.OS === 'web' ? (
    <MapNotice topic="background" dismissAs="background" text="Recording pauses while this page is hidden." />
  ) : (
    <MapNotice
      topic="background"
      dismissAs="background"
      stacked
      text="Without background location, recording pauses if the phone closes the app."
      action={{ label: 'Allow', onPress: requestBackground }}
    />
  );
}

export function GpsNotices() {
  const { draft } = useDraft();
  const access = useWalkAccess();
  const { weak } = useSignal();
  const state = draft && roomIn(draft) === 0 ? 'full' : draft?.walk?.state;
  const live = access === 'granted' && (!state || state === 'recording');
  return (
    <>
      {(state === 'interrupted' || state === 'full') && <PausedNotice key={state} text={UNASKED_PAUSES[state]} />}
      {live && weak && <MapNotice topic="weakGps" icon="gps-not-fixed" text="Weak GPS" />}
      {live && <BackgroundNotice />}
    </>
  );
}
