import { ASSIGNMENT_DEFAULTS, type Assignment } from '@/domain/entities/assignment';
import type { Category } from '@/domain/entities/category';
import type { ClassRecords } from '@/domain/entities/classRecords';
import { createMarkId, type Mark } from '@/domain/entities/mark';
import type { ReportComment } from '@/domain/entities/reportComment';
import {
  DEFAULT_GRADE_BOUNDARIES,
  DEFAULT_GRADING_RULES,
  type SchoolClass,
} from '@/domain/entities/schoolClass';
import type { Student } from '@/domain/entities/student';

// The default ids refer to each other: class1, category1, assignment1 and student1.

const CREATED_AT = '2027-03-01T09:00:00.000Z';

export const STUDENT_NAMES = ['Amara Okafor', 'Ben Carter', 'Chloé Lefèvre'];

export function buildClass(overrides: Partial<SchoolClass> = {}): SchoolClass {
  return {
    ...DEFAULT_GRADING_RULES,
    id: 'class1',
    name: '10B Biology',
    term: 'Spring',
    section: 'Set 2',
    colorIndex: 0,
    gradingSystem: 'points',
    gradeBoundaries: DEFAULT_GRADE_BOUNDARIES,
    archived: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildStudent(overrides: Partial<Student> = {}): Student {
  const id = overrides.id ?? 'student1';
  return {
    id,
    classId: 'class1',
    personId: `person-${id}`,
    displayName: 'Amara Okafor',
    label: '',
    externalId: null,
    externalIdType: null,
    rosterIndex: 0,
    archived: false,
    ...overrides,
  };
}

/** Builds student1, student2, … in the order of `names`. */
export function buildStudents(names = STUDENT_NAMES): Student[] {
  return names.map((displayName, index) =>
    buildStudent({ id: `student${index + 1}`, displayName, rosterIndex: index }),
  );
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return {
    id: 'category1',
    classId: 'class1',
    name: 'General',
    weightPct: 100,
    dropLowest: 0,
    sortIndex: 0,
    ...overrides,
  };
}

export function buildAssignment(overrides: Partial<Assignment> = {}): Assignment {
  return {
    ...ASSIGNMENT_DEFAULTS,
    id: 'assignment1',
    classId: 'class1',
    categoryId: 'category1',
    title: 'Photosynthesis quiz',
    maxPoints: 20,
    dueDate: '2027-03-10',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildMark(overrides: Partial<Mark> = {}): Mark {
  const { assignmentId = 'assignment1', studentId = 'student1', attempt = 1 } = overrides;
  return {
    id: createMarkId(assignmentId, studentId, attempt),
    classId: 'class1',
    assignmentId,
    studentId,
    attempt,
    rawScore: null,
    status: 'none',
    daysLate: 0,
    criterionScores: {},
    feedback: '',
    source: 'manual',
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Builds a class with three students, one assignment out of 20 and no marks. */
export function buildClassRecords(overrides: Partial<ClassRecords> = {}): ClassRecords {
  return {
    schoolClass: buildClass(),
    students: buildStudents(),
    categories: [buildCategory()],
    assignments: [buildAssignment()],
    marks: [],
    ...overrides,
  };
}

/** Builds an approved comment whose fingerprint matches no marks. */
export function buildReportComment(overrides: Partial<ReportComment> = {}): ReportComment {
  const { studentId = 'student1' } = overrides;
  return {
    id: `comment-${studentId}`,
    classId: 'class1',
    studentId,
    text: 'A careful term.',
    approved: true,
    marksFingerprint: 'earlier marks',
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Builds class2, "9A Science", with the one student otherStudent and no assignments. */
export function buildOtherClassRecords(studentOverrides: Partial<Student> = {}): ClassRecords {
  return buildClassRecords({
    schoolClass: buildClass({ id: 'class2', name: '9A Science' }),
    students: [buildStudent({ id: 'otherStudent', classId: 'class2', ...studentOverrides })],
    categories: [buildCategory({ id: 'category2', classId: 'class2' })],
    assignments: [],
  });
}
