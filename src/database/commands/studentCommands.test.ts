import { firstValueFrom } from 'rxjs';

import { observeStudents } from '@/database/queries/classQueries';
import { getRecord, getRecords } from '@/database/readRecords';
import { buildTermRecords } from '@test/buildTermRecords';
import { openTestDatabase } from '@test/openTestDatabase';
import { buildClassRecords, buildOtherClassRecords, buildStudents } from '@test/recordBuilders';

import {
  addStudents,
  linkStudent,
  mergePersons,
  setRosterOrder,
  unlinkStudents,
  updateStudent,
} from './studentCommands';

const OTHER_PERSON_ID = 'person-otherStudent';

function buildNewStudent(overrides = {}) {
  return {
    displayName: 'Nia Brown',
    label: '',
    externalId: null,
    externalIdType: null,
    personId: null,
    ...overrides,
  };
}

async function openDatabase(records = buildClassRecords()) {
  const otherRecords = buildOtherClassRecords({ displayName: 'Amy Okafor' });
  return (await openTestDatabase(records, otherRecords)).database;
}

async function getRosterIds(database) {
  return (await firstValueFrom(observeStudents(database, 'class1'))).map(({ id }) => id);
}

async function getStudentPerson(database, studentId) {
  const { personId } = await getRecord(database, 'students', studentId);
  return getRecord(database, 'persons', personId);
}

describe('addStudents', () => {
  test('appends the students to the roster', async () => {
    const database = await openDatabase();

    const newIds = await addStudents(database, 'class1', [buildNewStudent(), buildNewStudent()]);

    expect(await getRosterIds(database)).toEqual(['student1', 'student2', 'student3', ...newIds]);
  });

  test('creates a person only for an unlinked student', async () => {
    const database = await openDatabase(buildClassRecords({ students: [] }));

    await addStudents(database, 'class1', [
      buildNewStudent(),
      buildNewStudent({ personId: OTHER_PERSON_ID }),
    ]);

    expect(await getRecords(database, 'persons')).toHaveLength(2);
  });

  test('sets the ids of existing students', async () => {
    const database = await openDatabase();
    const update = { id: 'student2', externalId: '007', externalIdType: 'studentNumber' as const };

    await addStudents(database, 'class1', [], [update]);

    expect(await getRecord(database, 'students', 'student2')).toMatchObject(update);
  });

  test('rejects the 1,001st student of a class', async () => {
    const students = buildStudents(Array(1000).fill('Sam Lee'));
    const database = await openDatabase(buildClassRecords({ students }));

    const result = addStudents(database, 'class1', [buildNewStudent()]);

    await expect(result).rejects.toThrow('more than 1,000 students');
  });

  test('adds no one if a name exceeds the length limit', async () => {
    const database = await openDatabase();
    const newStudents = [buildNewStudent(), buildNewStudent({ displayName: 'x'.repeat(201) })];

    await expect(addStudents(database, 'class1', newStudents)).rejects.toThrow('200 characters');

    expect(await getRosterIds(database)).toHaveLength(3);
  });

  test('rejects two links to one person', async () => {
    const database = await openDatabase();
    const linkedStudent = buildNewStudent({ personId: OTHER_PERSON_ID });

    const result = addStudents(database, 'class1', [linkedStudent, linkedStudent]);

    await expect(result).rejects.toThrow('already linked');
  });
});

test('updateStudent renames the person', async () => {
  const database = await openDatabase();

  await updateStudent(database, 'student1', { displayName: 'Amara Obi' });

  expect((await getStudentPerson(database, 'student1')).displayName).toBe('Amara Obi');
});

test('setRosterOrder ignores unknown ids and puts omitted students last', async () => {
  const database = await openDatabase();

  await setRosterOrder(database, 'class1', ['deletedStudent', 'student3']);

  expect(await getRosterIds(database)).toEqual(['student3', 'student1', 'student2']);
});

describe('linkStudent', () => {
  test('deletes the person that the student leaves empty', async () => {
    const database = await openDatabase();

    await linkStudent(database, 'student1', OTHER_PERSON_ID);

    expect(await getRecord(database, 'persons', 'person-student1')).toBeNull();
  });

  test('rejects the person of a classmate', async () => {
    const database = await openDatabase();

    await expect(linkStudent(database, 'student1', 'person-student2')).rejects.toThrow(
      'already linked',
    );
  });

  test('rejects a person that does not exist', async () => {
    const database = await openDatabase();

    await expect(linkStudent(database, 'student1', 'deletedPerson')).rejects.toThrow('no record');
  });
});

describe('mergePersons', () => {
  /** person-student1 is in the classes class1 and autumn; OTHER_PERSON_ID is in class2. */
  async function openLinkedDatabase() {
    const autumnRecords = buildTermRecords({ id: 'autumn' }, []);
    const { database } = await openTestDatabase(
      buildClassRecords(),
      autumnRecords,
      buildOtherClassRecords(),
    );
    return database;
  }

  test('moves every student of the source person', async () => {
    const database = await openLinkedDatabase();

    await mergePersons(database, 'person-student1', OTHER_PERSON_ID);

    const students = await getRecords(database, 'students', { personId: OTHER_PERSON_ID });
    expect(students.map(({ classId }) => classId).sort()).toEqual(['autumn', 'class1', 'class2']);
  });

  test('deletes the source person', async () => {
    const database = await openLinkedDatabase();

    await mergePersons(database, 'person-student1', OTHER_PERSON_ID);

    expect(await getRecord(database, 'persons', 'person-student1')).toBeNull();
  });

  test('is reversed by unlinking the students that it moved', async () => {
    const database = await openLinkedDatabase();
    const movedIds = await mergePersons(database, 'person-student1', OTHER_PERSON_ID);

    await unlinkStudents(database, movedIds);

    const { id: personId } = await getStudentPerson(database, 'student1');
    const students = await getRecords(database, 'students', { personId });
    expect(students.map(({ classId }) => classId).sort()).toEqual(['autumn', 'class1']);
  });

  test.each([
    ['a classmate', 'person-student2'],
    ['the source itself', 'person-student1'],
  ])('rejects %s as the target', async (_description, targetPersonId) => {
    const database = await openLinkedDatabase();

    const result = mergePersons(database, 'person-student1', targetPersonId);

    await expect(result).rejects.toThrow('already linked');
  });
});

describe('unlinkStudents', () => {
  test('leaves each person with the name of its own student', async () => {
    const database = await openDatabase();
    await linkStudent(database, 'student1', OTHER_PERSON_ID);
    await updateStudent(database, 'student1', { displayName: 'Amara Obi' });

    await unlinkStudents(database, ['student1']);

    expect((await getStudentPerson(database, 'student1')).displayName).toBe('Amara Obi');
    expect((await getStudentPerson(database, 'otherStudent')).displayName).toBe('Amy Okafor');
  });

  test('leaves no orphaned person for a student who had no link', async () => {
    const database = await openDatabase();

    await unlinkStudents(database, ['student1']);

    expect(await getRecords(database, 'persons')).toHaveLength(4);
  });
});
