import { DEFAULT_SETTINGS } from '@/domain/entities/settings';
import { openTestDatabase } from '@test/openTestDatabase';
import { buildClass } from '@test/recordBuilders';

import { getReplaceableData } from './backupQueries';

const criteria = [{ id: 'c1', name: 'Analysis', levels: [{ label: 'Secure', points: 4 }] }];

function buildSettingsChanges(fields) {
  return { settings: { upserts: [{ ...DEFAULT_SETTINGS, ...fields }] } };
}

test.each([
  ['no record', {}, false],
  ['only a backup date', buildSettingsChanges({ lastBackupAt: '2027-03-01T09:00:00.000Z' }), false],
  ['a class', { classes: { upserts: [buildClass()] } }, true],
  ['an archived class', { classes: { upserts: [buildClass({ archived: true })] } }, true],
  ['a rubric', { rubrics: { upserts: [{ id: 'rubric1', title: 'Lab', criteria }] } }, true],
  ['a tone sample', buildSettingsChanges({ toneSample: 'Well done.' }), true],
  ['App lock on', buildSettingsChanges({ isAppLockEnabled: true }), true],
  ['AI off', buildSettingsChanges({ isAiEnabled: false }), true],
])('hasUserData with %s', async (_description, changes, expected) => {
  const { database } = await openTestDatabase();
  await database.commands.run((commitChanges) => commitChanges(changes));

  const { hasUserData } = await getReplaceableData(database);

  expect(hasUserData).toBe(expected);
});
