export const LIMITS = {
  studentsPerClass: 1000,
  assignmentsPerClass: 1000,
  maxPoints: 1000,
  daysLate: 365,
  nameLength: 200,
  textLength: 20_000,
  pagesPerPaper: 4,
} as const;
