import { skipToken, useQuery } from '@tanstack/react-query';
import { read } from '@/services/storage/database';
import { readParts } from '@/services/storage/shapes';

/** A saved shape never changes, so it is read once. An edited measurement has another `shapeId`. */
export function useShapeParts(shapeId: string | undefined) {
  return useQuery({
    queryKey: ['shape', shapeId],
    queryFn: shapeId ? () => read((sql) => readParts(sql, shapeId)) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}
