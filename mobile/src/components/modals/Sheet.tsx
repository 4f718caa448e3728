import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Control } from '@/components/shared/Control';
import { FormScroll } from '@/components/shared/FormScroll';
import { Icon } from '@/components/shared/Icon';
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

/** Says when it goes on below, since a cut between two rows looks like the end. */
function ScrollingContent({ children }: { children: ReactNode }) {
  const [more, setMore] = useState(false);
  return (
    <View style={styles.shrinks}>
      <FormScroll style={styles.content} onMoreBelow={setMore}>
        {children}
      </FormScroll>
      {more && (
        <View aria-hidden style={styles.more}>
          <Text size="caption" bold maxFontSizeMultiplier={1}>
            More below
          </Text>
          <Icon name="expand-more" size={16} />
        </View>
      )}
    </View>
  );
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
            <ScrollingContent>{children}</ScrollingContent>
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
  // In the gap under the content, so that nothing moves when it comes or goes.
  more: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -space.m,
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
});
