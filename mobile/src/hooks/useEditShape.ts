import { useNavigation } from '@react-navigation/native';
import { boundsOf } from '@/domain/geodesy/bounds';
import { editShape } from '@/services/measuring/drafts';
import { draftState } from '@/services/measuring/draftStore';

/** Opens a saved measurement in the map's editor. The call rejects with a refusal while another draft holds work. */
export function useEditShape() {
  const navigation = useNavigation();
  return async (measurementId: string) => {
    await editShape(measurementId);
    const points = draftState().draft?.sketch.parts.flatMap(({ outline }) => outline) ?? [];
    const fit = points.length > 0 ? boundsOf(points) : undefined;
    navigation.navigate('Tabs', { screen: 'Map', params: { fit } }, { pop: true });
  };
}
