import { colors } from '@/theme';
import type { MapShape, ShapeRole } from '@/types/map';

interface ShapeStyle {
  stroke: string;
  width: number;
  fill: string;
  dash?: number[];
}

const BY_ROLE: Record<ShapeRole, ShapeStyle> = {
  saved: { stroke: colors.selection, width: 3, fill: colors.savedFill },
  draft: { stroke: colors.active, width: 3, fill: colors.draftFill },
  bridge: { stroke: colors.onDark, width: 3, fill: colors.draftFill, dash: [8, 6] },
  bridgeCasing: { stroke: colors.ink, width: 5, fill: colors.draftFill, dash: [8, 6] },
};

export const styleOf = ({ role, type }: MapShape): ShapeStyle =>
  type === 'fill' ? { ...BY_ROLE[role], stroke: 'transparent', width: 0 } : BY_ROLE[role];
