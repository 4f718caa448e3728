import fc from 'fast-check';
import { fileNameOf } from './fileName';

test.each([
  ['A & B <norte> "São João"', 'A-B-norte-Sao-Joao.kml'],
  ['São João'.normalize('NFD'), 'Sao-Joao.kml'],
  ['../../etc/passwd', 'etc-passwd.kml'],
  ['Große Wiese, Łąka', 'Grosse-Wiese-Laka.kml'],
  ['Поле 1', 'Pole-1.kml'],
  ['Дальнее', 'Dalnee.kml'],
  ['Χωράφι 3', 'Chorafi-3.kml'],
  ['北田', 'BeiTian.kml'],
  ['?!', 'field-mapping.kml'],
])('the file of %s is called %s', (name, file) => expect(fileNameOf(name, 'kml')).toBe(file));

test('any name gives a short ASCII file name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 80, size: 'max' }), (name) => {
      expect(fileNameOf(name, 'csv')).toMatch(/^[A-Za-z0-9][A-Za-z0-9-]{0,79}\.csv$/);
    }),
    { seed: 1 },
  );
});
