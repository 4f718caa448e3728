import { SizeButton } from '@/components/reshape/SizeButton';
import { Choice } from '@/components/shared/Choice';
import { useDraft } from '@/contexts/DraftContext';
import { useMapTool } from '@/contexts/MapToolContext';
import { isCutting } from '@/domain/draft/sketch';
import { useToolAttempt } from '@/hooks/map/useToolAttempt';
import { FinishButton } from '../Save/FinishButton';
import { AddPointButton } from './AddPointButton';
import { Cell, FooterButton, FooterRow } from './FooterRow';
import { DrawingReadout, WalkReadout } from './Readout';
import { SelectionButtons } from './SelectionButtons';
import { WalkButton } from './WalkButton';

const KIND_SHARE = 2.3;

/** Only an area has cut-outs, so Done stands in for the choice of kind while one is open. */
function KindOrDone() {
  const { chooseKind, closeCutout } = useDraft().actions;
  const { kind, sketch, actions } = useMapTool();
  const attempt = useToolAttempt();
  if (isCutting(sketch)) {
    const done = async () => actions.say((await closeCutout()) ?? null);
    const press = () => attempt(done, 'The cut-out could not be closed. Try again.');
    return <FooterButton share={KIND_SHARE} label="Done" icon="check" look="primary" onPress={press} />;
  }
  return (
    <Cell share={KIND_SHARE}>
      <Choice
        options={{ area: 'Area', distance: 'Distance' }}
        value={kind}
        onChange={(next) => {
          actions.say(null);
          void chooseKind(next);
        }}
      />
    </Cell>
  );
}

export function DraftPanel() {
  const { tool, selection } = useMapTool();
  const splitting = !!useDraft().draft?.split;
  return (
    <>
      {tool === 'gps' ? <WalkReadout /> : <DrawingReadout />}
      <FooterRow>
        <Cell share={3.6}>
          {selection ? (
            <SelectionButtons selection={selection} />
          ) : (
            <FooterRow>
              {splitting ? <SizeButton share={KIND_SHARE} /> : <KindOrDone />}
              {tool === 'gps' ? <WalkButton share={1.9} /> : <AddPointButton />}
            </FooterRow>
          )}
        </Cell>
        <FinishButton />
      </FooterRow>
    </>
  );
}
