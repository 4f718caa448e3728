import { createSignal } from '@/utils/signal';

/** Tells the user what an action did beyond, or instead of, what was asked. It shows over any screen until read. */
export const remarked = createSignal<string>();
