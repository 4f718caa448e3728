import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PageFrameProps } from '@/types/embeddedPage';

export function PageFrame({ page, title, onText, onFailure }: PageFrameProps) {
  const webView = useRef<WebView>(null);
  const [uri, setUri] = useState<string | null>(null);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    // In a release build this uses no network: it finds the file in the app, and on Android copies it to the cache.
    Asset.fromModule(page)
      .downloadAsync()
      .then(
        (asset) => setUri(asset.localUri),
        () => fail(),
      );
  }, [page]);

  return (
    <View style={styles.frame}>
      {uri && (
        <WebView
          ref={webView}
          accessibilityLabel={title}
          source={{ uri }}
          allowFileAccess
          // The library hands any address outside this list to the system's browser; ours are refused instead.
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:')}
          scrollEnabled={false}
          bounces={false}
          overScrollMode="never"
          setBuiltInZoomControls={false}
          onMessage={({ nativeEvent }) => onText(nativeEvent.data, (text) => webView.current?.postMessage(text))}
          onError={() => onFailure()}
          onContentProcessDidTerminate={() => onFailure()}
          onRenderProcessGone={() => onFailure()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
