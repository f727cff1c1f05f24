import { findDevelopmentSources } from './findDevelopmentSources';

test.each(['/dev/index.tsx', '/test/recordBuilders.ts'])('reports %s', (source) => {
  expect(findDevelopmentSources(['/src/App.tsx', source])).toEqual([source]);
});

test("ignores a package's own dev directory", () => {
  expect(findDevelopmentSources(['/src/App.tsx', '/node_modules/a/dev/b.js'])).toEqual([]);
});

test('throws for paths in an unexpected format', () => {
  expect(() => findDevelopmentSources(['/home/project/src/App.tsx'])).toThrow('/src/App.tsx');
});
