import { buildStudent } from '@test/recordBuilders';

import { createStudentFormSchema } from './studentFormSchema';

const classmate = buildStudent({
  displayName: 'Sam Lee',
  externalId: '00417',
  externalIdType: 'studentNumber',
});

function parseForm(values, student = buildStudent()) {
  const defaultValues = { displayName: 'Amara Okafor', label: '', externalId: '' };
  return createStudentFormSchema(student, [classmate]).safeParse({ ...defaultValues, ...values });
}

test.each([
  [' ', null],
  ['00982', 'studentNumber'],
  ['amara@example.org', 'email'],
])('gives the id "%s" the type %s', (externalId, expectedType) => {
  expect(parseForm({ externalId }).data.externalIdType).toBe(expectedType);
});

test('keeps the type of an imported system id', () => {
  const student = buildStudent({ externalId: '7', externalIdType: 'systemId' });

  expect(parseForm({ externalId: '8' }, student).data.externalIdType).toBe('systemId');
});

test('requires a label for the name of a classmate', () => {
  expect(parseForm({ displayName: 'sam lee' }).error.issues).toMatchObject([{ path: ['label'] }]);
});

test('accepts the name of a classmate with a label', () => {
  expect(parseForm({ displayName: 'Sam Lee', label: 'J' }).success).toBe(true);
});

test('rejects the id of a classmate', () => {
  expect(parseForm({ externalId: '417' }).error.issues).toMatchObject([
    { path: ['externalId'], message: 'Sam Lee already has this ID.' },
  ]);
});
