import type { Database } from '@/database/Database';
import { getSettings } from '@/database/queries/settingsQueries';
import { getRecords, requireRecord } from '@/database/readRecords';
import type { Category } from '@/domain/entities/category';
import type { ClassRecords } from '@/domain/entities/classRecords';
import {
  DEFAULT_GRADE_BOUNDARIES,
  DEFAULT_GRADING_RULES,
  type GradingRules,
  type SchoolClass,
} from '@/domain/entities/schoolClass';
import type { Person } from '@/domain/entities/student';

export type ClassDetails = Pick<SchoolClass, 'name' | 'term' | 'section' | 'colorIndex'>;

/**
 * Creates a class with the rules and categories of `sourceClassId`, or with the defaults if it is
 * `null`. Resolves to the new id.
 */
export function createClass(
  database: Database,
  details: ClassDetails,
  sourceClassId: string | null = null,
): Promise<string> {
  return database.commands.run(async (commitChanges) => {
    const template = await getClassTemplate(database, sourceClassId);
    const { schoolClass, categories } = buildClassFromTemplate(database, template, details);
    await commitChanges({
      classes: { upserts: [schoolClass] },
      categories: { upserts: categories },
    });
    return schoolClass.id;
  });
}

/**
 * Creates a class with the rules, categories and active students of `classId`, each student linked
 * to the same person, and archives `classId`. Resolves to the new id.
 */
export function copyClassToTerm(
  database: Database,
  classId: string,
  details: Pick<ClassDetails, 'name' | 'term'>,
): Promise<string> {
  return database.commands.run(async (commitChanges) => {
    const sourceClass = await requireRecord(database, 'classes', classId);
    const sourceStudents = await getRecords(database, 'students', { classId });
    const template = await getClassTemplate(database, classId);
    const { schoolClass, categories } = buildClassFromTemplate(database, template, {
      ...details,
      section: sourceClass.section,
      colorIndex: sourceClass.colorIndex,
    });
    const students = sourceStudents
      .filter((student) => !student.archived)
      .map((student) => ({ ...student, id: database.generateId(), classId: schoolClass.id }));
    await commitChanges({
      classes: { upserts: [schoolClass, { ...sourceClass, archived: true }] },
      categories: { upserts: categories },
      students: { upserts: students },
    });
    return schoolClass.id;
  });
}

interface ClassTemplate {
  rules: GradingRules & Pick<SchoolClass, 'gradingSystem' | 'gradeBoundaries'>;
  categories: Omit<Category, 'id' | 'classId'>[];
}

async function getClassTemplate(
  database: Database,
  classId: string | null,
): Promise<ClassTemplate> {
  if (classId !== null) {
    return {
      rules: await requireRecord(database, 'classes', classId),
      categories: await getRecords(database, 'categories', { classId }),
    };
  }
  const settings = await getSettings(database);
  return {
    rules: {
      ...DEFAULT_GRADING_RULES,
      thresholdPct: settings.defaultThresholdPct,
      gradingSystem: settings.defaultGradingSystem,
      gradeBoundaries: DEFAULT_GRADE_BOUNDARIES,
    },
    categories: [{ name: 'General', weightPct: 100, dropLowest: 0, sortIndex: 0 }],
  };
}

function buildClassFromTemplate(
  database: Database,
  template: ClassTemplate,
  details: ClassDetails,
): Pick<ClassRecords, 'schoolClass' | 'categories'> {
  const classId = database.generateId();
  const createdAt = database.getTimestamp();
  return {
    schoolClass: { ...template.rules, ...details, id: classId, archived: false, createdAt },
    categories: template.categories.map((category) => ({
      ...category,
      id: database.generateId(),
      classId,
    })),
  };
}

export function updateClass(
  database: Database,
  classId: string,
  fields: Partial<Omit<SchoolClass, 'id' | 'createdAt'>>,
): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const schoolClass = await requireRecord(database, 'classes', classId);
    await commitChanges({ classes: { upserts: [{ ...schoolClass, ...fields }] } });
  });
}

/** Stores a complete class, such as the sample. */
export function insertClassRecords(
  database: Database,
  records: ClassRecords & { persons: Person[] },
): Promise<void> {
  return database.commands.run((commitChanges) =>
    commitChanges({
      persons: { upserts: records.persons },
      classes: { upserts: [records.schoolClass] },
      students: { upserts: records.students },
      categories: { upserts: records.categories },
      assignments: { upserts: records.assignments },
      marks: { upserts: records.marks },
    }),
  );
}
