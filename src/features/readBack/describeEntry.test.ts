import { gradeClassRecords } from '@/domain/grading/gradeClassRecords';
import { buildAssignment, buildClass, buildClassRecords, buildMark } from '@test/recordBuilders';

import { describeEntry } from './describeEntry';
import { listFormatOptions } from './listFormatOptions';

const LATE_MARK = { rawScore: 16, status: 'late', daysLate: 3 };

function buildSource(markFields, assignmentFields = {}) {
  const assignment = buildAssignment(assignmentFields);
  const records = buildClassRecords({
    schoolClass: buildClass({ latePenaltyPctPerDay: 10 }),
    assignments: [assignment],
    marks: [buildMark(markFields)],
  });
  return { grades: gradeClassRecords(records, '2027-03-11'), assignment };
}

function describeMark(markFields, format = 'score', assignmentFields = {}) {
  return describeEntry(buildSource(markFields, assignmentFields), 'student1', format, '.');
}

describe('describeEntry', () => {
  it.each([
    ['score', '11.2', 'After the 30% late penalty. Scored 16'],
    ['rawScore', '16', 'Before the 30% late penalty'],
    ['percent', '56%', 'After the 30% late penalty. Scored 16'],
    ['grade', 'F', 'After the 30% late penalty. Scored 16'],
  ])('states the penalty of late work in the %s format', (format, value, penaltyNote) => {
    expect(describeMark(LATE_MARK, format)).toMatchObject({ value, penaltyNote, status: 'late' });
  });

  it('distinguishes a score of 0 from a blank', () => {
    expect([describeMark({ rawScore: 0 }), describeMark({})]).toMatchObject([
      { kind: 'result', value: '0' },
      { kind: 'blank', value: '–' },
    ]);
  });

  it.each([
    ['missing', 'Missing', 'Counts as 0'],
    ['excused', 'Excused', 'Not counted'],
    ['incomplete', 'Incomplete', 'Not counted'],
  ])('replaces an ignored score with the %s status', (status, value, caption) => {
    expect(describeMark({ status, rawScore: 12 })).toMatchObject({ value, caption });
  });

  it('does not count missing work before its due date', () => {
    const entry = describeMark({ status: 'missing' }, 'score', { dueDate: '2027-03-20' });

    expect(entry.caption).toBe('Not counted');
  });

  it('uses the grading system of the assignment', () => {
    expect(describeMark({ rawScore: 15 }, 'grade', { gradingSystem: 'ib' }).value).toBe('6');
  });

  it('uses the decimal separator', () => {
    expect(describeEntry(buildSource({ rawScore: 7.5 }), 'student1', 'score', ',').value).toBe(
      '7,5',
    );
  });

  it('has a blank for a student without an overall grade', () => {
    const source = { ...buildSource({ rawScore: 15 }), assignment: undefined };

    expect(describeEntry(source, 'student2', 'grade', '.').kind).toBe('blank');
  });
});

describe('listFormatOptions', () => {
  const listFormats = (source) => listFormatOptions(source).map(({ value }) => value);

  it('omits rawScore when no penalty applies', () => {
    expect(listFormats(buildSource({ rawScore: 15 }))).toEqual(['score', 'percent', 'grade']);
  });

  it('includes rawScore when a penalty applies', () => {
    expect(listFormats(buildSource(LATE_MARK))).toContain('rawScore');
  });

  it('omits grade for the percentage system', () => {
    expect(listFormats(buildSource({}, { gradingSystem: 'percentage' }))).not.toContain('grade');
  });

  it('omits scores for the overall grade', () => {
    expect(listFormats({ ...buildSource({}), assignment: undefined })).toEqual([
      'grade',
      'percent',
    ]);
  });
});
