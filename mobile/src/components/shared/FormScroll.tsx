import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';

/**
 * Scrolls a form. The keyboard shrinks it only after a field has taken the focus, and iOS then leaves that field where
 * it was, so it is brought to the middle of what is left.
 */
export function FormScroll({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<Pick<View, 'measureLayout'> | null>(null);
  const lastHeight = useRef(0);

  function revealFocused({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const shrank = layout.height < lastHeight.current;
    lastHeight.current = layout.height;
    if (!shrank || !content.current) return;
    focused.current?.measureLayout(content.current, (_left, top, _width, height) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - Math.max(0, layout.height - height) / 2) }),
    );
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grows}
      onLayout={revealFocused}
    >
      <View
        ref={content}
        style={style}
        onFocus={({ target }) => (focused.current = target)}
        onBlur={() => (focused.current = null)}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grows: { flexGrow: 1 } });
