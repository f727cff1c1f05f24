import type { GradebookRecords } from '@/database/backup/backupContents';
import { COLLECTION_NAMES, type ChangeSet } from '@/database/collections';
import type { Approval } from '@/database/commands/scanCommands';
import { DEFAULT_SETTINGS } from '@/domain/entities/settings';

import { buildAssignment, buildClassRecords, buildMark } from './recordBuilders';
import type { TestSqlDriver } from './TestSqlDriver';

const CREATED_AT = '2027-03-01T09:00:00.000Z';

export const PAGE_IMAGE_NAMES = ['approved-page.jpg', 'unfinished-page.jpg'];

/** Builds a small gradebook that uses every collection. Each list is in id order. */
export function buildFullGradebook(): GradebookRecords {
  const levels = [
    { label: 'Beginning', points: 5 },
    { label: 'Secure', points: 20 },
  ];
  const rubric = {
    id: 'rubric1',
    title: 'Lab report',
    criteria: [{ id: 'method', name: 'Method', levels }],
  };
  const { schoolClass, students, categories } = buildClassRecords();
  const owner = { classId: 'class1', assignmentId: 'assignment1', studentId: 'student1' };
  const marks = [
    buildMark({
      rawScore: 20,
      criterionScores: { method: 20 },
      feedback: 'Très bien 王',
      source: 'ai',
    }),
    buildMark({ studentId: 'student2', status: 'missing' }),
    buildMark({ studentId: 'student2', attempt: 2, rawScore: 14.5, status: 'late', daysLate: 2 }),
  ];
  const region = { x: 0.1, y: 0.02, width: 0.2, height: 0.04 };
  return {
    settings: [{ ...DEFAULT_SETTINGS, keypadHand: 'left', toneSample: 'Nicely done.' }],
    rubrics: [rubric],
    persons: students.map(({ personId, displayName }) => ({ id: personId, displayName })),
    classes: [schoolClass],
    students,
    categories,
    assignments: [buildAssignment({ rubric, answerKey: 'Light, water and carbon dioxide.' })],
    marks,
    aiResults: [
      {
        ...owner,
        id: 'result1',
        markId: marks[0].id,
        transcript: 'Amara Okafor wrote about light.',
        suggestedScore: 20,
        reasoning: 'Complete.',
        criterionScores: { method: 20 },
        imageFileNames: [PAGE_IMAGE_NAMES[0]],
        createdAt: CREATED_AT,
      },
    ],
    reportComments: [
      {
        id: 'student1',
        classId: 'class1',
        studentId: 'student1',
        text: 'Amara Okafor works hard.',
        approved: false,
        marksFingerprint: null,
        updatedAt: CREATED_AT,
      },
    ],
    scanPages: [
      {
        ...owner,
        id: 'page1',
        matchSimilarity: 1,
        paperId: 'page1',
        pageIndex: 0,
        imageFileName: PAGE_IMAGE_NAMES[1],
        analysis: { width: 1200, height: 1600, words: [{ text: 'Okafor', region }] },
        manualRegions: [region],
        headerHeightRatio: null,
        createdAt: CREATED_AT,
      },
    ],
  };
}

/** Approves the full gradebook's unfinished page, which replaces its mark and its AI result. */
export function buildApproval(): Approval {
  const { assignments, students, scanPages } = buildFullGradebook();
  return {
    assignment: assignments[0],
    paper: { id: scanPages[0].paperId, student: students[0], pages: scanPages },
    reading: { transcript: 'Plants use light.', suggestedScore: 5, reasoning: 'Too brief.' },
    score: 5,
    criterionScores: { method: 5 },
  };
}

export function convertToChanges(records: GradebookRecords): ChangeSet {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, { upserts: records[name] }]));
}

export function readStoredGradebook(sqlDriver: TestSqlDriver) {
  const entries = COLLECTION_NAMES.map((name) => [name, sqlDriver.readStoredRecords(name)]);
  return Object.fromEntries(entries) as GradebookRecords;
}
