import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { space } from '@/theme';

export function FooterRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

/** Takes `share` parts of a row's width. */
export function Cell({ share = 1, children }: { share?: number; children: ReactNode }) {
  return <View style={{ flex: share }}>{children}</View>;
}

export function FooterButton({ share, ...button }: ComponentProps<typeof Button> & { share?: number }) {
  return (
    <Cell share={share}>
      <Button look="outline" style={button.label.includes(' ') ? styles.wrapping : styles.word} {...button} />
    </Cell>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  // Several words wrap before they touch the border. One word needs all the room there is.
  wrapping: { paddingHorizontal: space.xs },
  word: { paddingHorizontal: 0 },
});
