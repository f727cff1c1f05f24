import { matchStudentName } from './matchStudentName';

function matchNames(headerText, names) {
  return matchStudentName(
    headerText,
    names.map((name) => ({ id: name, displayName: name })),
  );
}

const ROSTER = [
  'Amara Okafor',
  'Chloé Lefèvre',
  'Daniel Kim',
  'Elif Yılmaz',
  'Mateo García',
  'Maya Patel',
  "Mary Jane O'Neil",
  '王小明',
];

test.each([
  ['among labels and a date', 'Name: Maya Patel  Date: 12/01/2027 Biology', 'Maya Patel'],
  ['in another case without accents', 'CHLOE LEFEVRE', 'Chloé Lefèvre'],
  ['with a dotless i', 'ELIF YILMAZ', 'Elif Yılmaz'],
  ['with the family name first', 'O’Neil, Mary Jane', "Mary Jane O'Neil"],
  ['reversed with a misread first letter', 'Patel Waya', 'Maya Patel'],
  ['that recognition split', 'Amara Oka for', 'Amara Okafor'],
  ['that recognition joined', 'Name:MayaPatel', 'Maya Patel'],
  ['in a script without spaces', '姓名王小明', '王小明'],
])('matches a name %s', (_, headerText, expected) => {
  expect(matchNames(headerText, ROSTER).matchedStudentId).toBe(expected);
});

test('reports similarity as 1 − distance ÷ longer length', () => {
  expect(matchNames('Danial Kim', ROSTER).candidates[0]).toEqual({
    studentId: 'Daniel Kim',
    similarity: 0.9,
  });
});

test('matches at a similarity of exactly 0.85', () => {
  expect(matchNames('Alexxxxra Montgomery', ['Alexandra Montgomery']).matchedStudentId).toBe(
    'Alexandra Montgomery',
  );
});

test('does not match below a similarity of 0.85', () => {
  expect(matchNames('Danial Kin', ROSTER).matchedStudentId).toBeNull();
});

test('does not match when two students reach the threshold', () => {
  expect(matchNames('Daniel Kim', ['Daniel Kim', 'Daniela Kim']).matchedStudentId).toBeNull();
});

test('does not match a given name alone', () => {
  expect(matchNames('Name: Maya', ROSTER).matchedStudentId).toBeNull();
});

test('ranks the right student first of three for a given name alone', () => {
  const { candidates } = matchNames('Name: Maya', ROSTER);

  expect(candidates).toHaveLength(3);
  expect(candidates[0].studentId).toBe('Maya Patel');
});

test('compares numbers that are part of a name', () => {
  expect(matchNames('Pupil 12', ['Pupil 12', 'Pupil 34']).matchedStudentId).toBe('Pupil 12');
});

test('has no candidates for a header without a name', () => {
  expect(matchNames('Name: ____ Date: 12.01.27', ROSTER)).toEqual({
    matchedStudentId: null,
    candidates: [],
  });
});
