import fc from 'fast-check';
import { breakLines, runsOf } from './runs';

test.each([
  ['Поле 1', ['Поле', ' ', '1']],
  ['उत्तरी खेत', ['उत्तरी', ' ', 'खेत']],
  ['حقل القمح 12', ['12', ' ', 'القمح', ' ', 'حقل']],
  ['Plot حقل القمح', ['Plot', ' ', 'القمح', ' ', 'حقل']],
  ['حقل12', ['12', 'حقل']],
  ['🌽 שדה (א)', [')', 'א', '(', ' ', 'שדה', ' ', '🌽']],
])('%s runs from left to right as %j', (line, expected) =>
  expect(runsOf(line).map(({ text }) => text)).toEqual(expected),
);

const within = (most) => (line) => line.length <= most;

test('lines break at spaces, then between words without spaces, then between letters', () => {
  expect(breakLines('Low wet corner\n\nby the road', within(8))).toEqual(['Low wet', 'corner', '', 'by the', 'road']);
  expect(breakLines('นาข้าวที่หนึ่ง', within(7))).toEqual(['นาข้าว', 'ที่', 'หนึ่ง']);
  expect(breakLines('Abcdefgh', within(5))).toEqual(['Abcde', 'fgh']);
});

test('no text is lost, whatever the script and the width', () => {
  const bare = (text) => text.replace(/\s/g, '');
  const sorted = (text) => [...text].sort().join('');
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.integer({ min: 1, max: 20 }), (text, most) => {
      expect(bare(breakLines(text, within(most)).join(''))).toBe(bare(text));
      expect(
        sorted(
          runsOf(text)
            .map((run) => run.text)
            .join(''),
        ),
      ).toBe(sorted(text));
    }),
    { seed: 1 },
  );
});
