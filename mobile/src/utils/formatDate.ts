// Every date and time that the app shows, in the phone's time zone.
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatISO } from 'date-fns/formatISO';

/** An ISO string, or milliseconds since 1970. */
type Time = string | number;

/** "6 Jan 2027". */
export const formatDate = (time: Time): string => format(time, 'd MMM yyyy');

/** "2027-01-06", which a spreadsheet of any locale reads as a date. */
export const formatIsoDate = (time: Time): string => formatISO(time, { representation: 'date' });

/** "Wed 6 Jan". */
export const formatDay = (time: Time): string => format(time, 'EEE d MMM');

/** "14:05". */
export const formatClock = (time: Time): string => format(time, 'HH:mm');

/** "Wed 6 Jan, 14:05". */
export const formatDayAndClock = (time: Time): string => `${formatDay(time)}, ${formatClock(time)}`;

/** "12 minutes ago". */
export const formatAgo = (time: Time, nowMs: number): string =>
  nowMs - +new Date(time) < 60_000 ? 'less than a minute ago' : `${formatDistanceStrict(time, nowMs)} ago`;
