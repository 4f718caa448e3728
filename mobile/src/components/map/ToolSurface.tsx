import { useMemo, useState, type ComponentProps } from 'react';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import { ringAt } from '@/domain/geodesy/parts';
import { backdropOf, bandLine, draftFills, draftLines, stretchLines } from '@/domain/map/draftShapes';
import { editedRings } from '@/domain/map/handles';
import { useGrip } from '@/hooks/map/useGrip';
import type { Viewport } from '@/types/map';
import { MapSurface } from './MapSurface';

/** A map with the open tool's shape over `shapes`. A drag renders this again, and none of its children. */
export function ToolSurface({ shapes, onSettle, ...props }: ComponentProps<typeof MapSurface>) {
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
    return [...own, ...stretchLines(view, stretch)];
  }, [view, kind, parts, closed, tool, sketch.open, grip, stretch]);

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
