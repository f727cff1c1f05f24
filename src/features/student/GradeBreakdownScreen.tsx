import { useMemo, useState, type ReactElement } from 'react';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useSettings } from '@/components/SettingsProvider';
import { useFormatters } from '@/components/useFormatters';
import { useQuery } from '@/components/useQuery';
import { observeStudentRecords } from '@/database/queries/historyQueries';
import {
  buildGradeBreakdown,
  type CategoryBreakdown,
  type StudentRecords,
} from '@/domain/history/buildGradeBreakdown';
import type { ScreenProps } from '@/navigation/routes';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/ChipGroup';
import { ListRow } from '@/ui/ListRow';
import { ProgressBar } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { explainCategory, explainRules, explainWeights } from './explanations';
import { GroupedList, type ListGroup } from './GroupedList';
import { MarkRow } from './MarkRow';
import { OverallGrade } from './OverallGrade';
import { ParentViewRow } from './ParentViewRow';
import { StudentHeader } from './StudentHeader';

export function GradeBreakdownScreen({ route }: ScreenProps<'GradeBreakdown'>): ReactElement {
  const { studentId, categoryId = null } = route.params;
  return (
    <ScreenQueryBoundary query={useQuery(observeStudentRecords, studentId)}>
      {(records) => <Breakdown records={records} initialCategoryId={categoryId} />}
    </ScreenQueryBoundary>
  );
}

interface BreakdownProps {
  records: StudentRecords;
  initialCategoryId: string | null;
}

function Breakdown({ records, initialCategoryId }: BreakdownProps): ReactElement {
  const { schoolClass, students } = records;
  const currentDate = useCurrentDate();
  const formatters = useFormatters();
  const [categoryId, setCategoryId] = useState(initialCategoryId);
  const { overallPct, categories } = useMemo(
    () => buildGradeBreakdown(records, currentDate),
    [records, currentDate],
  );
  const note =
    overallPct === null
      ? 'The grade appears once work in a weighted category is marked.'
      : explainWeights(categories);

  const listHeader = (
    <Column gap="md">
      <ParentViewRow />
      <Card>
        <OverallGrade overallPct={overallPct} schoolClass={schoolClass} />
        {categories.map((breakdown) => (
          <CategoryShare key={breakdown.category.id} breakdown={breakdown} />
        ))}
        {note !== undefined && (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        )}
      </Card>
      {categories.length > 1 && (
        <ChipGroup
          label="Category"
          options={[
            { value: null, label: 'All marks' },
            ...categories.map(({ category }) => ({ value: category.id, label: category.name })),
          ]}
          value={categoryId}
          onChange={setCategoryId}
        />
      )}
    </Column>
  );
  const markGroups = categories
    .filter(({ category }) => categoryId === null || category.id === categoryId)
    .map(({ category, marks }): ListGroup => ({
      key: category.id,
      title: category.name,
      rows:
        marks.length === 0
          ? [
              {
                key: 'empty',
                content: <ListRow title="No assignments yet" titleColor="textSecondary" />,
              },
            ]
          : marks.map((mark) => ({
              key: mark.assignment.id,
              content: <MarkRow mark={mark} records={records} />,
            })),
    }));
  const ruleGroup = {
    title: 'Class rules',
    rows: explainRules(schoolClass, formatters).map(({ title, explanation }) => ({
      key: title,
      content: <ListRow title={title} subtitle={explanation} />,
    })),
  };

  return (
    <Screen
      layout="fill"
      header={<StudentHeader student={students[0]} subtitle="Grade breakdown" />}
    >
      <GroupedList header={listHeader} groups={[...markGroups, ruleGroup]} />
    </Screen>
  );
}

function CategoryShare({ breakdown }: { breakdown: CategoryBreakdown }): ReactElement {
  const { category, percent } = breakdown;
  const formatters = useFormatters();
  const { areMarksHidden } = useSettings();
  return (
    <Column gap="xs" accessible>
      <Row gap="md" justify="space-between">
        <Text variant="bodyMedium" style={{ flexShrink: 1 }}>
          {category.name}
        </Text>
        <Text variant="headline" isTabular>
          {formatters.formatPercent(percent)}
        </Text>
      </Row>
      <ProgressBar ratio={areMarksHidden ? 0 : (percent ?? 0) / 100} />
      <Text variant="caption" color="textSecondary">
        {explainCategory(breakdown, formatters)}
      </Text>
    </Column>
  );
}
