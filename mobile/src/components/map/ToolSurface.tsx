import { useMemo, useState, type ComponentProps } from 'react';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import type { EdgeWay } from '@/domain/draft/following';
import { ringAt } from '@/domain/geodesy/parts';
import { backdropOf, bandLine, draftFills, draftLines, markedLines } from '@/domain/map/draftShapes';
import { editedRings } from '@/domain/map/handles';
import { useGrip } from '@/hooks/map/useGrip';
import type { Viewport } from '@/types/map';
import { MapSurface } from './MapSurface';

interface Props extends ComponentProps<typeof MapSurface> {
  /** Shown as what Follow boundary would take. */
  way: EdgeWay | null;
}

/** A map with the open tool's shape over `shapes`. A drag renders this again, and none of its children. */
export function ToolSurface({ shapes, way, onSettle, ...props }: Props) {
  const { tool, kind, sketch, recording, stretch } = useMapTool();
  const { shape, dragging, behind } = useToolShape();
  const grip = useGrip();
  const [view, setView] = useState<Viewport | null>(null);
  const parts = recording ? shape.parts : sketch.parts;
  const closed = kind === 'area';

  const lines = useMemo(() => {
    if (!view) return [];
    const own = draftLines(view, editedRings(kind, parts), {
      closed,
      walked: tool === 'gps' ? sketch.open : null,
      grip,
    });
    const offered = way ? [[way.from, ...way.corners, way.to]] : [];
    return [...own, ...markedLines(view, 'stretch', stretch), ...markedLines(view, 'shown', offered)];
  }, [view, kind, parts, closed, tool, sketch.open, grip, stretch, way]);

  const backdrop = useMemo(() => (view && behind ? backdropOf(view, behind.kind, behind.shape) : []), [view, behind]);

  const all = useMemo(() => {
    const fills = view ? draftFills(view, shape.ground) : [];
    const band = dragging ? [bandLine(dragging, ringAt(parts, dragging.ring), closed)] : [];
    return [...shapes, ...backdrop, ...fills, ...lines, ...band];
  }, [view, shapes, backdrop, shape.ground, lines, dragging, parts, closed]);

  function settle(settled: Viewport) {
    setView(settled);
    onSettle?.(settled);
  }
  return <MapSurface {...props} shapes={all} crossings={shape.crossings} onSettle={settle} />;
}
