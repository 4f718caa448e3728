import { View } from 'react-native';
import { useToolShape } from '@/contexts/MapToolContext';
import { toScreen } from '@/domain/map/viewport';
import { useSettledViewport } from '../Surface/ViewportContext';
import { discs, VERTEX_PX } from './discs';

/** The vertex under a dragging finger. Its handle stays where it was, so that no gesture is touched meanwhile. */
export function CarriedVertex() {
  const view = useSettledViewport();
  const { dragging } = useToolShape();
  if (!dragging || !('place' in dragging)) return null;
  const { x, y } = toScreen(view, dragging.place);
  const frame = { left: x - VERTEX_PX / 2, top: y - VERTEX_PX / 2 };
  return <View style={[discs.vertex, { position: 'absolute', pointerEvents: 'none' }, frame]} />;
}
