import { createContext, use, type Context } from 'react';
import type { Viewport } from '@/types/map';

export const LiveViewport = createContext<Viewport | null>(null);
export const SettledViewport = createContext<Viewport | null>(null);

function useViewport(context: Context<Viewport | null>): Viewport {
  const viewport = use(context);
  if (!viewport) throw new Error('The viewport is only known inside MapSurface');
  return viewport;
}

/** Changes on every frame of a pan. */
export const useLiveViewport = () => useViewport(LiveViewport);

/** Changes when the map comes to rest. */
export const useSettledViewport = () => useViewport(SettledViewport);
