import { createExportFileName } from './createExportFileName';

test.each([
  [['10B Biology', 'Unit 1.2 test'], '10B Biology - Unit 1.2 test.csv'],
  [['Français', '', '生物'], 'Français - 生物.csv'],
  [['../../10/B', 'a\\b:c'], '10 B - a b c.csv'],
  [['=<script>', '50% #1?\n"x"'], 'script - 50 1 x.csv'],
  [['quiz\u202Eexe\u0000'], 'quiz exe.csv'],
  [['///', '..'], 'Gradebook.csv'],
])('converts %j to %p', (nameParts, expected) => {
  expect(createExportFileName(nameParts, 'csv')).toBe(expected);
});

test('truncates a long name between code points', () => {
  expect(createExportFileName(['𠮷'.repeat(200)], 'pdf')).toBe(`${'𠮷'.repeat(60)}.pdf`);
});
