import { FORECAST_HOURS, HOUR_MS, hourAt, type Frame, type WeatherLayer } from '@field-mapping/contract/conditions';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { failureOf, frameOptions } from '@/services/conditions';
import type { LatLon } from '@/types/geometry';
import { useClock } from './useClock';

const STEP_MS = 700;
const HOURS_FETCHED_AHEAD = 4;

const after = (hour: number, steps: number) => (hour + steps) % FORECAST_HOURS;

/** The hour on show and its frame. Playing waits until the map has drawn each frame, or the backend has none. */
export function usePlayback(place: LatLon, layer: WeatherLayer) {
  const queries = useQueryClient();
  const nowMs = useClock();
  const [hour, setHour] = useState(0);
  const [playing, setPlaying] = useState(false);
  const [drawn, setDrawn] = useState<Frame | null>(null);
  const { data: frame, error, refetch } = useQuery(frameOptions(place, layer, hour, nowMs));
  const failure = !frame && error ? failureOf(error) : null;
  const missing = failure === 'noForecast';

  useEffect(() => {
    if (!frame && !missing) return;
    for (let steps = 1; steps <= HOURS_FETCHED_AHEAD; steps++) {
      void queries.prefetchQuery(frameOptions(place, layer, after(hour, steps), nowMs));
    }
  }, [queries, place, layer, hour, nowMs, frame, missing]);

  const stepping = playing && (missing || (!!frame && drawn === frame));
  useEffect(() => {
    if (!stepping) return;
    const timer = setTimeout(() => setHour(after(hour, 1)), STEP_MS);
    return () => clearTimeout(timer);
  }, [stepping, hour]);

  return {
    hour,
    setHour,
    timeMs: frame ? Date.parse(frame.time) : (hourAt(nowMs) + hour) * HOUR_MS,
    playing,
    setPlaying,
    frame: frame ?? undefined,
    /** The last frame that the map has drawn. */
    drawn,
    setDrawn,
    failure,
    nowMs,
    retry: () => void refetch(),
  };
}

export type Playback = ReturnType<typeof usePlayback>;
