import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import type { Bounds } from '@/types/geometry';
import type { TabRoutes } from '@/types/navigation';

/** What the map was last asked to show, by another screen or by Save. The highlight ends when a tool opens. */
export function useShownMeasurement(toolOpen: boolean) {
  const { fit, shownId: askedId } = useRoute<RouteProp<TabRoutes, 'Map'>>().params ?? {};
  const [shownId, setShownId] = useState(askedId);
  const [reveal, setReveal] = useState<Bounds>();
  const [before, setBefore] = useState({ fit, toolOpen });
  if (fit !== before.fit || toolOpen !== before.toolOpen) {
    setBefore({ fit, toolOpen });
    if (fit && fit !== before.fit) setShownId(askedId);
    else if (toolOpen && !before.toolOpen) setShownId(undefined);
  }
  return {
    fit,
    reveal,
    shownId,
    show({ bounds, id }: { bounds: Bounds; id?: string }) {
      setReveal({ ...bounds });
      setShownId(id);
    },
    unmark: () => setShownId(undefined),
  };
}
