import { format } from 'date-fns/format';

/** "6 Jan 2027", in the phone's time zone. */
export const formatDate = (iso: string): string => format(iso, 'd MMM yyyy');
