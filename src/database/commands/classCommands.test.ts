import { getClassRecords } from '@/database/queries/classQueries';
import { openTestDatabase, reopenTestDatabase } from '@test/openTestDatabase';
import {
  buildCategory,
  buildClass,
  buildClassRecords,
  buildMark,
  buildStudent,
} from '@test/recordBuilders';

import { copyClassToTerm, createClass } from './classCommands';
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

describe('copyClassToTerm', () => {
  const NEXT_TERM = { name: '10B Biology', term: 'Summer' };
  const sourceClass = buildClassRecords({
    schoolClass: buildClass({ gradingSystem: 'ib', retakeRule: 'latest' }),
    students: [
      buildStudent({ externalId: '1042', externalIdType: 'studentNumber' }),
      buildStudent({ id: 'student2', displayName: 'Ben Carter', rosterIndex: 1, archived: true }),
    ],
    categories: [buildCategory({ name: 'Tests', dropLowest: 1 })],
    marks: [buildMark({ rawScore: 15 })],
  });

  test('copies the active students with their links', async () => {
    const { database } = await openTestDatabase(sourceClass);

    const classId = await copyClassToTerm(database, 'class1', NEXT_TERM);

    const { students } = await getClassRecords(database, classId);
    expect(students).toMatchObject([{ personId: 'person-student1', externalId: '1042' }]);
  });

  test('copies the rules and categories, but no assignments or marks', async () => {
    const { database } = await openTestDatabase(sourceClass);

    const classId = await copyClassToTerm(database, 'class1', NEXT_TERM);

    expect(await getClassRecords(database, classId)).toMatchObject({
      schoolClass: { term: 'Summer', gradingSystem: 'ib', retakeRule: 'latest', archived: false },
      categories: [{ name: 'Tests', dropLowest: 1 }],
      assignments: [],
      marks: [],
    });
  });

  test('archives the source class and changes nothing else in it', async () => {
    const { database } = await openTestDatabase(sourceClass);

    await copyClassToTerm(database, 'class1', NEXT_TERM);

    expect(await getClassRecords(database, 'class1')).toEqual({
      ...sourceClass,
      schoolClass: { ...sourceClass.schoolClass, archived: true },
    });
  });

  test('completes at the next launch after an interruption', async () => {
    const { database, sqlDriver } = await openTestDatabase(sourceClass);
    const restoreWrites = sqlDriver.failWrites('students');
    const classId = await copyClassToTerm(database, 'class1', NEXT_TERM);
    restoreWrites();

    const reopenedDatabase = await reopenTestDatabase();

    expect((await getClassRecords(reopenedDatabase, classId)).students).toHaveLength(1);
  });
});
