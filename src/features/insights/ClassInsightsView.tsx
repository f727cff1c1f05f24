import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo, type ReactElement } from 'react';

import { useSettings } from '@/components/SettingsProvider';
import { useClassGrades } from '@/components/useClassGrades';
import { useFormatters } from '@/components/useFormatters';
import type { ClassRecords } from '@/domain/entities/classRecords';
import { getAssignmentScale } from '@/domain/grading/gradingSystems';
import { computeClassInsights } from '@/domain/statistics/computeClassInsights';
import { useDetailPane } from '@/navigation/routes';
import { IconAvatar } from '@/ui/Avatar';
import { RowGroup, Section } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { ScrollContent } from '@/ui/Screen';
import { SelectRow } from '@/ui/SelectRow';

import { DistributionCard } from './DistributionCard';
import { MissRateSection } from './MissRateSection';
import { NoMarksState } from './NoMarksState';
import { OutstandingWorkPreview } from './OutstandingWorkPreview';
import { PagedRowGroup } from './PagedRowGroup';
import { StudentPercentageRow } from './StudentResultRow';

const OVERALL_TITLE = 'Overall grade';
const INITIAL_FLAGGED_COUNT = 5;

export function ClassInsightsView({ records }: { records: ClassRecords }): ReactElement {
  const { schoolClass, assignments } = records;
  const { thresholdPct } = schoolClass;
  const { selectedRoute, openDetail, listFilter, setListFilter } = useDetailPane();
  const { areMarksHidden } = useSettings();
  const { formatNumber, formatDate } = useFormatters();
  const grades = useClassGrades(records);

  // A deleted assignment falls back to the overall grade.
  const { assignmentId: chosenAssignmentId = null } = listFilter;
  const assignment = assignments.find(({ id }) => id === chosenAssignmentId);
  const assignmentId = assignment === undefined ? null : chosenAssignmentId;
  const insights = useMemo(
    () => computeClassInsights(grades, assignmentId),
    [grades, assignmentId],
  );

  const scale = assignment ? getAssignmentScale(assignment, schoolClass) : schoolClass;
  const hasPercentages = insights.gradedCount > 0;
  const hasAnyMark = records.marks.length > 0;
  const selectedStudentId =
    selectedRoute?.name === 'StudentHistory' ? selectedRoute.params.studentId : undefined;
  const scopeOptions = [
    { value: null, label: OVERALL_TITLE },
    ...[...assignments].reverse().map(({ id, title, dueDate }) => ({
      value: id,
      label: title,
      description: dueDate === null ? undefined : `Due ${formatDate(dueDate)}`,
    })),
  ];

  function openStudent(studentId: string): void {
    openDetail({ name: 'StudentHistory', params: { studentId } });
  }

  return (
    <ScrollContent>
      {(hasAnyMark || assignment) && (
        <RowGroup>
          <SelectRow
            label="Results for"
            options={scopeOptions}
            value={assignmentId}
            onChange={(value) => setListFilter({ ...listFilter, assignmentId: value ?? undefined })}
          />
        </RowGroup>
      )}
      {!hasPercentages && <NoMarksState records={records} assignmentId={assignmentId} />}
      {hasPercentages && areMarksHidden && (
        <RowGroup>
          <ListRow
            title="Marks are hidden"
            subtitle="Tap the eye above to see the averages, the spread and who needs help."
            leading={<IconAvatar icon={EyeOff} />}
          />
        </RowGroup>
      )}
      {hasPercentages && !areMarksHidden && (
        <>
          <DistributionCard
            insights={insights}
            scopeTitle={assignment?.title ?? OVERALL_TITLE}
            scale={scale}
            thresholdPct={thresholdPct}
            onOpenStudent={openStudent}
          />
          <MissRateSection missRates={insights.missRates} onOpenStudent={openStudent} />
          <Section title="Needs help">
            {insights.flaggedStudents.length === 0 && (
              <RowGroup>
                <ListRow
                  title={`Nobody is below ${formatNumber(thresholdPct)}%`}
                  leading={<IconAvatar icon={CircleCheck} tone="success" />}
                />
              </RowGroup>
            )}
            <PagedRowGroup
              items={insights.flaggedStudents}
              initialCount={INITIAL_FLAGGED_COUNT}
              renderRow={(member) => (
                <StudentPercentageRow
                  key={member.student.id}
                  {...member}
                  scale={scale}
                  isFlagged
                  isSelected={member.student.id === selectedStudentId}
                  onOpenStudent={openStudent}
                />
              )}
            />
          </Section>
        </>
      )}
      {hasAnyMark && <OutstandingWorkPreview records={records} onOpenStudent={openStudent} />}
    </ScrollContent>
  );
}
