import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import School from 'lucide-react-native/icons/school';
import type { ReactElement } from 'react';

import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useCsvSharing } from '@/components/useCsvSharing';
import { useQuery } from '@/components/useQuery';
import { useSavedGrades } from '@/components/useSavedGrades';
import { observeExportRecords, type ExportRecords } from '@/database/queries/exportQueries';
import { buildAssignmentCsv } from '@/domain/export/buildAssignmentCsv';
import { buildClassCsv } from '@/domain/export/buildClassCsv';
import type { SchoolSystem } from '@/domain/export/listExportWarnings';
import { listMarkedAssignments } from '@/domain/export/markedAssignments';
import { joinDetails } from '@/domain/format/descriptions';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { RowGroup, Section } from '@/ui/Card';
import { LargeHeader } from '@/ui/Header';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { AssignmentPrintouts } from './AssignmentPrintouts';
import { ClassPrintouts } from './ClassPrintouts';
import { CopyColumnRow } from './CopyColumnRow';
import { ExportRow } from './ExportRow';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const { classId, assignmentId = null } = route.params;
  return (
    <ScreenQueryBoundary query={useQuery(observeExportRecords, classId, assignmentId)}>
      {(exportRecords) => <ExportOptions {...exportRecords} />}
    </ScreenQueryBoundary>
  );
}

function ExportOptions({ records, assignment }: ExportRecords): ReactElement {
  const { id: classId, name, term } = records.schoolClass;
  const navigation = useAppNavigation();
  const { decimalSeparator } = useServices().locale;
  const getSavedGrades = useSavedGrades(classId);
  const { shareCsv, isSharing } = useCsvSharing();
  const markedAssignments = listMarkedAssignments(records);
  const hasMarks = assignment
    ? markedAssignments.includes(assignment)
    : markedAssignments.length > 0;

  function exportCsv(): void {
    shareCsv([name, assignment?.title ?? term], async () => {
      const grades = await getSavedGrades();
      return assignment
        ? buildAssignmentCsv(grades, assignment, decimalSeparator)
        : buildClassCsv(grades, decimalSeparator);
    });
  }

  function openSystemExport(system: SchoolSystem): void {
    navigation.navigate('SchoolSystemExport', { system, classId, assignmentId: assignment?.id });
  }

  const subtitle = assignment ? joinDetails(assignment.title, name) : joinDetails(name, term);
  return (
    <Screen header={<LargeHeader title="Export and print" subtitle={subtitle} />}>
      {!hasMarks && (
        <Notice title="No marks yet" message="Enter a mark, then export it from here." />
      )}
      <Section title="Spreadsheet">
        <RowGroup>
          <ExportRow
            title={assignment ? 'Standard CSV' : 'Class CSV'}
            subtitle={
              assignment
                ? 'Scores, grades, statuses and standings'
                : 'Assignments, categories and totals'
            }
            icon={FileSpreadsheet}
            isDisabled={!hasMarks}
            isBusy={isSharing}
            onPress={exportCsv}
          />
          <CopyColumnRow classId={classId} assignment={assignment} isDisabled={!hasMarks} />
        </RowGroup>
      </Section>
      <Section title="Print or PDF">
        {assignment ? (
          <AssignmentPrintouts records={records} assignment={assignment} hasMarks={hasMarks} />
        ) : (
          <ClassPrintouts records={records} hasMarks={hasMarks} />
        )}
      </Section>
      <Section title="School system">
        <RowGroup>
          <ExportRow
            title="Canvas"
            subtitle="A file to import into its gradebook"
            icon={School}
            isDisabled={!hasMarks}
            hasChevron
            onPress={() => openSystemExport('Canvas')}
          />
          <ExportRow
            title="Moodle"
            subtitle="A file to import into its gradebook"
            icon={GraduationCap}
            isDisabled={!hasMarks}
            hasChevron
            onPress={() => openSystemExport('Moodle')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
