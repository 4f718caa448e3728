import { StyleSheet, View } from 'react-native';
import { PAGE_BROKEN, PAGE_READY, type PageFrameProps } from '@/types/embeddedPage';
import { PageFrame } from './PageFrame';

interface Props<ToPage, FromPage> extends Omit<PageFrameProps, 'onText'> {
  /** The page now listens; `send` reaches it. Called again if the page reloads. */
  onConnect(send: (message: ToPage) => void): void;
  onMessage?(message: FromPage): void;
}

/** One of the prebuilt pages of mobile/pages, which trades JSON messages with the app. It fills its parent. */
export function EmbeddedPage<ToPage, FromPage>({ onConnect, onMessage, ...frame }: Props<ToPage, FromPage>) {
  return (
    <PageFrame
      {...frame}
      onText={(text, reply) => {
        if (text === PAGE_READY) onConnect((message) => reply(JSON.stringify(message)));
        else if (text === PAGE_BROKEN) frame.onFailure();
        else onMessage?.(JSON.parse(text));
      }}
    />
  );
}

/** A page that only does work. It is still laid out, since phones suspend a WebView that is not on the screen. */
export const UnseenPage = <ToPage, FromPage>(props: Props<ToPage, FromPage>) => (
  <View aria-hidden style={styles.unseen}>
    <EmbeddedPage {...props} />
  </View>
);

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0.01, overflow: 'hidden' },
});
