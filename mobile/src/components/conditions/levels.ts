import { colors } from '@/theme';

/** Each level has its own shape and word as well as its colour. */
const FINE = { icon: 'check-circle', fill: colors.good, ink: 'ink' } as const;
const DOUBTFUL = { icon: 'warning', fill: colors.warning, ink: 'ink' } as const;
const BAD = { icon: 'dangerous', fill: colors.danger, ink: 'onDark' } as const;

export const FLIGHTS = {
  go: { ...FINE, word: 'Go' },
  caution: { ...DOUBTFUL, word: 'Caution' },
  nogo: { ...BAD, word: 'No-go' },
} as const;

export const RISKS = {
  low: { ...FINE, word: 'Low' },
  moderate: { ...DOUBTFUL, word: 'Moderate' },
  high: { ...BAD, word: 'High' },
  unknown: { icon: 'help', fill: colors.rule, ink: 'ink', word: 'Unknown' },
} as const;
