import type { Fix } from '@/types/measurement';
import { watchFixes } from './watch';

let handle: (fixes: Fix[]) => Promise<void>;
let stop: (() => void) | undefined;

export function defineFixTask(handler: typeof handle): void {
  handle = handler;
}

export async function startFixTask(): Promise<void> {
  // A browser reports a position only when it changes, so the latest one is where the user stands now, and so is one
  // that was on its way. Each gets a time of its own, or the second would pass for a repeat.
  let earliestMs = Date.now();
  stop ??= watchFixes((fix) => void handle([{ ...fix, t: Math.max(fix.t, earliestMs++) }]), { heights: true });
}

export const isFixTaskRunning = async (): Promise<boolean> => stop !== undefined;

/** A browser queues nothing: each position is handed on as it comes. */
export const flushFixes = (): Promise<void> => Promise.resolve();

export async function stopFixTask(): Promise<void> {
  stop?.();
  stop = undefined;
}
