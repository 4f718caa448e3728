import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Text } from '@/components/shared/Text';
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
        <Text size="caption" color="inkMuted" style={styles.hint}>
          Hold another row to select up to it
        </Text>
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
  hint: { textAlign: 'center' },
  bar: { gap: space.xs, padding: space.s, paddingTop: space.xs, backgroundColor: colors.surface },
});
