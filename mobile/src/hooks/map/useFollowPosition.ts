import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { isInView, isWholeWorld, toScreen } from '@/domain/map/viewport';
import type { LatLon } from '@/types/geometry';
import { useLocationAccess } from '../useLocationAccess';
import type { MapControl } from './useMapCamera';

const FIELD_ZOOM = 16;
const EDGE_PX = 48;
/** After this, a late fix no longer takes the map away from wherever the user has put it. */
const PATIENCE_MS = 10_000;

/** Brings the user into view at Recentre, at Start and from the world map, and keeps a walker there unless they have panned away. */
export function useFollowPosition(map: RefObject<MapControl | null>, position: LatLon | null, recording: boolean) {
  const { access, request } = useLocationAccess();
  /** Recentre was pressed before there was a position. */
  const [waiting, setWaiting] = useState(false);
  /** The last position during this recording. */
  const previous = useRef<LatLon | null>(null);
  const located = useRef(false);

  function centreOn(place: LatLon, leastZoom: number) {
    map.current?.moveTo({ ...place, zoom: Math.max(leastZoom, map.current.viewport().zoom) });
    setWaiting(false);
  }

  const follow = useEffectEvent((place: LatLon) => {
    const view = map.current?.viewport();
    if (!view) return;
    const shows = (at: LatLon) => isInView(view, toScreen(view, at), -EDGE_PX);
    const last = previous.current;
    if (waiting || (!located.current && isWholeWorld(view)) || (recording && !last)) centreOn(place, FIELD_ZOOM);
    else if (recording && last && shows(last) && !shows(place)) centreOn(place, 0);
    located.current = true;
    previous.current = recording ? place : null;
  });
  useEffect(() => {
    if (position) follow(position);
  }, [position, recording]);

  const askOnce = useEffectEvent(request);
  useEffect(() => {
    if (access === 'undetermined') void askOnce();
  }, [access]);

  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setWaiting(false), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [waiting]);

  function recentre() {
    if (position) return centreOn(position, FIELD_ZOOM);
    setWaiting(true);
    if (access !== 'granted') void request();
  }

  return { recentre, goTo: (place: LatLon) => centreOn(place, FIELD_ZOOM), waiting };
}
