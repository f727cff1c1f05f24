import { deriveStudents } from './deriveStudents';
import { mapHeadedTable } from './mapHeadedTable';
import { mapHeaderlessTable, type NameOrder } from './mapHeaderlessTable';
import { mapNameList } from './mapNameList';
import { hasSeveralWords } from './personNames';
import type { MappedTable, ParsedRoster } from './rosterTypes';

function mapRows(rows: string[][], nameOrder: NameOrder): MappedTable {
  const headedTable = mapHeadedTable(rows);
  if (headedTable) return headedTable;

  const filledRows = rows.map((row) => row.filter(Boolean));
  const cells = filledRows.flat();
  const isOneColumn = filledRows.every((row) => row.length === 1);
  const isOneRowOfNames =
    rows.length === 1 &&
    !cells.some((cell) => /[\d@]/.test(cell)) &&
    (cells.length > 3 || cells.every(hasSeveralWords));
  return isOneColumn || isOneRowOfNames ? mapNameList(cells) : mapHeaderlessTable(rows, nameOrder);
}

/** Parses cleaned rows from any source. `nameOrder` applies to two name columns with no header. */
export function parseRosterRows(rows: string[][], nameOrder: NameOrder): ParsedRoster {
  const mappedTable = mapRows(rows, nameOrder);
  return { ...mappedTable, students: deriveStudents(mappedTable.table, mappedTable.mapping) };
}
