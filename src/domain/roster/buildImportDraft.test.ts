import { buildStudent, buildStudents } from '@test/recordBuilders';

import { buildImportDraft } from './buildImportDraft';
import { parseRosterText } from './parseRosterText';
import { DUPLICATE_NAME_MESSAGE } from './studentLabels';

/** `choicesByRowIndex` indexes the lines of `text`. */
function buildDraft(text, allStudents = [], choicesByRowIndex = {}) {
  const rows = parseRosterText(text).students;
  const keys = buildImportDraft(rows, [], 'class1', {}).addedRows.map(({ key }) => key);
  const choices = Object.fromEntries(keys.map((key, index) => [key, choicesByRowIndex[index]]));
  return buildImportDraft(rows, allStudents, 'class1', choices);
}

function getLabels(draft) {
  return draft.addedRows.map(({ label }) => label);
}

const samLee = buildStudent({ displayName: 'Sam Lee' });
const samLeeWithId = { ...samLee, externalId: '00417', externalIdType: 'studentNumber' as const };
const otherClassSamLee = { ...samLee, classId: 'class2' };

describe('labels', () => {
  test('numbers the later students with one name', () => {
    const draft = buildDraft('Sam Lee\nBen Carter\nsam lee\nSam Lee');

    expect(getLabels(draft)).toEqual(['', '', '2', '3']);
  });

  test('reports a label that does not distinguish two students', () => {
    const draft = buildDraft('Sam Lee\nSam Lee', [], { 0: { label: 'J' }, 1: { label: ' j' } });

    expect(draft.addedRows[1].labelErrorMessage).toBe(DUPLICATE_NAME_MESSAGE);
  });

  test('reports a label over the length limit', () => {
    const draft = buildDraft('Sam Lee\nSam Lee', [], { 1: { label: 'x'.repeat(201) } });

    expect(draft.addedRows[1].labelErrorMessage).toBe('Use 200 characters or fewer.');
  });

  test('distinguishes a new student from an archived one', () => {
    const draft = buildDraft('Sam Lee\t00982', [{ ...samLeeWithId, archived: true }]);

    expect(getLabels(draft)).toEqual(['2']);
  });

  test('keeps a choice with its student when a line is inserted above', () => {
    const { key } = buildDraft('Sam Lee\nSam Lee').addedRows[1];
    const rows = parseRosterText('Ben Carter\nSam Lee\nSam Lee').students;

    const draft = buildImportDraft(rows, [], 'class1', { [key]: { label: 'J' } });

    expect(getLabels(draft)).toEqual(['', '', 'J']);
  });
});

describe('students already in the class', () => {
  test('adds a matching name that is chosen as a different student', () => {
    const draft = buildDraft('Sam Lee', [samLee], { 0: { isDifferentStudent: true } });

    expect(draft.addedRows).toMatchObject([{ displayName: 'Sam Lee', label: '2' }]);
  });

  test('never adds a row with the id of an existing student', () => {
    const draft = buildDraft('Sam Lee\t00417', [samLeeWithId], { 0: { isDifferentStudent: true } });

    expect(draft.addedRows).toEqual([]);
  });

  test('counts a different student towards the class limit', () => {
    const students = buildStudents(Array(1000).fill('Sam Lee'));

    expect(() => buildDraft('Sam Lee', students, { 0: { isDifferentStudent: true } })).toThrow(
      'more than 1,000 students',
    );
  });

  test('finds the id of a student who has none', () => {
    expect(buildDraft('Sam Lee\t00417', [samLee]).missingIds).toEqual([
      { id: samLee.id, externalId: '00417', externalIdType: 'studentNumber' },
    ]);
  });

  test('finds no id for a name that two rows share', () => {
    expect(buildDraft('Sam Lee\t00417\nSam Lee\t00982', [samLee]).missingIds).toEqual([]);
  });
});

describe('links', () => {
  test('proposes the only matching person', () => {
    expect(buildDraft('Sam Lee', [otherClassSamLee]).addedRows[0].personId).toBe(samLee.personId);
  });

  test('omits a declined link', () => {
    const draft = buildDraft('Sam Lee', [otherClassSamLee], { 0: { personId: null } });

    expect(draft.addedRows[0].personId).toBeNull();
  });

  test('does not offer a person that another row links to', () => {
    const draft = buildDraft('Sam Lee\nSam Lee', [otherClassSamLee], {
      1: { personId: samLee.personId },
    });

    expect(draft.addedRows).toMatchObject([
      { personId: null, linkCandidates: [] },
      { personId: samLee.personId },
    ]);
  });
});
