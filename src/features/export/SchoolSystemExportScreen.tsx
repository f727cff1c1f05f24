import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactElement } from 'react';

import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useClassGrades } from '@/components/useClassGrades';
import { useCsvSharing } from '@/components/useCsvSharing';
import { useFormatters } from '@/components/useFormatters';
import { useQuery } from '@/components/useQuery';
import { useSavedGrades } from '@/components/useSavedGrades';
import { observeExportRecords, type ExportRecords } from '@/database/queries/exportQueries';
import type { Assignment } from '@/domain/entities/assignment';
import { buildCanvasCsv } from '@/domain/export/canvasExport';
import { listExportWarnings, type SchoolSystem } from '@/domain/export/listExportWarnings';
import { listMarkedAssignments } from '@/domain/export/markedAssignments';
import { buildMoodleCsv, planMoodleRoster } from '@/domain/export/moodleExport';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { RowSurface, SectionTitle } from '@/ui/Card';
import { CompactHeader } from '@/ui/Header';
import { ChoiceRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { LIST_PADDING, Screen } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { VirtualList } from '@/ui/VirtualList';

const CSV_BUILDERS = { Canvas: buildCanvasCsv, Moodle: buildMoodleCsv };

const UNSCORED_WORK_TEXTS = {
  Canvas: 'Excused work is written as EX.',
  Moodle: 'Excused and unmarked work is written as no grade.',
};

export function SchoolSystemExportScreen({
  route,
}: ScreenProps<'SchoolSystemExport'>): ReactElement {
  const { system, classId, assignmentId = null } = route.params;
  return (
    <ScreenQueryBoundary query={useQuery(observeExportRecords, classId, assignmentId)}>
      {(exportRecords) => <SchoolSystemExport system={system} {...exportRecords} />}
    </ScreenQueryBoundary>
  );
}

function SchoolSystemExport(props: ExportRecords & { system: SchoolSystem }): ReactElement {
  const { system, records, assignment } = props;
  const { schoolClass, students } = records;
  const grades = useClassGrades(records);
  const getSavedGrades = useSavedGrades(schoolClass.id);
  const { shareCsv, isSharing } = useCsvSharing();
  const { formatDate, formatNumber } = useFormatters();
  const assignments = useMemo(() => listMarkedAssignments(records), [records]);
  const reversedAssignments = useMemo(() => [...assignments].reverse(), [assignments]);
  const [selectedIds, setSelectedIds] = useState(() =>
    assignment ? [assignment.id] : assignments.map(({ id }) => id),
  );

  const selectedAssignments = assignments.filter(({ id }) => selectedIds.includes(id));
  const isAllSelected = selectedAssignments.length === assignments.length;
  const warnings = listExportWarnings(system, grades, selectedAssignments);
  const hasRows = system === 'Canvas' || planMoodleRoster(students).includedStudents.length > 0;

  function toggleAssignment({ id }: Assignment): void {
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }

  function exportCsv(): void {
    shareCsv([system, schoolClass.name], async () =>
      CSV_BUILDERS[system](await getSavedGrades(), selectedAssignments),
    );
  }

  const listHeader = (
    <Column gap="sm" style={{ paddingBottom: SPACING.sm }}>
      <Notice
        title="Scores are points after late penalties"
        message={`If ${system} has its own late penalty, it may apply that as well. ${UNSCORED_WORK_TEXTS[system]}`}
      />
      {warnings.map((warning) => (
        <Notice key={warning.title} {...warning} tone="warning" icon={TriangleAlert} />
      ))}
      <Row justify="space-between" isWrapping>
        <SectionTitle title="Assignments with marks" />
        <Button
          label={isAllSelected ? 'Select none' : 'Select all'}
          variant="tinted"
          shape="compact"
          onPress={() => setSelectedIds(isAllSelected ? [] : assignments.map(({ id }) => id))}
        />
      </Row>
    </Column>
  );

  // The warnings scroll out of view in a long list, so the footer repeats their titles.
  const footer = (
    <>
      {warnings.length > 0 && (
        <Text variant="caption" color="warning" align="center" numberOfLines={2}>
          {joinDetails(...warnings.map(({ title }) => title))}
        </Text>
      )}
      <Button
        label={
          selectedAssignments.length === 0
            ? 'Select an assignment'
            : `Export ${formatCount(selectedAssignments.length, 'assignment')}`
        }
        icon={Share}
        isDisabled={selectedAssignments.length === 0 || !hasRows}
        isBusy={isSharing}
        onPress={exportCsv}
      />
    </>
  );

  return (
    <Screen
      layout="fill"
      header={
        <CompactHeader title={`Export to ${system}`} subtitle={schoolClass.name} exit="back" />
      }
      footer={footer}
    >
      <VirtualList
        data={reversedAssignments}
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        contentContainerStyle={LIST_PADDING}
        ListHeaderComponent={listHeader}
        renderItem={({ item, index }) => (
          <RowSurface isFirst={index === 0} isLast={index === assignments.length - 1}>
            <ChoiceRow
              role="checkbox"
              title={item.title}
              subtitle={joinDetails(
                `Out of ${formatNumber(item.maxPoints)}`,
                item.dueDate && formatDate(item.dueDate),
              )}
              isChecked={selectedIds.includes(item.id)}
              onPress={() => toggleAssignment(item)}
            />
          </RowSurface>
        )}
      />
    </Screen>
  );
}
