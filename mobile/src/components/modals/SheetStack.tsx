import { createContext, use, useCallback, useEffect, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useCoverScreen, useScreenCovered } from '@/hooks/useScreenSpace';
import { watchTouches } from '@/utils/doubleTap';

interface Layer {
  title: string;
  onClose(): void;
  children: ReactNode;
}

const StackContext = createContext<((id: string, layer: Layer | null) => void) | null>(null);

const ShownContext = createContext(true);

/** False until the stack around the caller is on screen. Only then can iOS present a picker from it. */
export const useStackShown = (): boolean => use(ShownContext);

/**
 * One native modal for sheets that open over each other or take each other's place. iOS drops a presentation or a
 * dismissal that comes while another is under way, which would leave an unseen modal over the app.
 * Only the top sheet shows; those below keep their state.
 */
export function SheetStack({ base, children }: { base?: Layer; children?: ReactNode }) {
  const [added, setAdded] = useState<ReadonlyMap<string, Layer>>(new Map());
  const [shown, setShown] = useState(false);
  const put = useCallback((id: string, layer: Layer | null) => {
    setAdded((before) => {
      const after = new Map(before);
      if (layer) after.set(id, layer);
      else after.delete(id);
      return after;
    });
  }, []);
  useCoverScreen();

  const layers = base ? [['base', base] as const, ...added] : [...added];
  const top = layers.at(-1)?.[1];
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={top?.title}
      onShow={() => setShown(true)}
      onRequestClose={() => top?.onClose()}
    >
      <StackContext value={put}>
        <ShownContext value={shown}>
          {children}
          {layers.map(([id, layer]) => (
            <View key={id} style={layer === top ? styles.shown : styles.covered} {...watchTouches}>
              {layer.children}
            </View>
          ))}
        </ShownContext>
      </StackContext>
    </Modal>
  );
}

/** Time for iOS to finish dismissing a modal. React Native does not say when, once that modal is unmounted. */
const DISMISSAL_MS = 300;
/** Shared, so that two sheets which are due together open one after the other. */
let nextOpening: ReturnType<typeof setTimeout> | undefined;

/** A stack for a sheet that opens by itself: it waits for any open one, such as Save, to close. */
export function OnceUncovered({ children }: { children: ReactNode }) {
  const covered = useScreenCovered();
  const [begun, setBegun] = useState(false);
  useEffect(() => {
    if (begun || covered) return;
    clearTimeout(nextOpening);
    const timer = (nextOpening = setTimeout(() => setBegun(true), DISMISSAL_MS));
    return () => clearTimeout(timer);
  }, [begun, covered]);
  return begun && <SheetStack>{children}</SheetStack>;
}

/** Shows its children on top of the stack that it lies in, or starts a stack. */
export function SheetLayer(layer: Layer) {
  const put = use(StackContext);
  const id = useId();
  useLayoutEffect(() => put?.(id, layer), [put, id, layer]);
  useLayoutEffect(() => () => put?.(id, null), [put, id]);
  return put ? null : <SheetStack base={layer} />;
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  covered: { display: 'none' },
});
