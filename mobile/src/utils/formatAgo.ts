import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** "12 minutes ago". */
export const formatAgo = (timeMs: number, nowMs: number): string =>
  nowMs - timeMs < 60_000 ? 'less than a minute ago' : `${formatDistanceStrict(timeMs, nowMs)} ago`;
