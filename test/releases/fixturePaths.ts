import path from 'node:path';

export const FIXTURE_PASSPHRASE = 'fixture passphrase';

export function getFixturePaths(formatVersion: number) {
  const directory = path.join(__dirname, `../fixtures/format-${formatVersion}`);
  return {
    directory,
    database: path.join(directory, 'gradebook.db'),
    backup: path.join(directory, 'backup.gradebook'),
    records: path.join(directory, 'records.json'),
  };
}
