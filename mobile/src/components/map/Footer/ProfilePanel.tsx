import { useNavigation } from '@react-navigation/native';
import { Text } from '@/components/shared/Text';
import { useDraft } from '@/contexts/DraftContext';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import { useSettings } from '@/contexts/SettingsContext';
import { openRing } from '@/domain/draft/sketch';
import { formatLiveSize } from '@/domain/draft/wording';
import { finishProblem } from '@/domain/recording/finishProblem';
import { FinishButton } from '../Save/FinishButton';
import { AddPointButton } from './AddPointButton';
import { Cell, FooterButton, FooterRow } from './FooterRow';
import { DrawingReadout } from './Readout';
import { SelectionButtons } from './SelectionButtons';
import { WalkButton } from './WalkButton';

/** A walk keeps its figure and its buttons while the Profile tool is open. */
function WalkRow() {
  const { draft } = useDraft();
  const { behind } = useToolShape();
  const { units } = useSettings().settings;
  if (!behind || draft?.tool !== 'gps' || !draft.walk) return null;
  return (
    <FooterRow>
      <Cell share={1.6}>
        <Text size="caption" color="inkMuted" tight>
          Measuring by GPS
        </Text>
        <Text size="heading" tight>
          {formatLiveSize(behind.shape, units)}
        </Text>
      </Cell>
      <WalkButton />
      <FinishButton />
    </FooterRow>
  );
}

function ShowProfileButton() {
  const navigation = useNavigation();
  const { sketch, actions } = useMapTool();
  const { shape } = useToolShape();

  function show() {
    const problem = finishProblem('distance', shape.figures);
    if (problem) actions.say(problem.message);
    else navigation.navigate('Profile', { line: openRing(sketch).map(({ lat, lon }) => ({ lat, lon })) });
  }
  return <FooterButton share={2} label="Elevation profile" icon="show-chart" look="primary" onPress={show} />;
}

export function ProfilePanel() {
  const { selection } = useMapTool();
  return (
    <>
      <DrawingReadout />
      {selection ? (
        <SelectionButtons selection={selection} />
      ) : (
        <FooterRow>
          <AddPointButton />
          <ShowProfileButton />
        </FooterRow>
      )}
      <WalkRow />
    </>
  );
}
