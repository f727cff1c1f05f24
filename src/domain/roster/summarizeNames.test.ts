import { summarizeNames } from './summarizeNames';

test('lists three names and counts the rest', () => {
  expect(summarizeNames(['Amara', 'Ben', 'Dev', 'Eve', 'Finn'])).toBe('Amara, Ben, Dev and 2 more');
});

test('lists a wrongly decoded name first', () => {
  expect(summarizeNames(['Amara', 'Ben', 'JÃ¶rg'])).toBe('JÃ¶rg, Amara, Ben');
});
