import { colors } from '@/theme';
import type { ShapeRole } from '@/types/map';

export interface Stroke {
  color: string;
  width: number;
}

interface ShapeStyle {
  stroke: Stroke;
  /** A wider line beneath the stroke, which sets it off from any imagery. */
  casing?: Stroke;
  fill?: string;
  dash?: number[];
}

export const STYLES: Record<ShapeRole, ShapeStyle> = {
  saved: {
    stroke: { color: colors.selection, width: 2.5 },
    casing: { color: colors.onDark, width: 5 },
    fill: colors.savedFill,
  },
  shown: {
    stroke: { color: colors.warning, width: 4 },
    casing: { color: colors.ink, width: 8 },
    fill: colors.savedFill,
  },
  draft: { stroke: { color: colors.active, width: 3 }, fill: colors.draftFill },
  bridge: { stroke: { color: colors.onDark, width: 3 }, casing: { color: colors.ink, width: 5 }, dash: [8, 6] },
  stretch: { stroke: { color: colors.danger, width: 5 }, casing: { color: colors.onDark, width: 9 } },
};
