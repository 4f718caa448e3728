import { createMailbox } from './mailbox';

/** The app's end of one job on an <EmbeddedPage>. */
export interface PageLink<ToPage, FromPage> {
  /** For the <EmbeddedPage>. */
  handlers: {
    onConnect(send: (message: ToPage) => void): void;
    onMessage(message: FromPage): void;
    onFailure(): void;
  };
  /** Resolves to the call that sends to the page, once that listens. */
  connected(): Promise<(message: ToPage) => void>;
  take(): Promise<FromPage>;
  /** Makes `connected` and `take` throw `reason`. */
  close(reason: Error): void;
}

/** The link closes with `failure` if the page stops. */
export function createPageLink<ToPage, FromPage>(failure: Error): PageLink<ToPage, FromPage> {
  const connections = createMailbox<(message: ToPage) => void>();
  const messages = createMailbox<FromPage>();
  const close = (reason: Error) => [connections, messages].forEach((box) => box.close(reason));
  const onFailure = () => close(failure);
  async function connected() {
    const send = await connections.take();
    // A page that connects again has been reloaded, and has lost its work.
    connections.take().then(onFailure, () => undefined);
    return send;
  }
  return {
    handlers: { onConnect: connections.put, onMessage: messages.put, onFailure },
    connected,
    take: messages.take,
    close,
  };
}
