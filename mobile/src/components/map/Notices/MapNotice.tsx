import { createContext, useLayoutEffect, useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/shared/Notice';
import { useProvided } from '@/contexts/useProvided';

/** What a notice on the map can be about, most pressing first. */
const TOPICS = [
  'message',
  'storage',
  'access',
  'closure',
  'paused',
  'weakGps',
  'locating',
  'background',
  'shape',
  'savedShapes',
  'terrain',
  'imagery',
] as const;

type Topic = (typeof TOPICS)[number];

function useSlot() {
  const [waiting, setWaiting] = useState<Topic[]>([]);
  const [dismissed, setDismissed] = useState<string[]>([]);
  const shown = TOPICS.find((topic) => waiting.includes(topic));
  return useMemo(() => ({ shown, dismissed, setWaiting, setDismissed }), [shown, dismissed]);
}

const SlotContext = createContext<ReturnType<typeof useSlot> | null>(null);

/** The map's top left corner. Of the `MapNotice`s within it, only the most pressing shows. */
export function NoticeSlot({ children }: { children: ReactNode }) {
  return (
    <SlotContext value={useSlot()}>
      <View style={styles.slot}>{children}</View>
    </SlotContext>
  );
}

interface Props extends ComponentProps<typeof Notice> {
  /** No two notices that can be mounted together share one. */
  topic: Topic;
  /** Lets the user dismiss the notice. No notice of this name then shows again while the app runs. */
  dismissAs?: string;
}

export function MapNotice({ topic, dismissAs, ...notice }: Props) {
  const { shown, dismissed, setWaiting, setDismissed } = useProvided(SlotContext);
  const wanted = !dismissAs || !dismissed.includes(dismissAs);
  useLayoutEffect(() => {
    if (!wanted) return;
    setWaiting((topics) => [...topics, topic]);
    return () => setWaiting((topics) => topics.filter((other) => other !== topic));
  }, [wanted, topic, setWaiting]);

  const dismiss = dismissAs ? () => setDismissed((names) => [...names, dismissAs]) : undefined;
  return wanted && shown === topic && <Notice onDismiss={dismiss} {...notice} />;
}

const styles = StyleSheet.create({ slot: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' } });
