import { excerptOf, searchWords } from './search';

test.each([
  ['calcario', 'Calcário, 50% done', ['', 'Calcário', ', 50% done']],
  ['2', 'Fenced in 2025, 12 posts, 2 gates', ['…12 posts, ', '2', ' gates']],
  ['2025', '2025', ['', '2025', '']],
  ['strasse', 'Große\n\nStraße 4', ['Große ', 'Straße', ' 4']],
  ['(a+b)', 'Mix (a+b) twice', ['Mix ', '(a+b)', ' twice']],
  ['wet', '🌱🌱 wet', ['🌱🌱 ', 'wet', '']],
  ['🌱', 'Sown 🌱 today', ['Sown ', '🌱', ' today']],
  ['maize wet', 'Too wet', ['Too ', 'wet', '']],
  ['20', 'Fenced in 2025', undefined],
])('the part of a note that holds %j', (typed, notes, excerpt) => {
  expect(excerptOf(notes, searchWords(typed))).toEqual(excerpt);
});
