import type { Category } from '@/domain/entities/category';
import type { Mark } from '@/domain/entities/mark';

/** Invented students in roster order, each with the percentage that their scores vary around. */
export const TYPICAL_PCT_BY_STUDENT_NAME = {
  'Amara Okafor': 93,
  'Ben Carter': 74,
  'Chloé Lefèvre': 90,
  'Daniel Kim': 60,
  'Elif Yılmaz': 86,
  'Finn Murphy': 67,
  'Maya Patel': 85,
  'Mateo García': 78,
  'Noah Schmidt': 54,
  'Aisha Rahman': 95,
  'Lucas Oliveira': 72,
  'Hana Sato': 88,
  'Omar Haddad': 81,
  'Zofia Kowalska': 83,
  'Tariq Mensah': 76,
  'Isla MacLeod': 91,
  'Wei Chen': 87,
  'Sofia Rossi': 79,
  'Jonas Lindqvist': 66,
  'Priya Nair': 94,
  'Kai Tamatea': 71,
  'Leila Farahani': 84,
  'Ethan Brooks': 46,
  'Linh Nguyễn': 89,
  'Andrei Popescu': 68,
  'Grace Mwangi': 82,
  'Yosef Levi': 75,
  'Ruby O’Connor': 80,
};
export type SampleStudentName = keyof typeof TYPICAL_PCT_BY_STUDENT_NAME;

/** `difficultyPct` is subtracted from a student's typical percentage. */
export const SAMPLE_CRITERIA = [
  { name: 'Method', difficultyPct: -16 },
  { name: 'Results', difficultyPct: -8 },
  { name: 'Analysis', difficultyPct: 8 },
  { name: 'Conclusion', difficultyPct: -3 },
];

export const SAMPLE_LEVELS = [
  { label: 'Excellent', points: 5 },
  { label: 'Secure', points: 4 },
  { label: 'Developing', points: 3 },
  { label: 'Beginning', points: 1 },
];

export type SampleAttempt = Partial<Pick<Mark, 'rawScore' | 'status' | 'daysLate' | 'feedback'>>;

export interface SampleAssignment {
  title: string;
  maxPoints: number;
  /** Days from today to the due date; negative in the past. */
  dueDayOffset: number;
  hasRubric?: boolean;
  /** Whether only the students in `attempts` have a mark. */
  isUnfinished?: boolean;
  /** Overrides of the generated marks, one for each attempt. */
  attempts?: Partial<Record<SampleStudentName, SampleAttempt[]>>;
}

const TESTS: SampleAssignment[] = [
  {
    title: 'Classification test',
    maxPoints: 40,
    dueDayOffset: -42,
    attempts: {
      'Finn Murphy': [
        { rawScore: 19, feedback: 'Revise the five kingdoms, then come and see me for a retake.' },
        { rawScore: 28, feedback: 'A real step up. Your key was clear and complete this time.' },
      ],
    },
  },
  {
    title: 'Cells test',
    maxPoints: 50,
    dueDayOffset: -7,
    attempts: {
      'Maya Patel': [{ feedback: 'Precise diagrams. Show your working for magnification.' }],
      'Ethan Brooks': [{ feedback: 'You know the organelles. Next, learn what each one does.' }],
      'Omar Haddad': [{ rawScore: null, status: 'excused' }],
    },
  },
];

const LABS: SampleAssignment[] = [
  {
    title: 'Food tests lab',
    maxPoints: 20,
    dueDayOffset: -35,
    hasRubric: true,
    attempts: {
      'Amara Okafor': [{ feedback: 'A method that anyone could repeat, with a good control.' }],
      'Ben Carter': [{ status: 'late', daysLate: 2 }],
      'Maya Patel': [{ rawScore: null, status: 'excused' }],
    },
  },
  {
    title: 'Microscopy lab',
    maxPoints: 20,
    dueDayOffset: -14,
    hasRubric: true,
    attempts: {
      'Daniel Kim': [{ rawScore: null, status: 'missing' }],
      'Noah Schmidt': [{ rawScore: null, status: 'incomplete', feedback: 'Add your conclusion.' }],
      'Kai Tamatea': [{ status: 'late', daysLate: 3 }],
      'Sofia Rossi': [{ feedback: 'Careful drawings. Explain why the two slides differ.' }],
    },
  },
  {
    title: 'Enzyme lab report',
    maxPoints: 20,
    dueDayOffset: 7,
    hasRubric: true,
    isUnfinished: true,
  },
];

const QUIZZES: SampleAssignment[] = [
  { title: 'Lab safety quiz', maxPoints: 10, dueDayOffset: -63 },
  {
    title: 'Life processes quiz',
    maxPoints: 15,
    dueDayOffset: -56,
    attempts: { 'Hana Sato': [{ rawScore: null, status: 'excused' }] },
  },
  {
    title: 'Diffusion quiz',
    maxPoints: 20,
    dueDayOffset: -28,
    attempts: { 'Lucas Oliveira': [{ status: 'late', daysLate: 1 }] },
  },
  {
    title: 'Osmosis quiz',
    maxPoints: 10,
    dueDayOffset: -21,
    attempts: { 'Ethan Brooks': [{ rawScore: null, status: 'missing' }] },
  },
  {
    title: 'Photosynthesis quiz',
    maxPoints: 20,
    dueDayOffset: -2,
    isUnfinished: true,
    attempts: {
      'Amara Okafor': [{ rawScore: 18 }],
      'Ben Carter': [{ rawScore: 14.5 }],
      'Chloé Lefèvre': [{ rawScore: 19, status: 'late', daysLate: 1 }],
      'Daniel Kim': [{ rawScore: null, status: 'missing' }],
      'Elif Yılmaz': [{ rawScore: null, status: 'excused' }],
      'Finn Murphy': [{ rawScore: 13 }],
    },
  },
];

interface SampleCategory extends Pick<Category, 'name' | 'weightPct' | 'dropLowest'> {
  assignments: SampleAssignment[];
}

export const SAMPLE_CATEGORIES: SampleCategory[] = [
  { name: 'Tests', weightPct: 50, dropLowest: 0, assignments: TESTS },
  { name: 'Labs', weightPct: 30, dropLowest: 0, assignments: LABS },
  { name: 'Quizzes', weightPct: 20, dropLowest: 1, assignments: QUIZZES },
];
