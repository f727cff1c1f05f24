import { firstValueFrom } from 'rxjs';

import { DEFAULT_SETTINGS } from '@/domain/entities/settings';
import { openTestDatabase } from '@test/openTestDatabase';
import { buildClass } from '@test/recordBuilders';

import { observeReplaceableData } from './backupQueries';

const criteria = [{ id: 'c1', name: 'Analysis', levels: [{ label: 'Secure', points: 4 }] }];

test.each([
  [
    'only a preference',
    { settings: { upserts: [{ ...DEFAULT_SETTINGS, isAiEnabled: false }] } },
    false,
  ],
  ['a class', { classes: { upserts: [buildClass()] } }, true],
  ['a rubric', { rubrics: { upserts: [{ id: 'rubric1', title: 'Lab', criteria }] } }, true],
  [
    'a tone sample',
    { settings: { upserts: [{ ...DEFAULT_SETTINGS, toneSample: 'Well done.' }] } },
    true,
  ],
])('hasUserContent with %s', async (_description, changes, expected) => {
  const { database } = await openTestDatabase();
  await database.commands.run((commitChanges) => commitChanges(changes));

  const { hasUserContent } = await firstValueFrom(observeReplaceableData(database));

  expect(hasUserContent).toBe(expected);
});
