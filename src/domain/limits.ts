export const LIMITS = {
  studentsPerClass: 1000,
  assignmentsPerClass: 1000,
  categoriesPerClass: 50,
  criteriaPerRubric: 30,
  levelsPerCriterion: 20,
  maxPoints: 1000,
  daysLate: 365,
  nameLength: 200,
  textLength: 20_000,
  pagesPerPaper: 4,
  backupBytes: 100_000_000,
  decompressedBackupBytes: 300_000_000,
} as const;
