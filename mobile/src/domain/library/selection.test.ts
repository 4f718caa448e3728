import { rangeOf } from './selection';

const row = (id, ...above) => ({ id, path: above.map((folder) => ({ id: folder })) });
const rows = [row('a'), row('F'), row('b', 'F'), row('c', 'F'), row('d'), row('e')];
const [a, folder, b, , d, e] = rows;

test('a range passes over what was unticked, with the folders around it and the rows inside it', () => {
  expect(rangeOf(rows, 'a', e, [])).toEqual(['a', 'F', 'b', 'c', 'd', 'e']);
  expect(rangeOf(rows, 'd', e, [d])).toEqual(['e']);
  expect(rangeOf(rows, 'e', a, [b])).toEqual(['a', 'c', 'd', 'e']);
  expect(rangeOf(rows, 'a', e, [folder])).toEqual(['a', 'd', 'e']);
});

test('the row that is held is ticked, even if it was unticked before', () => {
  expect(rangeOf(rows, 'e', d, [d])).toEqual(['d', 'e']);
});
