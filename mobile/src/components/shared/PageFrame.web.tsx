import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PageFrameProps } from '@/types/embeddedPage';

export function PageFrame({ page, title, onText, onFailure }: PageFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  const hear = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    if (!source || source !== frame.current?.contentWindow) return;
    onText(data, (text) => frame.current?.contentWindow?.postMessage(text, window.location.origin));
  });

  useEffect(() => {
    const listener = (event: MessageEvent<string>) => hear(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <View style={styles.frame}>
      <iframe
        ref={frame}
        title={title}
        src={Asset.fromModule(page).uri}
        // A frame has no error event: what failed to load is an error page, which holds no script that we can see.
        onLoad={({ currentTarget }) => currentTarget.contentDocument?.scripts.length || onFailure()}
        style={{ width: '100%', height: '100%', border: 0 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
