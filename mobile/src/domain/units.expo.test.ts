afterEach(() => jest.restoreAllMocks());

test.each([
  ['ar-EG', '1,020.26 ha', '.'],
  ['bn-BD', '1,020.26 ha', '.'],
  ['fa-IR', '1,020.26 ha', '.'],
  ['pt-BR', '1.020,26 ha', ','],
])('where Intl ignores the numbering system, as on iOS, %s reads %s', (device, ...expected) => {
  const { NumberFormat } = Intl;
  jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation(
      (locale = device, options) => new NumberFormat(locale, { ...options, numberingSystem: undefined }),
    );
  jest.isolateModules(() => {
    const { formatArea, decimalMark } = require('./units');
    expect([formatArea(10_202_600, 'metric'), decimalMark()]).toEqual(expected);
  });
});
