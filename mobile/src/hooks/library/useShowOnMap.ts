import { useNavigation } from '@react-navigation/native';
import { useAccount } from '@/contexts/AccountContext';
import { showOnMap } from '@/services/storage/library/showOnMap';
import type { Bounds } from '@/types/geometry';

/** Goes to a row, or a box, on the map. The call rejects if there is nothing to show. */
export function useShowOnMap() {
  const account = useAccount();
  const navigation = useNavigation();
  return async (place: { id: string } | { fit: Bounds }) => {
    const params = 'id' in place ? { fit: await showOnMap(account, place), shownId: place.id } : place;
    navigation.navigate('Tabs', { screen: 'Map', params }, { pop: true });
  };
}
