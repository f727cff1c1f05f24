import { assignmentSchema } from '@/domain/entities/assignment';
import { categorySchema } from '@/domain/entities/category';
import { markSchema } from '@/domain/entities/mark';
import { schoolClassSchema } from '@/domain/entities/schoolClass';
import { personSchema, studentSchema } from '@/domain/entities/student';
import { gradeClassRecords } from '@/domain/grading/gradeClassRecords';

import { buildSampleClass } from './buildSampleClass';

function buildSample() {
  let idCount = 0;
  return buildSampleClass({ generateId: () => `id${++idCount}`, now: new Date(2027, 2, 11, 9) });
}

const sample = buildSample();

function listMarks(assignment) {
  return sample.marks.filter(({ assignmentId }) => assignmentId === assignment.id);
}

test.each([
  ['classes', schoolClassSchema, [sample.schoolClass]],
  ['persons', personSchema, sample.persons],
  ['students', studentSchema, sample.students],
  ['categories', categorySchema, sample.categories],
  ['assignments', assignmentSchema, sample.assignments],
  ['marks', markSchema, sample.marks],
])('the %s satisfy their schema', (_name, schema, records) => {
  expect(schema.array().min(1).parse(records)).toEqual(records);
});

test('the same options give the same class', () => {
  expect(buildSample()).toEqual(sample);
});

test('each student has their own person', () => {
  expect(sample.students.map(({ personId }) => personId)).toEqual(
    sample.persons.map(({ id }) => id),
  );
});

const dueDates = sample.assignments.map(({ dueDate }) => dueDate);

test('assignments are ordered oldest first', () => {
  expect(dueDates).toEqual([...dueDates].sort());
});

test('assignments are dated from now', () => {
  expect([dueDates[0], dueDates.at(-1)]).toEqual(['2027-01-07', '2027-03-18']);
});

test('only the last two assignments are unfinished', () => {
  const studentCounts = sample.assignments.map(
    (assignment) => new Set(listMarks(assignment).map(({ studentId }) => studentId)).size,
  );

  expect(studentCounts).toEqual([28, 28, 28, 28, 28, 28, 28, 28, 6, 0]);
});

test('no score exceeds its maximum', () => {
  const excessiveMarks = sample.assignments.flatMap((assignment) =>
    listMarks(assignment).filter(({ rawScore }) => rawScore > assignment.maxPoints),
  );

  expect(excessiveMarks).toEqual([]);
});

test('each rubric score is the sum of four criterion scores', () => {
  const marks = sample.assignments
    .filter(({ rubric }) => rubric !== null)
    .flatMap(listMarks)
    .filter(({ rawScore }) => rawScore !== null);

  const totals = marks.map(({ criterionScores }) => {
    const [method, results, analysis, conclusion] = Object.values(criterionScores);
    return method + results + analysis + conclusion;
  });

  expect(marks).toHaveLength(53);
  expect(totals).toEqual(marks.map(({ rawScore }) => rawScore));
});

test('every status occurs', () => {
  expect(new Set(sample.marks.map(({ status }) => status))).toEqual(
    new Set(markSchema.shape.status.options),
  );
});

test('three students are flagged', () => {
  const { getStudentGrade } = gradeClassRecords(sample, '2027-03-11');

  expect(sample.students.filter(({ id }) => getStudentGrade(id).isFlagged)).toHaveLength(3);
});
