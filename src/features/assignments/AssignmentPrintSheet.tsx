import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactElement } from 'react';

import { usePrinting } from '@/components/usePrinting';
import { useSavedGrades } from '@/components/useSavedGrades';
import type { AssignmentRecords } from '@/domain/entities/classRecords';
import { buildAssignmentSheet } from '@/domain/print/buildAssignmentSheet';
import { useAppNavigation } from '@/navigation/routes';
import { MenuSheet, type MenuItem } from '@/ui/MenuSheet';

interface AssignmentPrintSheetProps {
  records: AssignmentRecords;
  hasMarks: boolean;
  onClose: () => void;
}

export function AssignmentPrintSheet(props: AssignmentPrintSheetProps): ReactElement {
  const { records, hasMarks, onClose } = props;
  const { assignment } = records;
  const { id: assignmentId, classId } = assignment;
  const navigation = useAppNavigation();
  const getSavedGrades = useSavedGrades(classId);
  const printItems = usePrinting().createMenuItems(async (context) =>
    buildAssignmentSheet(await getSavedGrades(), assignment, context),
  );
  const items: MenuItem[] = [
    ...printItems.map((item) => ({ ...item, isDisabled: !hasMarks })),
    // Answer sheets are printed before there are marks, while the Export action is disabled.
    {
      label: 'Named answer sheets',
      description: 'A ruled page for each student',
      icon: FilePen,
      onPress: () => navigation.navigate('Export', { classId, assignmentId }),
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
