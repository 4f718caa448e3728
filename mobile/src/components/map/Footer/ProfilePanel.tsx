import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/shared/Button';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import { finishProblem } from '@/domain/recording/finishProblem';
import { Readout } from './Readout';

export function ProfilePanel() {
  const navigation = useNavigation();
  const { actions } = useMapTool();
  const { shape } = useToolShape();

  function show() {
    const problem = finishProblem('distance', shape.figures);
    if (problem) actions.say(problem.message);
    else navigation.navigate('Profile', { line: shape.parts[0]!.outline.map(({ lat, lon }) => ({ lat, lon })) });
  }

  return (
    <>
      <Readout hint="Tap the map to draw a line" />
      <Button label="Elevation profile" icon="show-chart" onPress={show} />
    </>
  );
}
