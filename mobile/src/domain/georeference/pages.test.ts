import { freeName } from '@/domain/library/names';
import { nameLines, pageName } from './pages';

test("a long file's pages keep their number, and a row does not cut it off", () => {
  const title = 'Soil survey of the northern holdings, '.repeat(3);
  const name = pageName(title, 12);
  expect(name).toMatch(/, page 12$/);
  const twin = freeName(pageName('Atlas', 12), (taken) => taken === 'Atlas, page 12');
  expect([name, twin, title].map(nameLines)).toEqual([undefined, undefined, 2]);
});
