import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import { colors, radius, space } from '@/theme';

interface Props {
  title: string;
  /** Of the file that is read or written. */
  name: string;
  percent: number;
  onCancel(): void;
  children?: ReactNode;
}

/** Long work is not lost to a stray tap beside the sheet: only Cancel or the back button ends it. */
export function ProgressSheet({ title, name, percent, onCancel, children }: Props) {
  return (
    <Sheet
      title={title}
      keepsOpen
      onClose={onCancel}
      footer={<Button label="Cancel" look="outline" onPress={onCancel} />}
    >
      <Text bold>{name}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={`${title} progress`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text size="detail">{percent} % · Keep the app open</Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  track: { height: space.s, borderRadius: radius, overflow: 'hidden', backgroundColor: colors.rule },
  bar: { height: '100%', backgroundColor: colors.ink },
});
