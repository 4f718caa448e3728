import { useNavigation } from '@react-navigation/native';
import { boundsOf } from '@/domain/geodesy/bounds';
import { editShape } from '@/services/measuring/drafts';
import { draftState } from '@/services/measuring/draftStore';
import type { Part } from '@/types/shape';

/**
 * Opens a saved measurement in the map's editor, or a cut line over it if its parts are given `toSplit`. The call
 * rejects with a refusal while another draft holds work.
 */
export function useEditShape() {
  const navigation = useNavigation();
  return async (measurementId: string, toSplit?: Part[]) => {
    await editShape(measurementId, toSplit ? 'split' : 'edit');
    const points = (toSplit ?? draftState().draft?.sketch.parts)?.flatMap(({ outline }) => outline) ?? [];
    const fit = points.length > 0 ? boundsOf(points) : undefined;
    navigation.navigate('Tabs', { screen: 'Map', params: { fit } }, { pop: true });
  };
}
