import { openTestDatabase } from '@test/openTestDatabase';
import { buildClass, buildClassRecords, buildStudent } from '@test/recordBuilders';

import { getProtectedNames } from './rosterNameQueries';

function buildOneStudentClass(classId, archived, displayName) {
  return buildClassRecords({
    schoolClass: buildClass({ id: classId, archived }),
    students: [buildStudent({ id: `${classId}-student`, classId, displayName, archived: true })],
    categories: [],
    assignments: [],
  });
}

test.each([
  [null, ['Amara Okafor']],
  ['past', ['Amara Okafor', 'Ben Carter']],
])('with classId %p, the protected names are %j', async (classId, expectedNames) => {
  const { database } = await openTestDatabase(
    buildOneStudentClass('current', false, 'Amara Okafor'),
    buildOneStudentClass('past', true, 'Ben Carter'),
  );

  expect(await getProtectedNames(database, classId)).toEqual(expectedNames);
});

test('a distinguishing label is protected', async () => {
  const students = [buildStudent({ displayName: 'Ben Carter', label: 'Benji' })];
  const { database } = await openTestDatabase(buildClassRecords({ students }));

  expect(await getProtectedNames(database, null)).toEqual(['Ben Carter', 'Benji']);
});

test.each(['2', 'A', 'A.'])('the label %p is not protected', async (label) => {
  const students = [buildStudent({ displayName: 'Ben Carter', label })];
  const { database } = await openTestDatabase(buildClassRecords({ students }));

  expect(await getProtectedNames(database, null)).toEqual(['Ben Carter']);
});
