import { firstValueFrom } from 'rxjs';

import { getClassRecords } from '@/database/queries/classQueries';
import { observeUndoableAction } from '@/database/queries/markQueries';
import { observeRubrics } from '@/database/queries/rubricQueries';
import { openTestDatabase, reopenTestDatabase } from '@test/openTestDatabase';
import { buildAssignment, buildClassRecords, buildMark } from '@test/recordBuilders';
import { buildRevisedCriterion, buildRubric } from '@test/rubricBuilders';

import { submitMarkAction } from './markCommands';
import { duplicateRubric, reviseAssignmentRubric, saveRubric } from './rubricCommands';

const rubric = buildRubric();
const markedClass = buildClassRecords({
  assignments: [buildAssignment({ rubric })],
  marks: [buildMark({ rawScore: 16, criterionScores: { Method: 5, Results: 3 } })],
});
const results = buildRevisedCriterion('Results');
const withoutMethod = { ...rubric, criteria: [results] };

async function scoreSecondStudent(database) {
  const change = {
    type: 'setScore' as const,
    score: 0,
    criterionScores: { Method: 0, Results: 0 },
  };
  const edits = [{ assignmentId: 'assignment1', studentId: 'student2', change }];
  await submitMarkAction(database, { classId: 'class1', label: 'Ben Carter', edits });
}

function getUndoableAction(database) {
  return firstValueFrom(observeUndoableAction(database, { assignmentId: 'assignment1' }));
}

test('editing a reusable rubric changes no assignment', async () => {
  const { database } = await openTestDatabase(markedClass);
  await saveRubric(database, rubric);

  await saveRubric(database, withoutMethod);

  expect(await getClassRecords(database, 'class1')).toEqual(markedClass);
});

test('the title of a duplicate stays within the length limit', async () => {
  const { database } = await openTestDatabase();

  await duplicateRubric(database, buildRubric({ title: 'x'.repeat(200) }));

  const [duplicate] = await firstValueFrom(observeRubrics(database));
  expect(duplicate.title).toMatch(/^x{193} \(copy\)$/);
});

describe('reviseAssignmentRubric', () => {
  test('stores the rubric without previousPoints', async () => {
    const { database } = await openTestDatabase(markedClass);

    await reviseAssignmentRubric(database, 'assignment1', withoutMethod);

    const { assignments } = await getClassRecords(database, 'class1');
    expect(assignments[0].rubric).toEqual({ ...rubric, criteria: [rubric.criteria[1]] });
  });

  test('rewrites the marks at the next launch after an interruption', async () => {
    const { database, sqlDriver } = await openTestDatabase(markedClass);
    const restoreWrites = sqlDriver.failWrites('marks');
    await reviseAssignmentRubric(database, 'assignment1', withoutMethod);
    restoreWrites();

    const reopenedDatabase = await reopenTestDatabase();

    const { marks } = await getClassRecords(reopenedDatabase, 'class1');
    expect(marks).toMatchObject([{ rawScore: 12 }]);
  });

  test('removes undo entries when the scoring changes', async () => {
    const { database } = await openTestDatabase(markedClass);
    await scoreSecondStudent(database);

    await reviseAssignmentRubric(database, 'assignment1', withoutMethod);

    expect(await getUndoableAction(database)).toBeNull();
  });

  test('refuses a change of scoring while a mark is unsaved', async () => {
    const { database, sqlDriver } = await openTestDatabase(markedClass);
    const restoreWrites = sqlDriver.failWrites();
    await scoreSecondStudent(database);
    restoreWrites();

    const revision = reviseAssignmentRubric(database, 'assignment1', withoutMethod);

    await expect(revision).rejects.toThrow('not saved yet');
  });

  test('keeps undo entries when only text changes', async () => {
    const { database } = await openTestDatabase(markedClass);
    await scoreSecondStudent(database);
    const criteria = [buildRevisedCriterion('Method'), results];

    await reviseAssignmentRubric(database, 'assignment1', { ...rubric, title: 'Lab', criteria });

    expect(await getUndoableAction(database)).toMatchObject({ label: 'Ben Carter' });
  });
});
