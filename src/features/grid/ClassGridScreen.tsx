import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { HideMarksButton } from '@/components/HideMarksButton';
import { PrintButton } from '@/components/PrintButton';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { UndoButton } from '@/components/UndoButton';
import { useQuery } from '@/components/useQuery';
import { useSavedGrades } from '@/components/useSavedGrades';
import { observeClassRecords } from '@/database/queries/classQueries';
import type { ClassRecords } from '@/domain/entities/classRecords';
import { describeClass, joinDetails } from '@/domain/format/descriptions';
import { buildClassGrid } from '@/domain/print/buildClassGrid';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { CompactHeader, LargeHeader, useIsHeaderWide } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';
import { RADII, SPACING } from '@/ui/theme';
import { useIsTwoPane } from '@/ui/useIsTwoPane';

import { EditableGrid } from './EditableGrid';

export function ClassGridScreen({ route }: ScreenProps<'ClassGrid'>): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observeClassRecords, route.params.classId)}>
      {(records) => <ClassGrid records={records} />}
    </ScreenQueryBoundary>
  );
}

function ClassGrid({ records }: { records: ClassRecords }): ReactElement {
  const { schoolClass, students, assignments } = records;
  const classId = schoolClass.id;
  const navigation = useAppNavigation();
  const isTwoPane = useIsTwoPane();
  const isHeaderWide = useIsHeaderWide();
  const getSavedGrades = useSavedGrades(classId);
  const titles = { title: schoolClass.name, subtitle: describeClass(schoolClass, students) };
  const openExport = (): void => navigation.navigate('Export', { classId });
  const openAssignmentForm = (): void => navigation.navigate('AssignmentForm', { classId });

  if (students.every((student) => student.archived)) {
    const openStudentForm = (): void => navigation.navigate('AddStudents', { classId });
    return (
      <Screen header={<LargeHeader {...titles} />}>
        <EmptyState
          icon={Users}
          title="No students yet"
          message="Each student gets a row here, with their marks and overall grade."
          action={<Button label="Add students" icon={Plus} onPress={openStudentForm} />}
        />
      </Screen>
    );
  }
  if (assignments.length === 0) {
    return (
      <Screen header={<LargeHeader {...titles} />}>
        <EmptyState
          icon={ClipboardList}
          title="No assignments yet"
          message="Each assignment gets a column here. Tap any cell to enter a mark."
          action={<Button label="Add an assignment" icon={Plus} onPress={openAssignmentForm} />}
        />
      </Screen>
    );
  }

  const tabletActions = (
    <>
      <HideMarksButton />
      <PrintButton
        title="Class grid"
        isDisabled={records.marks.length === 0}
        buildDocument={async (context) => buildClassGrid(await getSavedGrades(), context)}
      />
      <IconButton icon={Share} label="Export" onPress={openExport} />
      <Button
        label="Assignment"
        accessibleName="Add an assignment"
        icon={Plus}
        shape="compact"
        style={{ borderRadius: RADII.pill }}
        onPress={openAssignmentForm}
      />
    </>
  );
  // A phone keeps its header to one line for more rows, and has the actions beside Undo.
  const header = isTwoPane ? (
    <LargeHeader {...titles} actions={tabletActions} isSingleRow={isHeaderWide} />
  ) : (
    <CompactHeader
      title={schoolClass.name}
      subtitle={joinDetails(schoolClass.term, schoolClass.section)}
      exit="back"
      actions={<HideMarksButton />}
    />
  );
  const footer = (
    <Row gap="sm">
      <UndoButton filter={{ classId }} isHiddenWhenEmpty={isTwoPane} />
      {!isTwoPane && (
        <>
          <IconButton icon={Share} label="Export and print" onPress={openExport} />
          <IconButton
            icon={Plus}
            label="Add an assignment"
            variant="primary"
            onPress={openAssignmentForm}
          />
        </>
      )}
    </Row>
  );
  return (
    <Screen layout="fill" isFullWidth header={header} footer={footer}>
      <Column isFlexible style={isTwoPane && { paddingHorizontal: SPACING.lg }}>
        <EditableGrid records={records} />
      </Column>
    </Screen>
  );
}
