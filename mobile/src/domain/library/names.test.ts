import fc from 'fast-check';
import { identityKey, searchKey, sortKey } from './keys';
import { cleanName, fitName, freeName, nameProblem, nextName, notesProblem, validName, validNotes } from './names';

const anyText = fc.string({ unit: 'grapheme', maxLength: 30 });

test.each([
  ['  Plot A\u00a0', 'Plot A'],
  ['Plot\r\nA\0', 'Plot A'],
  ['Sa\u0303o', 'São'],
  ['田'.repeat(80), '田'.repeat(80)],
  ['🌽'.repeat(80), '🌽'.repeat(80)],
  ['e\u0301'.repeat(80), 'é'.repeat(80)],
  ['می\u200cخواهم', 'می\u200cخواهم'],
])('the name %j is stored as %j', (typed, stored) => expect(validName(typed)).toBe(stored));

test.each(['', '   ', '\u200b\ufeff', '\n\t'])('%j is no name', (typed) =>
  expect(() => validName(typed)).toThrow('Enter a name'),
);

test('a text past its limit is refused with its length', () => {
  expect(nameProblem('a'.repeat(81))).toBe('Use at most 80 characters (this has 81)');
  expect(notesProblem('🌽'.repeat(500))).toBeNull();
  expect(() => validNotes('a'.repeat(501))).toThrow('Use at most 500 characters (this has 501)');
});

test('notes keep their lines', () => expect(validNotes(' a\r\nb\0\tc ')).toBe('a\nb\tc'));

test.each([
  ['São João', 'SA\u0303O JOA\u0303O'],
  ['Straße', 'STRASSE'],
  ['STRAẞE', 'strasse'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['Поле', 'пОЛЕ'],
  ['Ｐｌｏｔ　１', 'plot 1'],
  ['North  field', 'North\u00a0fi\u00adeld'],
])('%j and %j are one name', (a, b) => expect(identityKey(a)).toBe(identityKey(b)));

test('accents tell names apart, but not searches', () => {
  expect(identityKey('Avó')).not.toBe(identityKey('Avô'));
  expect(['São João', 'Łąka', 'Østre', 'Đồng', 'İzmir', 'D’Água'].map(searchKey)).toEqual([
    'sao joao',
    'laka',
    'ostre',
    'dong',
    'izmir',
    "d'agua",
  ]);
});

test('no letter case or Unicode form changes a key', () =>
  fc.assert(
    fc.property(anyText, fc.constantFrom('NFC', 'NFD'), (text, form) => {
      expect(identityKey(text.normalize(form))).toBe(identityKey(text));
      expect(searchKey(text.toUpperCase())).toBe(searchKey(text.toLowerCase()));
    }),
    { seed: 1 },
  ));

test('names sort as people read them', () => {
  const sorted = ['2', '10', 'Água', 'alto', 'Plot', 'Plot 0', 'plot 2', 'Plot 2b', 'Plot 007', 'Plot 10', 'Zona'];
  expect(sorted.toReversed().sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1))).toEqual(sorted);
});

test('numbers of any length sort by value', () =>
  fc.assert(
    fc.property(fc.bigInt(0n, 10n ** 60n), fc.bigInt(0n, 10n ** 60n), (a, b) => {
      expect(sortKey(`Plot ${a} x`) < sortKey(`Plot ${b} x`)).toBe(a < b);
    }),
    { seed: 1 },
  ));

test.each([
  ['Plot 2', 'Plot 3'],
  ['Plot 9', 'Plot 10'],
  ['T-009 north', 'T-010 north'],
  ['Lot 4.2', 'Lot 4.3'],
  ['Plot 7 2027', 'Plot 8 2027'],
  ['Plot 7 06/01/2027', 'Plot 8 06/01/2027'],
  ['Harvest 2027', ''],
  ['North field', ''],
  [`${'x'.repeat(79)}9`, ''],
])('after %j comes %j', (name, next) => expect(nextName(name)).toBe(next));

test('a numbered or shortened name is still a valid name', () =>
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' }), fc.nat(12), (typed, takenCount) => {
      const name = fitName(`x${typed}`);
      let asked = 0;
      const free = freeName(name, () => asked++ < takenCount);
      expect([nameProblem(free), cleanName(free)]).toEqual([null, free]);
      expect(free.endsWith(takenCount ? ` (${takenCount + 1})` : name)).toBe(true);
    }),
    { seed: 1 },
  ));
