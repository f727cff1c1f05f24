import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { MarkEditorSheet } from '@/components/markEntry/MarkEditorSheet';
import { useSettings } from '@/components/SettingsProvider';
import { useClassGrades } from '@/components/useClassGrades';
import { useFormatters } from '@/components/useFormatters';
import type { ClassRecords } from '@/domain/entities/classRecords';
import { isSameCell } from '@/domain/marks/markAction';
import type { MarkCell } from '@/domain/marks/markCell';
import { useAppNavigation } from '@/navigation/routes';

import type { CellAddress } from './ScoreCell';
import { ScoreGrid } from './ScoreGrid';

function findMarkCell(records: ClassRecords, address: CellAddress): MarkCell | null {
  const student = records.students.find(({ id }) => id === address.studentId);
  const assignment = records.assignments.find(({ id }) => id === address.assignmentId);
  if (!student || !assignment) return null;
  const attempts = records.marks.filter((mark) => isSameCell(mark, address));
  return { schoolClass: records.schoolClass, student, assignment, attempts };
}

/** Connects the grid to the keypad and to the screens that its cells open. */
export function EditableGrid({ records }: { records: ClassRecords }): ReactElement {
  const navigation = useAppNavigation();
  const grades = useClassGrades(records);
  const formatters = useFormatters();
  const { areMarksHidden } = useSettings();
  // The selection outlasts the editor, so that the teacher can find the last edit.
  const [selectedCell, setSelectedCell] = useState<CellAddress | null>(null);
  const [isEditing, setIsEditing] = useState(false);

  const data = useMemo(
    () => ({ grades, formatters, areMarksHidden }),
    [grades, formatters, areMarksHidden],
  );
  const editCell = useCallback((address: CellAddress) => {
    setSelectedCell(address);
    setIsEditing(true);
  }, []);
  const navigationCallbacks = useMemo(
    () => ({
      onOpenStudent: (studentId: string) => navigation.navigate('StudentHistory', { studentId }),
      onOpenGrade: (studentId: string) => navigation.navigate('GradeBreakdown', { studentId }),
      onOpenAssignment: (assignmentId: string) =>
        navigation.navigate('AssignmentDetail', { assignmentId }),
    }),
    [navigation],
  );

  const editedCell = isEditing && selectedCell && findMarkCell(records, selectedCell);
  return (
    <>
      <ScoreGrid
        data={data}
        selectedCell={selectedCell}
        onPressCell={editCell}
        {...navigationCallbacks}
      />
      {editedCell && (
        <MarkEditorSheet
          cell={editedCell}
          onOpenDetails={() => navigation.navigate('MarkDetail', selectedCell)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
