import FileDown from 'lucide-react-native/icons/file-down';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactElement } from 'react';

import { usePrinting, type DocumentBuilder } from '@/components/usePrinting';
import { useSavedGrades } from '@/components/useSavedGrades';
import type { AssignmentRecords } from '@/domain/entities/classRecords';
import { buildAnswerSheets } from '@/domain/print/buildAnswerSheets';
import { buildAssignmentSheet } from '@/domain/print/buildAssignmentSheet';
import { MenuSheet, type MenuItem } from '@/ui/MenuSheet';

interface AssignmentPrintSheetProps {
  records: AssignmentRecords;
  hasMarks: boolean;
  onClose: () => void;
}

export function AssignmentPrintSheet(props: AssignmentPrintSheetProps): ReactElement {
  const { records, hasMarks, onClose } = props;
  const { assignment } = records;
  const getSavedGrades = useSavedGrades(assignment.classId);
  const { createMenuItems, printDocument, sharePdf } = usePrinting();
  const scoreItems = createMenuItems(async (context) =>
    buildAssignmentSheet(await getSavedGrades(), assignment, context),
  );
  const buildSheets: DocumentBuilder = (context) => buildAnswerSheets(records, context);
  const hasStudents = records.students.some(({ archived }) => !archived);
  const items: MenuItem[] = [
    ...scoreItems.map((item) => ({ ...item, isDisabled: !hasMarks })),
    // Answer sheets are printed before there are marks, while the Export action is disabled.
    {
      label: 'Print named answer sheets',
      description: 'A ruled page each. Print single-sided',
      icon: FilePen,
      isDisabled: !hasStudents,
      onPress: () => printDocument(buildSheets),
    },
    {
      label: 'Share answer sheets as PDF',
      icon: FileDown,
      isDisabled: !hasStudents,
      onPress: () => sharePdf(buildSheets),
    },
  ];
  return (
    <MenuSheet
      title="Assignment sheet"
      subtitle={hasMarks ? 'Every student’s score and grade' : 'Mark a paper first.'}
      items={items}
      onClose={onClose}
    />
  );
}
