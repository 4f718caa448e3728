import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';

interface Props {
  style: StyleProp<ViewStyle>;
  /** Told whether there is more below what shows. */
  onMoreBelow?(more: boolean): void;
  children: ReactNode;
}

/**
 * Scrolls a form. The keyboard shrinks it only after a field has taken the focus, and iOS then leaves that field where
 * it was, so it is brought to the middle of what is left.
 */
export function FormScroll({ style, onMoreBelow, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<Pick<View, 'measureLayout'> | null>(null);
  const extent = useRef({ shownPx: 0, wholePx: 0, scrolledPx: 0 });

  function note(change: Partial<typeof extent.current>) {
    const { shownPx, wholePx, scrolledPx } = Object.assign(extent.current, change);
    onMoreBelow?.(shownPx > 0 && wholePx - scrolledPx - shownPx > 2);
  }

  function revealFocused({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const shrank = layout.height < extent.current.shownPx;
    note({ shownPx: layout.height });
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
      onContentSizeChange={(_width, wholePx) => note({ wholePx })}
      onScroll={({ nativeEvent }) => note({ scrolledPx: nativeEvent.contentOffset.y })}
      scrollEventThrottle={16}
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
