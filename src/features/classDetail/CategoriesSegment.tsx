import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { useFormatters } from '@/components/useFormatters';
import { useConcurrentTask } from '@/components/useTask';
import { updateClass } from '@/database/commands/classCommands';
import {
  computeNormalizedWeightPct,
  computeTotalWeightPct,
} from '@/domain/categories/categoryWeights';
import type { Category } from '@/domain/entities/category';
import type { ClassRecords } from '@/domain/entities/classRecords';
import type { GradingRules } from '@/domain/entities/schoolClass';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { RowGroup, Section } from '@/ui/Card';
import type { ChoiceProps } from '@/ui/choice';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { FloatingAction, ScrollContent } from '@/ui/Screen';
import { ChoiceList } from '@/ui/SelectRow';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { CategorySwatch, CategoryWeightBar } from './CategoryWeightBar';

type AveragingMethod = GradingRules['averagingMethod'];

const AVERAGING_OPTIONS: ChoiceProps<AveragingMethod>['options'] = [
  {
    value: 'percent',
    label: 'Each assignment counts equally',
    description: 'A 10-point quiz counts as much as a 100-point test.',
  },
  {
    value: 'points',
    label: 'Bigger assignments count more',
    description: 'A 100-point test counts as much as ten 10-point quizzes.',
  },
];

export function CategoriesSegment({ records }: { records: ClassRecords }): ReactElement {
  const { schoolClass, categories } = records;
  const classId = schoolClass.id;
  const database = useDatabase();
  const navigation = useAppNavigation();
  const runTask = useConcurrentTask();

  function saveAveragingMethod(averagingMethod: AveragingMethod): void {
    runTask(
      () => updateClass(database, classId, { averagingMethod }),
      'That choice was not saved.',
    );
  }

  return (
    <>
      <ScrollContent hasFloatingAction>
        <TotalWeightNotice categories={categories} />
        <Section title="Share of the overall grade">
          <RowGroup>
            <CategoryWeightBar categories={categories} />
            {categories.map((category, index) => (
              <CategoryRow key={category.id} records={records} category={category} index={index} />
            ))}
          </RowGroup>
        </Section>
        <Section title="Within a category">
          <ChoiceList
            options={AVERAGING_OPTIONS}
            value={schoolClass.averagingMethod}
            onChange={saveAveragingMethod}
          />
        </Section>
      </ScrollContent>
      <FloatingAction>
        <Button
          label="Category"
          accessibleName="Add a category"
          icon={Plus}
          shape="floating"
          onPress={() => navigation.navigate('CategoryForm', { classId })}
        />
      </FloatingAction>
    </>
  );
}

interface CategoryRowProps {
  records: ClassRecords;
  category: Category;
  index: number;
}

function CategoryRow({ records, category, index }: CategoryRowProps): ReactElement {
  const { id: categoryId, classId, name, weightPct, dropLowest } = category;
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const assignments = records.assignments.filter((item) => item.categoryId === categoryId);
  const isNormalized = weightPct > 0 && computeTotalWeightPct(records.categories) !== 100;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        formatCount(assignments.length, 'assignment'),
        dropLowest > 0 && `Drops\u00A0lowest\u00A0${dropLowest}`,
      )}
      leading={<CategorySwatch index={index} />}
      trailing={
        <Column align="flex-end">
          <Text variant="headline" isTabular>
            {formatNumber(weightPct)}%
          </Text>
          {isNormalized && (
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
              counts {formatNumber(computeNormalizedWeightPct(category, records.categories))}%
            </Text>
          )}
        </Column>
      }
      hasChevron
      onPress={() => navigation.navigate('CategoryForm', { classId, categoryId })}
    />
  );
}

function TotalWeightNotice({ categories }: { categories: Category[] }): ReactElement | null {
  const { formatNumber } = useFormatters();
  const totalPct = computeTotalWeightPct(categories);
  if (totalPct === 100) return null;
  return (
    <Notice
      tone="warning"
      title={`Weights add up to ${formatNumber(totalPct)}%`}
      message={
        totalPct === 0
          ? 'Nobody has an overall grade until a category has a weight.'
          : 'Grades still work: each weight is scaled so that together they make 100%.'
      }
    />
  );
}
