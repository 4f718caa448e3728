import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Control } from '@/components/shared/Control';
import { FormScroll } from '@/components/shared/FormScroll';
import { Text } from '@/components/shared/Text';
import { colors, column, radius, space } from '@/theme';
import { SheetLayer } from './SheetStack';

interface Props {
  title: string;
  /** Called by a tap outside the sheet, Android's back button and the Escape key. */
  onClose(): void;
  /** Ignores a tap outside, which a slip of the thumb can make. */
  keepsOpen?: boolean;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a long list. */
  scrolls?: boolean;
  children?: ReactNode;
}

/** A bottom sheet, open while it is mounted. A sheet that opens over another must be its child. */
export function Sheet({ title, onClose, keepsOpen, footer, scrolls = true, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <SheetLayer title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        {!keepsOpen && <Control aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />}
        <View style={[styles.sheet, { paddingBottom: insets.bottom + space.l }]}>
          <View style={styles.title}>
            <Text role="heading" size="heading" numberOfLines={3}>
              {title}
            </Text>
          </View>
          {scrolls ? (
            <FormScroll style={styles.content}>{children}</FormScroll>
          ) : (
            <View style={[styles.content, styles.shrinks]}>{children}</View>
          )}
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </SheetLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    ...column,
    gap: space.m,
    paddingTop: space.l,
    borderTopLeftRadius: radius,
    borderTopRightRadius: radius,
    backgroundColor: colors.surface,
  },
  title: { marginHorizontal: space.l, paddingBottom: space.s, borderBottomWidth: 1, borderColor: colors.rule },
  content: { gap: space.m, paddingHorizontal: space.l },
  shrinks: { flexShrink: 1 },
});
