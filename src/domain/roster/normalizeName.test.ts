import { normalizeName } from './normalizeName';

test.each([
  ['case', 'AMARA Okafor', 'amara okafor'],
  ['accents', 'José Nguyễn', 'jose nguyen'],
  ['letters without a decomposition', 'Łukasz Søren Weiß', 'lukasz soren weiss'],
  ['spacing', ' Mei \u00a0\tLin ', 'mei lin'],
  ['apostrophes', 'O’Brien', "o'brien"],
])('normalizes %s', (_, text, expected) => {
  expect(normalizeName(text)).toBe(expected);
});

test.each(['किरण', '김민준', '王芳'])('leaves %s unchanged', (text) => {
  expect(normalizeName(text)).toBe(text);
});
