import { serializeCsv } from './serializeCsv';

test('writes a byte order mark, CRLF and empty cells', () => {
  expect(
    serializeCsv(
      [
        ['a', 'b'],
        [null, 7.5],
      ],
      '.',
    ),
  ).toBe('\uFEFFa,b\r\n,7.5');
});

test('uses semicolons when the decimal separator is a comma', () => {
  expect(serializeCsv([['Chloé', 7.5, 0]], ',')).toBe('\uFEFFChloé;7,5;0');
});

test('quotes delimiters, quotes and line breaks', () => {
  const row = ['Kim, Dan', 'Ben "BC"', 'one\ntwo'];

  expect(serializeCsv([row], '.')).toBe('\uFEFF"Kim, Dan","Ben ""BC""","one\ntwo"');
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t1', ' =1', '＝1', '=1+1\nsecond line', '-1\n+1'])(
  'escapes the formula %j',
  (text) => {
    expect(serializeCsv([[text]], '.')).toBe(`\uFEFF"'${text}"`);
  },
);

test('leaves a negative number, a lone hyphen and an inner sign unchanged', () => {
  expect(serializeCsv([[-2.5, '-', 'Anne-Marie']], ',')).toBe('\uFEFF-2,5;-;Anne-Marie');
});
