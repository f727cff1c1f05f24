import type { ReactElement } from 'react';

import { joinDetails } from '@/domain/format/descriptions';
import type { ColumnMapping, RosterTable } from '@/domain/roster/rosterTypes';
import { RowGroup, Section } from '@/ui/Card';
import type { ChoiceProps } from '@/ui/choice';
import { SelectRow } from '@/ui/SelectRow';

const SAMPLE_ROW_COUNT = 2;
const SAMPLE_LENGTH = 60;

interface ImportColumnsProps {
  table: RosterTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

function getColumnOptions({ headers, rows }: RosterTable): ChoiceProps<number>['options'] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return (rows[0] ?? []).map((_cell, columnIndex) => ({
    value: columnIndex,
    label: headers?.[columnIndex] || `Column ${columnIndex + 1}`,
    description: joinDetails(...sampleRows.map((row) => row[columnIndex]?.slice(0, SAMPLE_LENGTH))),
  }));
}

/** Chooses the name and id columns. Renders nothing for a table with one column. */
export function ImportColumns(props: ImportColumnsProps): ReactElement | null {
  const { table, mapping, onChange } = props;
  const options = getColumnOptions(table);
  if (options.length < 2) return null;

  const { nameColumns, idColumnIndexes } = mapping;
  const isSplit = nameColumns.kind === 'split';
  const nameIndex = isSplit ? nameColumns.givenColumnIndex : nameColumns.columnIndex;
  const familyIndex = isSplit ? nameColumns.familyColumnIndex : null;
  const filledIdIndex = idColumnIndexes.find((index) => table.rows.some((row) => row[index]));

  function setNameColumns(givenColumnIndex: number, familyColumnIndex: number | null): void {
    onChange({
      ...mapping,
      nameColumns:
        familyColumnIndex === null
          ? { kind: 'full', columnIndex: givenColumnIndex }
          : { kind: 'split', givenColumnIndex, familyColumnIndex },
    });
  }

  return (
    <Section title="Columns" footnote="Only names and IDs are saved.">
      <RowGroup>
        <SelectRow
          label={isSplit ? 'Given name' : 'Name'}
          options={options}
          value={nameIndex}
          onChange={(index) => setNameColumns(index, familyIndex)}
        />
        <SelectRow<number | null>
          label="Family name"
          options={[{ value: null, label: 'Same column' }, ...options]}
          value={familyIndex}
          onChange={(index) => setNameColumns(nameIndex, index)}
        />
        <SelectRow<number | null>
          label="Student ID"
          options={[{ value: null, label: 'None' }, ...options]}
          value={filledIdIndex ?? idColumnIndexes[0] ?? null}
          onChange={(index) =>
            onChange({ ...mapping, idColumnIndexes: index === null ? [] : [index] })
          }
        />
      </RowGroup>
    </Section>
  );
}
