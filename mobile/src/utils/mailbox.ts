/** Turns messages that arrive by callback into ones that a single reader awaits in order. */
interface Mailbox<T> {
  put(message: T): void;
  take(): Promise<T>;
  /** Makes this and every later `take` throw `reason`, whatever is still waiting. */
  close(reason: Error): void;
}

export function createMailbox<T>(): Mailbox<T> {
  const waiting: T[] = [];
  let closedBy: Error | undefined;
  let wake: (() => void) | undefined;
  return {
    put(message) {
      waiting.push(message);
      wake?.();
    },
    async take() {
      if (!closedBy && waiting.length === 0) await new Promise<void>((resolve) => (wake = resolve));
      if (closedBy) throw closedBy;
      return waiting.shift()!;
    },
    close(reason) {
      closedBy ??= reason;
      wake?.();
    },
  };
}
