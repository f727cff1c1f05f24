import type { Assignment } from './assignment';
import type { Category } from './category';
import type { Mark } from './mark';
import type { SchoolClass } from './schoolClass';
import type { Student } from './student';

/** A class without its marks. */
export interface ClassStructure {
  schoolClass: SchoolClass;
  /** In roster order, archived students included. */
  students: Student[];
  /** In `sortIndex` order. */
  categories: Category[];
  /** Oldest first, by due date or, without one, by creation date. */
  assignments: Assignment[];
}

/** Everything that a class's grades depend on, apart from the current date. */
export interface ClassRecords extends ClassStructure {
  marks: Mark[];
}

/** One assignment with its class and its own marks. */
export interface AssignmentRecords extends Omit<ClassStructure, 'assignments'> {
  assignment: Assignment;
  marks: Mark[];
}
