import type { Measurement, MeasurementKind } from '@/types/measurement';
import type { Part } from '@/types/shape';
import type { FixWindow } from '../recording/fixWindow';
import type { Slide } from '../reshape/plan';
import { edited, type Edit } from './edits';
import { canUndo, EMPTY_SKETCH, isCutting, sketchOf, type Sketch } from './sketch';

/** The two ways to add points. */
export type MeasuringTool = 'gps' | 'manual';

export type SaveDetails = Pick<Measurement, 'name' | 'notes' | 'folderId'>;

/** Where a draft's GPS recording stands. */
export interface Walk {
  /** `interrupted` is a pause that the user did not ask for. */
  state: 'recording' | 'paused' | 'interrupted';
  /** The latest fixes, whose points may still change. Only a recording walk has any. */
  window: FixWindow;
  /** How many fixes were left out as impossible. */
  leftOut: number;
  /** The time spent recording, up to `heardAtMs`. */
  recordedMs: number;
  /** The phone's clock at the last Start, Resume or batch of fixes. */
  heardAtMs: number;
}

/** What makes a draft the cut line of a saved area. */
export interface Splitting {
  fieldId: string;
  slide?: Slide;
  /** The names that the user typed for the pieces, by each piece's index. */
  names?: Record<string, string>;
}

/** The measurement in progress. An account has at most one open, and its id becomes the saved shape's. */
export interface Draft {
  id: string;
  kind: MeasurementKind;
  tool: MeasuringTool;
  createdAt: string;
  sketch: Sketch;
  /** `null` until Start. */
  walk: Walk | null;
  /** What the user has entered on the Save sheet. */
  details: Partial<SaveDetails>;
  /** The saved measurement whose shape this is a copy of, as it was then. */
  original: Pick<Measurement, 'id' | 'shapeId' | 'kind' | 'method'> | null;
  split?: Splitting;
}

export const newDraft = (head: Pick<Draft, 'id' | 'kind' | 'tool' | 'createdAt'>): Draft => ({
  ...head,
  sketch: EMPTY_SKETCH,
  walk: null,
  details: {},
  original: null,
});

/** The copy carries the details too, so that it can still be saved if the measurement is deleted meanwhile. */
export function draftToEdit(draftId: string, measurement: Measurement, parts: Part[]): Draft {
  const { id, shapeId, kind, method, name, notes, folderId, createdAt } = measurement;
  return {
    ...newDraft({ id: draftId, kind, tool: 'manual', createdAt }),
    sketch: sketchOf(parts),
    details: { name, notes, folderId },
    original: { id, shapeId, kind, method },
  };
}

export const draftToSplit = (draftId: string, { id, name, createdAt }: Measurement): Draft => ({
  ...newDraft({ id: draftId, kind: 'distance', tool: 'manual', createdAt }),
  details: { name },
  split: { fieldId: id },
});

export const isRecording = (draft: Draft | null): boolean => draft?.walk?.state === 'recording';

/** A tool that is open and not yet used. */
export const isBlank = ({ sketch, walk }: Draft): boolean => sketch.steps.length === 0 && !walk;

/** Whether dropping the draft would cost the user anything. */
export const holdsWork = (draft: Draft): boolean =>
  canUndo(draft.sketch) || isRecording(draft) || draft.kind !== (draft.original ?? draft).kind;

/** Whether new points go into the shape where they fit, as in Edit shape and a paused walk, and not onto its end. */
export const isMending = ({ tool, original, sketch }: Draft): boolean =>
  tool === 'gps' || (!!original && !isCutting(sketch) && !sketch.steps.some(({ source }) => source === 'clear'));

/** A recording walk takes no edits. An Undo that opens a cut-out again makes the draft an area again. */
export function withEdit(draft: Draft, edit: Edit): Draft {
  // A cut that follows the boundary would divide nothing.
  const meant = draft.split && 'findWay' in edit ? { ...edit, findWay: undefined } : edit;
  const sketch = isRecording(draft) ? draft.sketch : edited(draft.sketch, meant, draft.kind, isMending(draft));
  return sketch === draft.sketch ? draft : { ...draft, sketch, kind: isCutting(sketch) ? 'area' : draft.kind };
}
