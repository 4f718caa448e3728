/** What a page sends once it listens, and what it sends if it cannot start. Every other message is JSON. */
export const PAGE_READY = 'ready';
export const PAGE_BROKEN = 'broken';

export interface PageFrameProps {
  /** `import page from '…/generated/NAME.html'`. It is an asset, read only when the frame mounts. */
  page: number;
  /** The frame's accessible name. */
  title: string;
  /** `reply` sends to the page. */
  onText(text: string, reply: (text: string) => void): void;
  /** The page could not be loaded, or the system killed its process. Mount it again, under a new key, to retry. */
  onFailure(): void;
}
