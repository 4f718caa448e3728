import { createSerial } from '@/utils/serial';

/** Changes to the draft run one at a time, each with what follows its commit, whether a screen or the task made them. */
export const inTurn = createSerial();
