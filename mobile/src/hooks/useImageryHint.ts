import { useQuery, useQueryClient } from '@tanstack/react-query';
import { markImageryHintRead, wasImageryHintRead } from '@/services/tiles/tileInfo';
import { useTileInfo } from './useTileInfo';

const queryKey = ['imageryHintRead'];

/** Whether the user has yet to learn that the backend has no imagery. */
export function useImageryHint(): { due: boolean; dismiss(): void } {
  const queries = useQueryClient();
  const { data: read } = useQuery({ queryKey, queryFn: wasImageryHintRead, staleTime: Infinity });
  return {
    due: useTileInfo()?.base.imagery === false && read === false,
    dismiss() {
      queries.setQueryData(queryKey, true);
      // If this is not stored, the hint shows once more.
      markImageryHintRead().catch(() => undefined);
    },
  };
}
