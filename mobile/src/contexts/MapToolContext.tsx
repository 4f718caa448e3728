import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { isMending, isRecording, type MeasuringTool } from '@/domain/draft/draft';
import { edited, type DragEdit, type Edit } from '@/domain/draft/edits';
import { createDragFollower, createShapeFollower, shapeAtRest } from '@/domain/draft/liveShape';
import { stretchOf, withTapped, type Selection, type Vertex } from '@/domain/draft/selection';
import { EMPTY_SKETCH, type Sketch } from '@/domain/draft/sketch';
import { draftWanted, editDraft } from '@/services/measuring/drafts';
import type { MeasurementKind } from '@/types/measurement';
import { createSerial } from '@/utils/serial';
import { useDraft } from './DraftContext';
import { useBriefState } from './useBriefState';
import { useProvided } from './useProvided';

export type Tool = MeasuringTool | 'profile';

/** Any change to a sketch may renumber its points, so a drag or a selection holds only for the sketch `of`. */
interface Drag {
  of: Sketch;
  edit: DragEdit;
}

const MESSAGE_MS = 8000;

function useTool(setDrag: (drag: Drag | null) => void) {
  const { draft } = useDraft();
  const [profiling, setProfiling] = useState(false);
  const [layersOpen, showLayers] = useState(false);
  // The Profile tool's line is no measurement, and is not stored.
  const [line, setLine] = useState(EMPTY_SKETCH);
  const [chosen, setChosen] = useState<{ of: Sketch; selection: Selection | null } | null>(null);
  // Why the last button did not work.
  const [message, say] = useBriefState<string>(MESSAGE_MS);
  const [inTapOrder] = useState(createSerial);

  const tool: Tool | null = profiling ? 'profile' : (draft?.tool ?? null);
  const kind = profiling ? 'distance' : (draft?.kind ?? 'area');
  const sketch = profiling ? line : (draft?.sketch ?? EMPTY_SKETCH);
  const recording = tool === 'gps' && isRecording(draft);
  const mending = !profiling && !!draft && isMending(draft);
  const selection = chosen?.of === sketch && !recording ? chosen.selection : null;

  const actions = useMemo(
    () => ({
      drag: (edit: DragEdit | null) => setDrag(edit && { of: sketch, edit }),
      say,
      showLayers,
      showProfile(open: boolean) {
        setProfiling(open);
        showLayers(false);
        setChosen(null);
        say(null);
      },
      select: (next: Selection | null) => setChosen({ of: sketch, selection: next }),
      tapVertex: (vertex: Vertex) =>
        setChosen((before) => ({
          of: sketch,
          selection: withTapped(kind, sketch.parts, before?.of === sketch ? before.selection : null, vertex),
        })),
      /** A tap may first have to read a neighbour's points. What the user does next must not overtake it. */
      afterTaps: () => inTapOrder(async () => undefined),
      edit(edit: Edit | (() => Promise<Edit>)) {
        setDrag(null);
        say(null);
        const make = (ready: Edit) =>
          profiling ? setLine((before) => edited(before, ready, 'distance')) : void editDraft(ready);
        if (typeof edit === 'function') void inTapOrder(() => edit().then(make));
        // These were worked out from the shape on screen, whose points a waiting tap could renumber.
        else if ('ring' in edit || 'selection' in edit || 'parts' in edit) make(edit);
        else void inTapOrder(async () => make(edit));
      },
    }),
    [setDrag, say, inTapOrder, profiling, kind, sketch],
  );
  useEffect(() => draftWanted.subscribe(() => actions.showProfile(false)), [actions]);

  return useMemo(
    () => ({
      tool,
      kind,
      sketch,
      /** The open tool's shape is being walked. */
      recording,
      /** The points have handles. */
      editable: tool !== null && !recording,
      /** New points go into the shape where they fit, and a tap near a point selects it. */
      mending,
      tapsAdd: tool === 'manual' || tool === 'profile',
      selection,
      stretch: selection ? stretchOf(kind, sketch.parts, selection) : [],
      message,
      layersOpen,
      actions,
    }),
    [tool, kind, sketch, recording, mending, selection, message, layersOpen, actions],
  );
}

function useShownShape(
  { tool, kind, sketch }: { tool: Tool | null; kind: MeasurementKind; sketch: Sketch },
  dragging: DragEdit | null,
) {
  const { draft } = useDraft();
  const [follow] = useState(createShapeFollower);
  const ofDraft = useMemo(() => draft && { kind: draft.kind, shape: follow(draft) }, [draft, follow]);
  const atRest = ofDraft && tool !== 'profile' ? ofDraft.shape : shapeAtRest(kind, sketch.parts);

  const { type, index = 0, ring: { part, ring } = sketch.open } = dragging ?? {};
  const moveTo = useMemo(
    () => type && createDragFollower(kind, sketch, { type, ring: { part, ring }, index }),
    [kind, sketch, type, part, ring, index],
  );
  return useMemo(
    () => ({
      shape: dragging && moveTo ? moveTo(dragging) : atRest,
      /** The edit that the finger would make if it lifted now. */
      dragging,
      /** The draft, which stays in view under the Profile tool. */
      behind: tool === 'profile' ? ofDraft : null,
    }),
    [tool, atRest, ofDraft, dragging, moveTo],
  );
}

const MapToolContext = createContext<ReturnType<typeof useTool> | null>(null);
const ToolShapeContext = createContext<ReturnType<typeof useShownShape> | null>(null);

/** The Map tab's open tool, and the shape that it shows. */
export function MapToolProvider({ children }: { children: ReactNode }) {
  const [drag, setDrag] = useState<Drag | null>(null);
  const tool = useTool(setDrag);
  const dragging = drag?.of === tool.sketch && tool.editable ? drag.edit : null;
  return (
    <MapToolContext value={tool}>
      <ToolShapeContext value={useShownShape(tool, dragging)}>{children}</ToolShapeContext>
    </MapToolContext>
  );
}

export const useMapTool = () => useProvided(MapToolContext);

/** A context separate from the tool's, since it changes with every move of a finger. */
export const useToolShape = () => useProvided(ToolShapeContext);
