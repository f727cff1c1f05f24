import { getClassRecords } from '@/database/queries/classQueries';
import { openTestDatabase } from '@test/openTestDatabase';
import { buildCategory, buildClass, buildClassRecords } from '@test/recordBuilders';

import { createClass } from './classCommands';
import { updateSettings } from './settingsCommands';

const DETAILS = { name: '9A Science', term: '', section: '', colorIndex: 1 };

test('a new class has one category at 100%', async () => {
  const { database } = await openTestDatabase();

  const { categories } = await getClassRecords(database, await createClass(database, DETAILS));

  expect(categories).toMatchObject([{ name: 'General', weightPct: 100 }]);
});

test('a new class takes the default grading system and threshold', async () => {
  const { database } = await openTestDatabase();
  await updateSettings(database, { defaultGradingSystem: 'ib', defaultThresholdPct: 45 });

  const { schoolClass } = await getClassRecords(database, await createClass(database, DETAILS));

  expect(schoolClass).toMatchObject({ gradingSystem: 'ib', thresholdPct: 45 });
});

test("a new class can copy another's rules and categories", async () => {
  const { database } = await openTestDatabase(
    buildClassRecords({
      schoolClass: buildClass({ latePenaltyPctPerDay: 10 }),
      categories: [buildCategory({ name: 'Tests', dropLowest: 1 })],
    }),
  );

  const classId = await createClass(database, DETAILS, 'class1');

  expect(await getClassRecords(database, classId)).toMatchObject({
    schoolClass: { name: '9A Science', latePenaltyPctPerDay: 10 },
    categories: [{ name: 'Tests', dropLowest: 1 }],
    students: [],
  });
});
