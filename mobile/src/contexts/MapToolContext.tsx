import { createContext, useEffect, useMemo, useReducer, type ReactNode } from 'react';
import { edited, EMPTY_SKETCH, type Edit, type Sketch } from '@/domain/draft/sketch';
import { measure } from '@/domain/geodesy/measure';
import { onePart } from '@/domain/geodesy/parts';
import type { LiveSnapshot } from '@/domain/recording/liveTrack';
import type { MeasurementKind } from '@/types/measurement';
import { useDraft } from './DraftContext';
import { useProvided } from './useProvided';

export type Tool = 'gps' | 'manual' | 'profile';

interface ToolState {
  /** `null` leaves the map to the draft's own tool, if there is a draft. */
  chosen: Tool | null;
  /** What the next draft will measure. */
  nextKind: MeasurementKind;
  /** The Profile tool's line, which is no measurement and is not stored. */
  line: Sketch;
  /** The edit that the finger would make if it lifted now. */
  dragging: Edit | null;
  selected: number | null;
  /** Why the last button did not work. */
  message: string | null;
}

type ToolChange = Partial<ToolState> & { lineEdit?: Edit };

const MESSAGE_MS = 8000;

const START: ToolState = {
  chosen: null,
  nextKind: 'area',
  line: EMPTY_SKETCH,
  dragging: null,
  selected: null,
  message: null,
};

/** Any change ends the drag, the selection and the message, unless it renews them. */
const nextToolState = (state: ToolState, { lineEdit, ...change }: ToolChange): ToolState => ({
  ...state,
  dragging: null,
  selected: null,
  message: null,
  line: lineEdit ? edited(state.line, lineEdit) : state.line,
  ...change,
});

function useToolValue() {
  const { draft, actions: draftActions } = useDraft();
  const [{ chosen, nextKind, line, dragging, selected, message }, change] = useReducer(nextToolState, START);
  const tool: Tool | null = chosen ?? draft?.method ?? null;
  const kind = tool === 'profile' ? 'distance' : (draft?.kind ?? nextKind);
  const manual = draft?.method === 'manual' ? draft.sketch : EMPTY_SKETCH;
  /** What taps and drags edit; `null` when they edit nothing. */
  const sketch = tool === 'profile' ? line : tool === 'manual' ? manual : null;

  const drawn = useMemo<LiveSnapshot>(() => {
    const { points } = sketch && dragging ? edited(sketch, dragging) : (sketch ?? EMPTY_SKETCH);
    return { ...measure(kind, onePart(points)), parts: onePart(points), approximate: false };
  }, [sketch, dragging, kind]);

  const actions = useMemo(
    () => ({
      open: (next: Tool | null) => change({ chosen: next }),
      chooseKind(next: MeasurementKind) {
        change({ nextKind: next });
        draftActions.chooseKind(next);
      },
      drag: (edit: Edit | null) => change({ dragging: edit }),
      say: (text: string) => change({ message: text }),
      select: (index: number | null) => change({ selected: index }),
      edit(edit: Edit) {
        change(tool === 'profile' ? { lineEdit: edit } : {});
        if (tool === 'manual') draftActions.edit(edit, kind);
      },
    }),
    [draftActions, tool, kind],
  );

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => change({}), MESSAGE_MS);
    return () => clearTimeout(timer);
  }, [message]);

  const shape = tool === 'gps' && draft?.method === 'gps' ? draft.live : drawn;
  return {
    open: useMemo(
      () => ({ tool, kind, sketch, selected, message, actions }),
      [tool, kind, sketch, selected, message, actions],
    ),
    shown: useMemo(() => ({ shape, dragging }), [shape, dragging]),
  };
}

type ToolValue = ReturnType<typeof useToolValue>;

const MapToolContext = createContext<ToolValue['open'] | null>(null);
const ToolShapeContext = createContext<ToolValue['shown'] | null>(null);

/** The Map tab's open tool, and the shape that it shows. */
export function MapToolProvider({ children }: { children: ReactNode }) {
  const { open, shown } = useToolValue();
  return (
    <MapToolContext value={open}>
      <ToolShapeContext value={shown}>{children}</ToolShapeContext>
    </MapToolContext>
  );
}

export const useMapTool = () => useProvided(MapToolContext);

/** Apart from the tool, since it changes with every move of a finger. */
export const useToolShape = () => useProvided(ToolShapeContext);
