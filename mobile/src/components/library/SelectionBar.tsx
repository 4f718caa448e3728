import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { BelowSnackbars } from '@/components/undo/BelowSnackbars';
import { colors, space } from '@/theme';

interface Props {
  onSelectAll(): void;
  onMove(): void;
  onDelete(): void;
}

export function SelectionBar({ onSelectAll, onMove, onDelete }: Props) {
  return (
    <BelowSnackbars>
      <View style={styles.bar}>
        <ButtonRow>
          <Button label="Delete" look="danger" onPress={onDelete} />
          <Button label="Select all" look="outline" onPress={onSelectAll} />
          <Button label="Move" onPress={onMove} />
        </ButtonRow>
      </View>
    </BelowSnackbars>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.s, backgroundColor: colors.surface },
});
