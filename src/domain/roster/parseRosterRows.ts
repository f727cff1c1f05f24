import { deriveStudents, isRoundedId } from './deriveStudents';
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
  const { table, mapping, warnings } = mapRows(rows, nameOrder);
  const hasRoundedIds = table.rows.some((row) =>
    mapping.idColumnIndexes.some((index) => isRoundedId(row[index])),
  );
  if (hasRoundedIds)
    warnings.push('IDs that a spreadsheet shortened, such as 1.23E+11, were left out.');
  return { students: deriveStudents(table, mapping), table, mapping, warnings };
}
