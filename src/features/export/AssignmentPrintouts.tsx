import FilePen from 'lucide-react-native/icons/file-pen';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { useSavedGrades } from '@/components/useSavedGrades';
import type { Assignment } from '@/domain/entities/assignment';
import type { ClassRecords } from '@/domain/entities/classRecords';
import { buildAnswerSheets } from '@/domain/print/buildAnswerSheets';
import { buildAssignmentSheet } from '@/domain/print/buildAssignmentSheet';
import { RowGroup } from '@/ui/Card';

import { PrintoutRow } from './ExportRow';

interface AssignmentPrintoutsProps {
  records: ClassRecords;
  assignment: Assignment;
  hasMarks: boolean;
}

export function AssignmentPrintouts(props: AssignmentPrintoutsProps): ReactElement {
  const { records, assignment, hasMarks } = props;
  const getSavedGrades = useSavedGrades(assignment.classId);
  return (
    <RowGroup>
      <PrintoutRow
        title="Assignment sheet"
        subtitle="Every student’s score and grade"
        icon={ListChecks}
        isDisabled={!hasMarks}
        buildDocument={async (context) =>
          buildAssignmentSheet(await getSavedGrades(), assignment, context)
        }
      />
      <PrintoutRow
        title="Named answer sheets"
        subtitle="A ruled page each, so that scans match by printed name"
        advice="Print single-sided, so that each student has their own sheet."
        icon={FilePen}
        isDisabled={records.students.every(({ archived }) => archived)}
        buildDocument={(context) => buildAnswerSheets({ ...records, assignment }, context)}
      />
    </RowGroup>
  );
}
