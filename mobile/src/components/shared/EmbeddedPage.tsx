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
