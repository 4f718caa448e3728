import { useRoute, type RouteProp } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { freeName } from '@/domain/library/names';
import { clipBounds } from '@/domain/tiles/pyramid';
import { useLibraryQuery } from '@/hooks/library/useLibraryQuery';
import { readOutermost } from '@/services/storage/library/tree';
import { keepArea } from '@/services/tiles/keeping';
import { planArea, type AreaPlan } from '@/services/tiles/planArea';
import type { Bounds } from '@/types/geometry';
import type { TabRoutes } from '@/types/navigation';
import { useOwnAreas } from './useKeptAreas';

/** The name of the folder or field that Show on map framed, while it is in view. `null` until it is read. */
function useOfferedName(view: Bounds): string | null {
  const { fit, shownId } = useRoute<RouteProp<TabRoutes, 'Map'>>().params ?? {};
  const ids = fit && shownId && clipBounds(view, fit) ? [shownId] : [];
  const shown = useLibraryQuery(['shown', ids], (sql, account) => readOutermost(sql, account, ids));
  const taken = useOwnAreas().data ?? [];
  if (shown.isPending) return null;
  return freeName(shown.data?.[0]?.name ?? 'Map area', (name) => taken.some((area) => area.name === name));
}

export function useKeepOffline(view: Bounds) {
  const account = useAccount();
  return {
    offeredName: useOfferedName(view),
    planning: useQuery({ queryKey: ['areaPlan', view], queryFn: () => planArea(view), gcTime: 0 }),
    keep: (name: string, plan: AreaPlan) => keepArea(account, name, plan),
  };
}
