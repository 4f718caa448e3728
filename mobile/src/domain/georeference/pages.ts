import { fitName } from '@/domain/library/names';
import type { DrawnPages } from '@/types/geoPdf';

export const pageName = (title: string, pageNumber: number): string => fitName(title, `, page ${pageNumber}`);

/** How many lines a row gives a name. The pages of a map book differ only in their ending, so they are never cut off. */
export const nameLines = (name: string): number | undefined => (/, page \d+( \(\d+\))*$/.test(name) ? undefined : 2);

/** Names every page that was left out, in a line for each reason. */
export function leftOutLines(leftOut: DrawnPages['leftOut']): string[] {
  return [...new Set(leftOut.map(({ why }) => why))].map((reason) => {
    const pages = leftOut.filter(({ why }) => why === reason).map(({ pageNumber }) => pageNumber);
    return `${pages.length > 1 ? 'Pages' : 'Page'} ${pages.join(', ')} left out. ${reason}`;
  });
}
