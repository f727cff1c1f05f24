import { buildClass, buildStudent } from '@test/recordBuilders';

import { searchPersons } from './searchPersons';
import { groupEnrollments } from './studentDirectory';

const classes = [
  buildClass({ id: 'current', createdAt: '2025-01-01T00:00:00.000Z' }),
  buildClass({ id: 'older', archived: true, createdAt: '2026-01-01T00:00:00.000Z' }),
  buildClass({ id: 'newer', archived: true, createdAt: '2027-01-01T00:00:00.000Z' }),
];

function buildLinkedStudent(classId, displayName = 'Sam Lee') {
  return buildStudent({ id: classId, classId, personId: 'person1', displayName });
}

function findMatchedClassIds(students, query) {
  const enrollmentLists = [...groupEnrollments({ classes, students }).values()];
  return searchPersons(enrollmentLists, query).map(({ enrollment }) => enrollment.schoolClass.id);
}

test('returns a linked student once, in the current class', () => {
  const students = [buildLinkedStudent('newer'), buildLinkedStudent('current')];

  expect(findMatchedClassIds(students, 'sam')).toEqual(['current']);
});

test('returns a past student in the newest class', () => {
  const students = [buildLinkedStudent('older'), buildLinkedStudent('newer')];

  expect(findMatchedClassIds(students, 'sam')).toEqual(['newer']);
});

test('finds a person by the name in an earlier class', () => {
  const students = [buildLinkedStudent('current'), buildLinkedStudent('older', 'Sam Park')];

  expect(findMatchedClassIds(students, 'park')).toEqual(['older']);
});

test('orders the matches by name, ignoring accents', () => {
  const students = ['Zoe Lee', 'Émile Lee', 'Amy Lee'].map((displayName) =>
    buildStudent({ id: displayName, classId: 'current', personId: displayName, displayName }),
  );
  const enrollmentLists = [...groupEnrollments({ classes, students }).values()];

  const matches = searchPersons(enrollmentLists, 'lee');

  expect(matches.map(({ enrollment }) => enrollment.student.displayName)).toEqual([
    'Amy Lee',
    'Émile Lee',
    'Zoe Lee',
  ]);
});
