import { firstValueFrom } from 'rxjs';

import type { Database } from '@/database/Database';
import { observeSaveFailures, observeUndoableAction } from '@/database/queries/markQueries';
import { assignmentDetailsSchema, type Assignment } from '@/domain/entities/assignment';
import { LIMITS } from '@/domain/limits';
import { createCellAction } from '@/domain/marks/markCell';
import { openTestDatabase, reopenTestDatabase } from '@test/openTestDatabase';
import {
  buildAssignment,
  buildCategory,
  buildClass,
  buildClassRecords,
  buildMark,
  buildStudent,
} from '@test/recordBuilders';

import { copyAssignment, createAssignment, updateAssignment } from './assignmentCommands';
import { retryFailedWrites, submitMarkAction } from './markCommands';

const RESCALE = { shouldRescale: true };

function buildDetails(overrides: Partial<Assignment> = {}) {
  return assignmentDetailsSchema.parse(buildAssignment(overrides));
}

function submitScore(database: Database, score: number) {
  const cell = { assignment: buildAssignment(), student: buildStudent() };
  return submitMarkAction(database, createCellAction(cell, { type: 'setScore', score }));
}

function getUndoableAction(database: Database) {
  return firstValueFrom(observeUndoableAction(database, { assignmentId: 'assignment1' }));
}

function buildEmptyClass(classId: string, categoryNames = ['General']) {
  return buildClassRecords({
    schoolClass: buildClass({ id: classId, name: '9A Science' }),
    students: [],
    assignments: [],
    categories: categoryNames.map((name, sortIndex) =>
      buildCategory({ id: `${classId}-${name}`, classId, name, sortIndex }),
    ),
  });
}

function buildFullClass(classId: string) {
  const assignments = Array.from({ length: LIMITS.assignmentsPerClass }, (_, index) =>
    buildAssignment({ id: `${classId}-${index}`, classId, categoryId: `${classId}-General` }),
  );
  return { ...buildEmptyClass(classId), assignments };
}

describe('createAssignment', () => {
  test('names the limit when the class is full', async () => {
    const { database } = await openTestDatabase(buildFullClass('class2'));

    const creation = createAssignment(
      database,
      'class2',
      buildDetails({ categoryId: 'class2-General' }),
    );

    await expect(creation).rejects.toThrow(
      '9A Science has reached the limit of 1,000 assignments.',
    );
  });

  test('refuses a category of another class', async () => {
    const { database } = await openTestDatabase(buildClassRecords(), buildEmptyClass('class2'));

    const creation = createAssignment(
      database,
      'class2',
      buildDetails({ categoryId: 'category1' }),
    );

    await expect(creation).rejects.toThrow('That category is no longer in this class.');
  });
});

describe('updateAssignment', () => {
  const markedClass = buildClassRecords({
    marks: [buildMark({ rawScore: 15 }), buildMark({ attempt: 2, rawScore: 8 })],
  });
  const outOf10 = buildDetails({ maxPoints: 10 });

  test('refuses a maximum below a score', async () => {
    const { database, sqlDriver } = await openTestDatabase(markedClass);

    await expect(updateAssignment(database, 'assignment1', outOf10)).rejects.toThrow(
      'The maximum is lower than 1 score.',
    );

    expect(sqlDriver.readStoredRecords('assignments')).toMatchObject([{ maxPoints: 20 }]);
  });

  test('rescales every attempt', async () => {
    const { database, sqlDriver } = await openTestDatabase(markedClass);

    await updateAssignment(database, 'assignment1', outOf10, RESCALE);

    expect(sqlDriver.readStoredRecords('marks')).toMatchObject([
      { rawScore: 7.5 },
      { rawScore: 4 },
    ]);
  });

  test('completes an interrupted rescale at the next launch', async () => {
    const { database, sqlDriver } = await openTestDatabase(markedClass);
    const restoreWrites = sqlDriver.failWrites('marks');
    await updateAssignment(database, 'assignment1', outOf10, RESCALE);
    restoreWrites();

    await reopenTestDatabase();

    expect(sqlDriver.readStoredRecords('assignments')).toMatchObject([{ maxPoints: 10 }]);
    expect(sqlDriver.readStoredRecords('marks')).toMatchObject([
      { rawScore: 7.5 },
      { rawScore: 4 },
    ]);
  });

  test('leaves no Undo that could restore a score above a lowered maximum', async () => {
    const { database } = await openTestDatabase(buildClassRecords());
    await submitScore(database, 18);
    await submitScore(database, 8);

    await updateAssignment(database, 'assignment1', outOf10);

    expect(await getUndoableAction(database)).toBeNull();
  });

  test('keeps Undo when only the title changes', async () => {
    const { database } = await openTestDatabase(buildClassRecords());
    await submitScore(database, 18);

    await updateAssignment(database, 'assignment1', buildDetails({ title: 'Leaves quiz' }));

    expect(await getUndoableAction(database)).toMatchObject({ label: 'Amara Okafor' });
  });

  test('refuses a new maximum while a failed score waits for Retry', async () => {
    const { database, sqlDriver } = await openTestDatabase(buildClassRecords());
    const restoreWrites = sqlDriver.failWrites();
    await submitScore(database, 18);
    restoreWrites();

    await expect(updateAssignment(database, 'assignment1', outOf10, RESCALE)).rejects.toThrow(
      'not saved yet',
    );

    expect((await firstValueFrom(observeSaveFailures(database))).failedLabels).toEqual([
      'Amara Okafor',
    ]);
  });

  test('rescales a failed score once Retry has saved it', async () => {
    const { database, sqlDriver } = await openTestDatabase(buildClassRecords());
    const restoreWrites = sqlDriver.failWrites();
    await submitScore(database, 18);
    restoreWrites();
    await retryFailedWrites(database);

    await updateAssignment(database, 'assignment1', outOf10, RESCALE);

    expect(sqlDriver.readStoredRecords('marks')).toMatchObject([{ rawScore: 9 }]);
  });
});

describe('copyAssignment', () => {
  test.each([
    ['the category with the same name', ['Tests', 'general'], 'class2-general'],
    ['the first category when no name matches', ['Tests', 'Labs'], 'class2-Tests'],
  ])('uses %s', async (_description, categoryNames, categoryId) => {
    const { database, sqlDriver } = await openTestDatabase(
      buildClassRecords(),
      buildEmptyClass('class2', categoryNames),
    );

    await copyAssignment(database, 'assignment1', ['class2']);

    const copies = sqlDriver
      .readStoredRecords('assignments')
      .filter(({ classId }) => classId === 'class2');
    expect(copies).toMatchObject([{ title: 'Photosynthesis quiz', maxPoints: 20, categoryId }]);
  });

  test('copies to no class if one of them is full', async () => {
    const { database, sqlDriver } = await openTestDatabase(
      buildClassRecords(),
      buildEmptyClass('class2'),
      buildFullClass('class3'),
    );

    await expect(copyAssignment(database, 'assignment1', ['class2', 'class3'])).rejects.toThrow(
      'limit',
    );

    expect(sqlDriver.readStoredRecords('assignments').map(({ classId }) => classId)).not.toContain(
      'class2',
    );
  });
});
