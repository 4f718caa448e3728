import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useDraft } from '@/contexts/DraftContext';
import { useMapAim } from '@/contexts/MapAimContext';
import { useMapTool } from '@/contexts/MapToolContext';
import { isRecording } from '@/domain/draft/draft';
import { boundsOf } from '@/domain/geodesy/bounds';
import { samePlace } from '@/domain/geodesy/geodesic';
import { cornerOf, isUsable } from '@/domain/recording/goodFix';
import { currentFix } from '@/services/location/watch';
import { chooseKind, openTool } from '@/services/measuring/drafts';
import { draftState } from '@/services/measuring/draftStore';
import type { LatLon } from '@/types/geometry';
import type { TabRoutes } from '@/types/navigation';
import { Refusal } from '@/utils/refusal';
import { tick } from '@/utils/tick';

/** Puts pasted corners into the open drawing, or starts one, as one step of Undo vertex. */
export function useAddCorners(): (places: LatLon[]) => Promise<void> {
  const { status } = useDraft();
  const { tool, actions } = useMapTool();
  const { goTo } = useMapAim();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Map'>>();

  return async (places) => {
    const isClosed = places.length > 3 && samePlace(places[0], places.at(-1));
    if (tool !== 'profile') {
      if (status !== 'ready') throw new Refusal('The measurement in progress could not be read.');
      if (isRecording(draftState().draft)) throw new Refusal('Pause the recording first.');
      await openTool('manual');
      if (!tool && isClosed) await chooseKind('area');
    }
    // An area closes by itself, so its first corner is not wanted again.
    const isArea = tool !== 'profile' && draftState().draft?.kind === 'area';
    actions.edit({ type: 'addAll', places: isClosed && isArea ? places.slice(0, -1) : places });
    if (places.length > 1) navigation.setParams({ fit: boundsOf(places), shownId: undefined });
    else goTo(places[0]!);
  };
}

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
