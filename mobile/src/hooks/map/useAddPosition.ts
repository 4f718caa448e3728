import { useMapTool } from '@/contexts/MapToolContext';
import { cornerOf, isUsable } from '@/domain/recording/goodFix';
import { currentFix } from '@/services/location/watch';
import { tick } from '@/utils/tick';

/** Adds the user's position as a corner. The fix is judged at the tap, since no timer runs while the phone is locked. */
export function useAddPosition() {
  const { actions } = useMapTool();
  return () => {
    const fix = currentFix();
    if (!fix || !isUsable(fix)) return actions.say('Weak GPS: no point was added. Wait for a better fix.');
    tick();
    actions.edit({ type: 'addCorner', point: cornerOf(fix) });
  };
}
