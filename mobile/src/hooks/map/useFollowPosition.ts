import { useEffect, useEffectEvent, useRef } from 'react';
import { useBriefState } from '@/contexts/useBriefState';
import { isCentredOn, isInView, isWholeWorld, toScreen } from '@/domain/map/viewport';
import type { LatLon } from '@/types/geometry';
import type { Viewport } from '@/types/map';
import { useLocationAccess } from '../useLocationAccess';
import type { MapControl } from './useMapCamera';

const FIELD_ZOOM = 16;
/** A walker this near the edge would go under the buttons or a notice. */
const EDGE_PX = 88;
/** After this, a late fix no longer takes the map away from wherever the user has put it. */
const PATIENCE_MS = 10_000;

/** Where the map keeps a user who moves: under the crosshair, anywhere in view, or nowhere in particular. */
type Keeping = 'centred' | 'inView' | 'loose';

/** Brings the user into view at Recentre, at Start and from the world map, and keeps them there until they pan away. */
export function useFollowPosition(map: MapControl | null, position: LatLon | null, keeping: Keeping) {
  const { access, request } = useLocationAccess();
  /** Recentre was pressed before there was a position. */
  const [waiting, setWaiting] = useBriefState<true>(PATIENCE_MS);
  /** The position that the map was centred on. It is forgotten once the user is no longer at the map's centre. */
  const followed = useRef<LatLon | null>(null);
  /** The last position during this recording. */
  const previous = useRef<LatLon | null>(null);
  const located = useRef(false);
  const held = useRef(false);

  const isFollowing = (view: Viewport) => followed.current !== null && isCentredOn(view, followed.current);

  function centreOn(place: LatLon, leastZoom = FIELD_ZOOM) {
    followed.current = place === position ? place : null;
    map?.moveTo({ ...place, zoom: Math.max(leastZoom, map.viewport().zoom) });
    setWaiting(null);
  }

  const follow = useEffectEvent((place: LatLon) => {
    if (!map || held.current) return;
    const view = map.viewport();
    const shows = (at: LatLon) => isInView(view, toScreen(view, at), -EDGE_PX);
    const last = previous.current;
    const recording = keeping === 'inView';
    const walksOut = recording && last && shows(last) && !shows(place);
    if (waiting || (!located.current && isWholeWorld(view)) || (recording && !last)) centreOn(place);
    else if (walksOut || (keeping === 'centred' && isFollowing(view))) centreOn(place, 0);
    else followed.current = isFollowing(view) ? place : null;
    located.current = true;
    previous.current = recording ? place : null;
  });
  // The first fix often comes before the map has a size.
  const hasMap = map !== null;
  useEffect(() => {
    if (position && hasMap) follow(position);
  }, [position, keeping, hasMap]);

  const askOnce = useEffectEvent(request);
  useEffect(() => {
    if (access === 'undetermined') void askOnce();
  }, [access]);

  function recentre() {
    if (position) return centreOn(position);
    setWaiting(true);
    if (access !== 'granted') void request();
  }

  return {
    recentre,
    goTo: (place: LatLon) => centreOn(place),
    waiting: !!waiting,
    /** Keeps the map still while a finger holds a point. */
    hold: (still: boolean) => void (held.current = still),
  };
}
