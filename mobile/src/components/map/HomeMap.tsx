import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { PieceLabels } from '@/components/reshape/PieceLabels';
import { useDraft } from '@/contexts/DraftContext';
import { useOfferAim } from '@/contexts/MapAimContext';
import { useMapTool } from '@/contexts/MapToolContext';
import { isRecording } from '@/domain/draft/draft';
import { ringAt } from '@/domain/geodesy/parts';
import { outlinesAt } from '@/domain/map/hitTest';
import { middleOf, toScreen } from '@/domain/map/viewport';
import { useOverlays } from '@/hooks/geopdf/useLayers';
import { useEditorTaps, useSnapper } from '@/hooks/map/useEditorTaps';
import { useFollowPosition } from '@/hooks/map/useFollowPosition';
import type { MapControl } from '@/hooks/map/useMapCamera';
import { useOfferedWay } from '@/hooks/map/useOfferedWay';
import { useSavedShapes } from '@/hooks/map/useSavedShapes';
import { useShownMeasurement } from '@/hooks/map/useShownMeasurement';
import { useTypedPlace } from '@/hooks/map/useTypedPlace';
import { useMapCentre, useRememberCamera } from '@/hooks/useMapCentre';
import { usePosition } from '@/hooks/usePosition';
import { space, touchTarget } from '@/theme';
import type { LatLon } from '@/types/geometry';
import type { SavedOutline } from '@/types/library';
import type { Camera, ScreenPoint, Viewport } from '@/types/map';
import { acceptTap } from '@/utils/doubleTap';
import { Crosshair } from './Editor/Crosshair';
import { Editor } from './Editor/Editor';
import { SnapMarks } from './Editor/SnapMarks';
import { useTouches } from './Editor/useTouches';
import { AccessNotice } from './Notices/AccessNotice';
import { MapNotice } from './Notices/MapNotice';
import { Notices } from './Notices/Notices';
import { Rail } from './Rail/Rail';
import { SavedLabels } from './SavedLabels';
import { SmallShapes } from './SmallShapes';
import { Anchored } from './Surface/Anchored';
import { Dot } from './Surface/Dot';
import { OverlapSheet } from './Surface/OverlapSheet';
import { PlaceGuide, PlaceMark } from './Surface/PlaceGuide';
import { ToolSurface } from './ToolSurface';

const FILL = { flex: 1 };

/** The Map tab's map, with everything that lies on it. */
export function HomeMap() {
  const start = useMapCentre();
  return <View style={FILL}>{start && <RestoredMap start={start} />}</View>;
}

function RestoredMap({ start }: { start: Camera }) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const [map, setMap] = useState<MapControl | null>(null);
  const [overlapping, setOverlapping] = useState<SavedOutline[] | null>(null);
  const { tool, editable, tapsAdd, sketch, selection } = useMapTool();
  const { draft } = useDraft();
  const { fit, reveal, shownId, show, unmark } = useShownMeasurement(tool !== null);
  const { outlines, freshOutlines, shapes, small, retry, showAround } = useSavedShapes({
    shownId,
    editedId: draft?.original?.id,
  });
  const splitId = tool === 'profile' ? undefined : draft?.split?.fieldId;
  const labelled = useMemo(() => outlines.filter(({ id }) => id !== splitId), [outlines, splitId]);
  const sought = selection?.indexes.length === 1 && ringAt(sketch.parts, selection.ring)[selection.indexes[0]!];
  const snapper = useSnapper(outlines);
  const way = useOfferedWay(map, snapper);
  const { touches, pinchedFrom } = useTouches(map);
  const editor = useEditorTaps(freshOutlines, touches.slid);
  const typed = useTypedPlace();
  const rememberCamera = useRememberCamera();
  const position = usePosition(focused);
  const follow = useFollowPosition(map, position, isRecording(draft) ? 'inView' : tapsAdd ? 'centred' : 'loose');

  function addPoint() {
    const view = map?.viewport();
    if (!view) return;
    const exact = typed.underCrosshair(view) ?? snapper.snap(view, middleOf(view))?.place;
    editor.addAtCrosshair(view, exact ?? { lat: view.lat, lon: view.lon });
  }
  function goTo(place: LatLon) {
    typed.mark(place);
    follow.goTo(place);
  }
  useOfferAim({ addPoint, show, goTo, viewport: () => map?.viewport() ?? null }, way);

  function open(id: string) {
    setOverlapping(null);
    navigation.navigate('Measurement', { id });
  }

  function tap(view: Viewport, at: ScreenPoint) {
    if (editable && !touches.nudged()) editor.tap(view, at);
    if (tool || !acceptTap('map')) return;
    const hits = outlinesAt(view, at, outlines);
    if (hits.length > 1) setOverlapping(hits.sort((a, b) => Number(b.shown) - Number(a.shown)));
    else if (hits[0]) open(hits[0].id);
    else unmark();
  }

  function settle(view: Viewport) {
    showAround(view);
    rememberCamera(view);
  }

  return (
    <View style={FILL} {...touches.frameProps}>
      <ToolSurface
        ref={setMap}
        movable={!pinchedFrom}
        placing={editable}
        {...{ start, fit, reveal, shapes, way }}
        // A shape that is opened for editing keeps its corners clear of the buttons.
        fitMarginPx={editable ? touchTarget - space.m : 0}
        overlays={useOverlays()}
        onTap={(place) => map && tap(map.viewport(), toScreen(map.viewport(), place))}
        onSettle={settle}
      >
        {focused && small && <SmallShapes {...small} />}
        <Anchored>{focused && <SavedLabels outlines={labelled} position={position} crosshair={tapsAdd} />}</Anchored>
        {typed.marked && <PlaceMark place={typed.marked} />}
        {position && <Dot place={position} label="Your position" />}
        {tapsAdd && <Crosshair snapper={snapper} />}
        {editor.snap && <SnapMarks snapper={snapper} around={editor.snap.place} snap={editor.snap} />}
        {editable && <Editor {...{ snapper, touches, pinchedFrom }} onTap={editor.tap} onHold={follow.hold} />}
        <Anchored>{focused && splitId && <PieceLabels />}</Anchored>
        {sought && <PlaceGuide place={sought} position={position} />}
        {!sought && typed.marked && <PlaceGuide place={typed.marked} position={position} onDismiss={typed.dismiss} />}
        <Rail onRecentre={follow.recentre}>
          <Notices>
            {retry && (
              <MapNotice
                topic="savedShapes"
                text="Saved measurements could not be read."
                action={{ label: 'Try again', onPress: retry }}
              />
            )}
            {(tool === 'gps' || follow.waiting) && <AccessNotice locating={follow.waiting} />}
          </Notices>
        </Rail>
      </ToolSurface>
      {overlapping && <OverlapSheet outlines={overlapping} onChoose={open} onClose={() => setOverlapping(null)} />}
    </View>
  );
}
