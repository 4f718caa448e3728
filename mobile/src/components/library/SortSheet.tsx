import { View } from 'react-native';
import { Sheet } from '@/components/modals/Sheet';
import { Notice } from '@/components/shared/Notice';
import { useLibraryActions } from '@/hooks/library/useLibraryActions';
import { useSortOrder } from '@/hooks/library/useLibraryList';
import { useAttempt } from '@/hooks/useAttempt';
import { MenuItem } from './MenuItem';

const ORDERS = [
  { order: 'name', label: 'Name', detail: 'A to Z, with Plot 2 before Plot 10' },
  { order: 'date', label: 'Date', detail: 'Newest first' },
  { order: 'size', label: 'Size', detail: 'Largest area first, then longest distance' },
] as const;

export function SortSheet({ onClose }: { onClose(): void }) {
  const { data: current } = useSortOrder();
  const { sortBy } = useLibraryActions();
  const { attempt, failure } = useAttempt('Could not change the order. Try again.');
  return (
    <Sheet title="Sort by" onClose={onClose}>
      <View role="radiogroup" aria-label="Sort by">
        {ORDERS.map(({ order, ...words }) => (
          <MenuItem
            key={order}
            {...words}
            icon={order === current ? 'radio-button-checked' : 'radio-button-unchecked'}
            role="radio"
            checked={order === current}
            onPress={() => attempt(() => sortBy(order).then(onClose))}
          />
        ))}
      </View>
      {failure && <Notice text={failure} />}
    </Sheet>
  );
}
