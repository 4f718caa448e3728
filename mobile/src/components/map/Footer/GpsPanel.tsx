import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { useDraft } from '@/contexts/DraftContext';
import { useMapTool } from '@/contexts/MapToolContext';
import { useSignal } from '@/hooks/map/useSignal';
import { useToolAttempt } from '@/hooks/map/useToolAttempt';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { FinishButton } from '../Save/FinishButton';
import { KindRow } from './KindRow';
import { MetresPill } from './MetresPill';
import { Readout } from './Readout';

export function GpsPanel() {
  const { draft, actions } = useDraft();
  const { kind } = useMapTool();
  const { fix, weak } = useSignal();
  const allowed = useLocationAccess().access === 'granted';
  const attempt = useToolAttempt();
  const state = draft?.method === 'gps' ? draft.walk.state : null;
  const accuracyM = fix?.accuracyM ?? null;

  const start = () => attempt(() => actions.start(kind), 'Recording could not start. Try again.');
  const pause = () => attempt(actions.pause, 'Recording could not be paused. Try again.');
  const resume = () => attempt(actions.resume, 'Recording could not resume. Try again.');

  return (
    <>
      <Readout hint={state ? 'Waiting for a good fix' : 'Go to the first corner'}>
        <MetresPill
          label="Accuracy"
          metres={accuracyM}
          decimals={accuracyM !== null && accuracyM < 1 ? 2 : 0}
          warn={weak}
        />
        <MetresPill label="Elevation" metres={fix?.elevM} />
      </Readout>
      {state ? (
        <ButtonRow>
          {state === 'recording' ? (
            <Button label="Pause" look="outline" onPress={pause} />
          ) : (
            <Button label="Resume" look="outline" disabled={!allowed || state === 'full'} onPress={resume} />
          )}
          <FinishButton />
        </ButtonRow>
      ) : (
        <KindRow>
          <Button label="Start" disabled={!allowed} onPress={start} />
        </KindRow>
      )}
    </>
  );
}
