import { useMemo } from 'react';
import { createSnapper } from '@/domain/map/snapper';
import { read } from '@/services/storage/database';
import { readShapes } from '@/services/storage/shapes';
import type { SavedOutline } from '@/types/library';

export const snapperOf = (outlines: SavedOutline[]) =>
  createSnapper(outlines, (ids) => read((sql) => readShapes(sql, ids)));

export const useSnapper = (outlines: SavedOutline[]) => useMemo(() => snapperOf(outlines), [outlines]);
