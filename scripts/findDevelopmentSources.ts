/** Returns the entries of a source map's `sources` that are development or test code. */
export function findDevelopmentSources(sources: string[]): string[] {
  // Without this check, a change to Metro's path format would make every bundle pass.
  if (!sources.includes('/src/App.tsx')) {
    throw new Error('sources lacks /src/App.tsx, so its paths are not relative to the project.');
  }
  return sources.filter((source) => /^\/(dev|test|e2e|benchmarks)\/|\.test\.tsx?$/.test(source));
}
