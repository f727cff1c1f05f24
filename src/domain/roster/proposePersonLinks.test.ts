import { buildStudent } from '@test/recordBuilders';

import { proposePersonLinks } from './proposePersonLinks';

const ROW = { displayName: 'Sam Lee', externalId: null, externalIdType: null };
const ROW_WITH_ID = { ...ROW, externalId: '007', externalIdType: 'studentNumber' };

const buildRecord = (personId, fields) =>
  buildStudent({ ...ROW, classId: 'autumn', personId, ...fields });

test('prefers a matching id to a matching name', () => {
  const students = [
    buildRecord('a'),
    buildRecord('b', { ...ROW_WITH_ID, displayName: 'Samuel Li' }),
  ];

  expect(proposePersonLinks([ROW_WITH_ID], students, 'spring')).toMatchObject([
    { personId: 'b', matchedBy: 'externalId' },
  ]);
});

test('proposes a person with records in two classes once', () => {
  const students = [buildRecord('a'), buildRecord('a', { classId: 'summer' })];

  expect(proposePersonLinks([ROW], students, 'spring')).toMatchObject([
    { personId: 'a', matchedBy: 'name' },
  ]);
});

test('leaves the choice between two persons with one name to the teacher', () => {
  expect(proposePersonLinks([ROW], [buildRecord('a'), buildRecord('b')], 'spring')).toMatchObject([
    { personId: null, candidates: [{ personId: 'a' }, { personId: 'b' }] },
  ]);
});

test('does not choose one person for two rows', () => {
  expect(proposePersonLinks([ROW, ROW], [buildRecord('a')], 'spring')).toMatchObject([
    { personId: null },
    { personId: null },
  ]);
});

test('omits a person with the same name and another id', () => {
  const students = [buildRecord('a', { ...ROW_WITH_ID, externalId: '008' })];

  expect(proposePersonLinks([ROW_WITH_ID], students, 'spring')).toEqual([]);
});

test('omits a person who is already in the class', () => {
  const students = [buildRecord('a'), buildRecord('a', { classId: 'spring' })];

  expect(proposePersonLinks([ROW], students, 'spring')).toEqual([]);
});
