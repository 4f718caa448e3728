import { useNavigation } from '@react-navigation/native';
import { useAccount } from '@/contexts/AccountContext';
import { showOnMap } from '@/services/storage/library/showOnMap';

/** Goes to a row on the map. The call rejects if there is nothing to show. */
export function useShowOnMap() {
  const account = useAccount();
  const navigation = useNavigation();
  return async (row: { id: string }) => {
    const fit = await showOnMap(account, row);
    navigation.navigate('Tabs', { screen: 'Map', params: { fit, shownId: row.id } }, { pop: true });
  };
}
