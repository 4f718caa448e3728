import { useIsFocused, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useDraft } from '@/contexts/DraftContext';
import { useMapTool } from '@/contexts/MapToolContext';
import { outlineAt } from '@/domain/map/hitTest';
import { toScreen } from '@/domain/map/viewport';
import { useOverlays } from '@/hooks/geopdf/useLayers';
import { useFollowPosition } from '@/hooks/map/useFollowPosition';
import type { MapControl } from '@/hooks/map/useMapCamera';
import { useSavedShapes } from '@/hooks/map/useSavedShapes';
import { useMapCentre, useRememberCamera } from '@/hooks/useMapCentre';
import { usePosition } from '@/hooks/usePosition';
import type { LatLon } from '@/types/geometry';
import type { Camera, Viewport } from '@/types/map';
import type { TabRoutes } from '@/types/navigation';
import { acceptTap } from '@/utils/doubleTap';
import { tick } from '@/utils/tick';
import { CarriedVertex } from './Editor/CarriedVertex';
import { Handles } from './Editor/Handles';
import { createPinchWatch, type PinchWatch } from './Editor/pinchWatch';
import { AccessNotice } from './Notices/AccessNotice';
import { MapNotice } from './Notices/MapNotice';
import { Notices } from './Notices/Notices';
import { GoToButton } from './Rail/GoToButton';
import { Rail } from './Rail/Rail';
import { SavedLabels } from './SavedLabels';
import { Anchored } from './Surface/Anchored';
import { Dot } from './Surface/Dot';
import { ToolSurface } from './ToolSurface';

/** The Map tab's map, with everything that lies on it. */
export function HomeMap() {
  const start = useMapCentre();
  const [pinch] = useState(createPinchWatch);
  return (
    <View style={{ flex: 1 }} {...pinch.touchProps}>
      {start && <RestoredMap start={start} pinch={pinch} />}
    </View>
  );
}

function RestoredMap({ start, pinch }: { start: Camera; pinch: PinchWatch }) {
  const navigation = useNavigation();
  const fit = useRoute<RouteProp<TabRoutes, 'Map'>>().params?.fit;
  const map = useRef<MapControl>(null);
  const { draft } = useDraft();
  const { tool, tapsAdd, actions } = useMapTool();
  const { outlines, shapes, retry, showAround } = useSavedShapes();
  const rememberCamera = useRememberCamera();
  const focused = useIsFocused();
  const position = usePosition(focused);
  const recording = draft?.walk?.state === 'recording';
  const { recentre, goTo, waiting } = useFollowPosition(map, position, recording);

  function tap(place: LatLon) {
    if (!acceptTap('map')) return;
    const view = map.current?.viewport();
    if (tapsAdd) {
      tick();
      actions.edit({ type: 'add', place });
    } else if (view && !tool) {
      const hit = outlineAt(view, toScreen(view, place), outlines);
      if (hit) navigation.navigate('Measurement', { id: hit.id });
    }
  }

  function settle(view: Viewport) {
    showAround(view);
    rememberCamera(view);
  }

  return (
    <ToolSurface
      ref={map}
      movable
      start={start}
      fit={fit}
      overlays={useOverlays()}
      shapes={shapes}
      onTap={tap}
      onSettle={settle}
    >
      <Anchored>{focused && <SavedLabels outlines={outlines} />}</Anchored>
      {position && <Dot place={position} label="Your position" />}
      <Anchored>
        <Handles pinch={pinch} />
        <CarriedVertex />
      </Anchored>
      <Notices>
        {retry && (
          <MapNotice
            topic="savedShapes"
            text="Saved measurements could not be read."
            action={{ label: 'Try again', onPress: retry }}
          />
        )}
        {(tool === 'gps' || waiting) && <AccessNotice locating={waiting} />}
      </Notices>
      <Rail onRecentre={recentre} />
      <GoToButton onGo={goTo} />
    </ToolSurface>
  );
}
