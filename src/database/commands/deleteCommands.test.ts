import { COLLECTION_NAMES } from '@/database/collections';
import { openTestDatabase } from '@test/openTestDatabase';
import { buildClass, buildClassRecords, buildMark, buildStudent } from '@test/recordBuilders';

import { deleteAssignment, deleteClass, deleteStudent } from './deleteCommands';
import { updateStudent } from './studentCommands';

const MARKED_CLASS = buildClassRecords({
  marks: [buildMark({ rawScore: 15 }), buildMark({ studentId: 'student2', rawScore: 9 })],
});

test('deleting the only class leaves no record', async () => {
  const { database, sqlDriver } = await openTestDatabase(MARKED_CLASS);

  await deleteClass(database, 'class1');

  expect(COLLECTION_NAMES.flatMap((name) => sqlDriver.readStoredRecords(name))).toEqual([]);
});

test('deleting a class keeps a person who is in another class', async () => {
  const otherClass = buildClassRecords({
    schoolClass: buildClass({ id: 'class2' }),
    students: [buildStudent({ id: 'linked', classId: 'class2', personId: 'person-student1' })],
    categories: [],
    assignments: [],
  });
  const { database, sqlDriver } = await openTestDatabase(MARKED_CLASS, otherClass);

  await deleteClass(database, 'class1');

  expect(sqlDriver.readStoredRecords('persons')).toMatchObject([{ id: 'person-student1' }]);
});

test.each([
  ['student', (database) => deleteStudent(database, 'student1')],
  ['class', (database) => deleteClass(database, 'class1')],
])(
  "deleting a %s leaves no linked person with the deleted student's name",
  async (_name, runDeletion) => {
    const linkedStudent = buildStudent({
      id: 'linked',
      classId: 'class2',
      personId: 'person-student1',
      displayName: 'Amy Smith',
    });
    const otherClass = buildClassRecords({
      schoolClass: buildClass({ id: 'class2' }),
      students: [linkedStudent],
      categories: [],
      assignments: [],
    });
    const { database, sqlDriver } = await openTestDatabase(MARKED_CLASS, otherClass);
    await updateStudent(database, 'student1', { displayName: 'Amara Nwosu' });

    await runDeletion(database);

    expect(sqlDriver.readStoredRecords('persons')).toContainEqual(
      expect.objectContaining({ id: 'person-student1', displayName: 'Amy Smith' }),
    );
  },
);

test("deleting a student deletes only that student's marks", async () => {
  const { database, sqlDriver } = await openTestDatabase(MARKED_CLASS);

  await deleteStudent(database, 'student1');

  expect(sqlDriver.readStoredRecords('marks')).toMatchObject([{ studentId: 'student2' }]);
});

test('deleting an assignment deletes its marks', async () => {
  const { database, sqlDriver } = await openTestDatabase(MARKED_CLASS);

  await deleteAssignment(database, 'assignment1');

  expect(sqlDriver.readStoredRecords('marks')).toEqual([]);
});
