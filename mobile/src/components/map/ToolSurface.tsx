import { useMemo, type ComponentProps } from 'react';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import { drawnAs, shapesOf } from '@/domain/map/shapesOf';
import { MapSurface } from './MapSurface';

/** A map with the open tool's shape over `shapes`. A drag renders this again, and none of its children. */
export function ToolSurface({ shapes, ...props }: ComponentProps<typeof MapSurface>) {
  const { tool, kind } = useMapTool();
  const { shape } = useToolShape();
  const all = useMemo(
    () => [
      ...shapes,
      ...shapesOf({
        id: 'draft',
        role: 'draft',
        kind,
        walked: tool === 'gps',
        ...drawnAs(shape.parts[0]!.outline, shape),
      }),
    ],
    [shapes, shape, kind, tool],
  );
  return <MapSurface {...props} shapes={all} crossings={shape.crossings} />;
}
