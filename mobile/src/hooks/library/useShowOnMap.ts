import { useNavigation } from '@react-navigation/native';
import { useAccount } from '@/contexts/AccountContext';
import { showOnMap } from '@/services/storage/library/showOnMap';
import type { LibraryRow } from '@/types/library';

/** Goes to a row on the map. The call rejects if there is nothing to show. */
export function useShowOnMap() {
  const account = useAccount();
  const navigation = useNavigation();
  return async (row: Pick<LibraryRow, 'id' | 'kind'>) => {
    const fit = await showOnMap(account, row);
    const shownId = row.kind === 'area' || row.kind === 'distance' ? row.id : undefined;
    navigation.navigate('Tabs', { screen: 'Map', params: { fit, shownId } }, { pop: true });
  };
}
