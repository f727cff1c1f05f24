import { gradingSystemSchema, type GradingSystem } from '@/domain/entities/schoolClass';
import { GRADING_SYSTEM_NAMES } from '@/domain/grading/gradingSystems';

const DESCRIPTIONS: Record<GradingSystem, string> = {
  points: 'A from 90%, B from 80%, down to F',
  percentage: 'The percentage alone',
  passFail: 'A pass from 50%',
  gcse: '9 is best, with your own boundaries',
  ib: '7 is best, with your own boundaries',
  german: '1 is best, with your own boundaries',
  fivePoint: '1 to 5, and 5 is best',
  zeroToTen: '0 to 10, and 10 is best',
};

export const GRADING_SYSTEM_OPTIONS = gradingSystemSchema.options.map((value) => ({
  value,
  label: GRADING_SYSTEM_NAMES[value],
  description: DESCRIPTIONS[value],
}));
