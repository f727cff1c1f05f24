import type { Student } from '@/domain/entities/student';

export type ExternalIdType = NonNullable<Student['externalIdType']>;

export type RosterStudent = Pick<Student, 'displayName' | 'externalId' | 'externalIdType'>;

/** The input's cells, for the preview. They may hold birth dates and addresses: never store them. */
export interface RosterTable {
  /** `null` when the input has no header row. */
  headers: string[] | null;
  /** Rows of equal length, without title, summary and staff rows. */
  rows: string[][];
}

export type NameColumns =
  | { kind: 'full'; columnIndex: number }
  | { kind: 'split'; givenColumnIndex: number; familyColumnIndex: number };

export interface ColumnMapping {
  nameColumns: NameColumns;
  /** In order of preference: a student's id is the first of these cells that is not empty. */
  idColumnIndexes: number[];
}

export interface MappedTable {
  table: RosterTable;
  mapping: ColumnMapping;
  /** Assumptions that the parser made, as sentences for the teacher. */
  warnings: string[];
}

export interface ParsedRoster extends MappedTable {
  students: RosterStudent[];
}
