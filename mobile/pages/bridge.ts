import { PAGE_READY } from '@/types/embeddedPage';
import { createMailbox } from '@/utils/mailbox';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

function post(text: string): void {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, window.location.origin);
}

/** The page's end of <EmbeddedPage>: starts listening, tells the app so, and returns the call that sends to it. */
export function connectToApp<ToPage, FromPage>(onMessage: (message: ToPage) => void): (message: FromPage) => void {
  // Android dispatches on the document without bubbling, iOS and browsers on the window: capturing hears both.
  window.addEventListener(
    'message',
    ({ data, origin }) => {
      if (window.ReactNativeWebView || origin === window.location.origin) onMessage(JSON.parse(data));
    },
    { capture: true },
  );
  // Until now an error meant that the page could not start: see scripts/buildPages.ts.
  window.onerror = null;
  post(PAGE_READY);
  return (message) => post(JSON.stringify(message));
}

/** For a page that awaits the app's messages in order. The names given to `receive` only say which types can come next. */
export function converseWithApp<ToPage extends { type: string }, FromPage>() {
  const mailbox = createMailbox<ToPage>();
  return {
    send: connectToApp<ToPage, FromPage>(mailbox.put),
    receive: <Type extends ToPage['type']>(..._: Type[]) => mailbox.take() as Promise<Extract<ToPage, { type: Type }>>,
  };
}
