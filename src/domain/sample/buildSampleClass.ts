import { addDays } from 'date-fns/addDays';

import { type Assignment, ASSIGNMENT_DEFAULTS } from '@/domain/entities/assignment';
import type { Category } from '@/domain/entities/category';
import type { ClassRecords } from '@/domain/entities/classRecords';
import type { Rubric } from '@/domain/entities/rubric';
import {
  DEFAULT_GRADE_BOUNDARIES,
  DEFAULT_GRADING_RULES,
  type SchoolClass,
} from '@/domain/entities/schoolClass';
import type { Person } from '@/domain/entities/student';
import { toLocalDate } from '@/domain/format/localDates';

import { buildSampleMarks, type SampleStudent } from './buildSampleMarks';
import {
  SAMPLE_CATEGORIES,
  SAMPLE_CRITERIA,
  SAMPLE_LEVELS,
  type SampleAssignment,
  type SampleStudentName,
  TYPICAL_PCT_BY_STUDENT_NAME,
} from './sampleContent';

interface SampleOptions {
  generateId: () => string;
  now: Date;
}

function buildSchoolClass({ generateId, now }: SampleOptions): SchoolClass {
  return {
    ...DEFAULT_GRADING_RULES,
    id: generateId(),
    name: '10B Biology',
    term: 'Sample term',
    section: 'Set 2',
    colorIndex: 0,
    gradingSystem: 'points',
    gradeBoundaries: DEFAULT_GRADE_BOUNDARIES,
    latePenaltyPctPerDay: 5,
    latePenaltyCapPct: 25,
    archived: false,
    createdAt: now.toISOString(),
  };
}

function buildStudents(classId: string, { generateId }: SampleOptions): SampleStudent[] {
  const names = Object.keys(TYPICAL_PCT_BY_STUDENT_NAME) as SampleStudentName[];
  return names.map((displayName, rosterIndex) => ({
    id: generateId(),
    classId,
    personId: generateId(),
    displayName,
    label: '',
    externalId: String(204_101 + rosterIndex),
    externalIdType: 'studentNumber',
    rosterIndex,
    archived: false,
  }));
}

function buildLabRubric({ generateId }: SampleOptions): Rubric {
  return {
    id: generateId(),
    title: 'Lab report',
    criteria: SAMPLE_CRITERIA.map(({ name }) => ({
      id: generateId(),
      name,
      levels: SAMPLE_LEVELS,
    })),
  };
}

function buildAssignment(
  content: SampleAssignment,
  category: Category,
  labRubric: Rubric,
  { generateId, now }: SampleOptions,
): Assignment {
  return {
    ...ASSIGNMENT_DEFAULTS,
    id: generateId(),
    classId: category.classId,
    categoryId: category.id,
    title: content.title,
    maxPoints: content.maxPoints,
    dueDate: toLocalDate(addDays(now, content.dueDayOffset)),
    rubric: content.hasRubric ? labRubric : null,
    createdAt: now.toISOString(),
  };
}

/** Builds an invented class with a term of marks. Only its ids and dates depend on `options`. */
export function buildSampleClass(options: SampleOptions): ClassRecords & { persons: Person[] } {
  const schoolClass = buildSchoolClass(options);
  const students = buildStudents(schoolClass.id, options);
  const labRubric = buildLabRubric(options);

  const categories: Category[] = [];
  const entries: { content: SampleAssignment; assignment: Assignment }[] = [];
  SAMPLE_CATEGORIES.forEach(({ assignments, ...fields }, sortIndex) => {
    const category = { ...fields, id: options.generateId(), classId: schoolClass.id, sortIndex };
    categories.push(category);
    for (const content of assignments) {
      entries.push({ content, assignment: buildAssignment(content, category, labRubric, options) });
    }
  });
  entries.sort((left, right) => left.content.dueDayOffset - right.content.dueDayOffset);

  const updatedAt = options.now.toISOString();
  return {
    schoolClass,
    persons: students.map(({ personId, displayName }) => ({ id: personId, displayName })),
    students,
    categories,
    assignments: entries.map(({ assignment }) => assignment),
    marks: entries.flatMap(({ content, assignment }) =>
      students.flatMap((student) => buildSampleMarks(student, assignment, content, updatedAt)),
    ),
  };
}
