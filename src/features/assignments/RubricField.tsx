import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import { useFormatters } from '@/components/useFormatters';
import { useQuery } from '@/components/useQuery';
import { observeRubrics } from '@/database/queries/rubricQueries';
import { formatPoints } from '@/domain/assignments/formatPoints';
import type { Rubric } from '@/domain/entities/rubric';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import { getRubricMaximum } from '@/domain/rubrics/rubricScore';
import { useAppNavigation } from '@/navigation/routes';
import { ListRow } from '@/ui/ListRow';
import { SelectRow } from '@/ui/SelectRow';

const NO_RUBRIC_INDEX = -1;

interface RubricFieldProps {
  rubric: Rubric | null;
  /** The copy that the assignment has stored. */
  savedRubric: Rubric | null;
  onChange: (rubric: Rubric | null) => void;
}

/**
 * Chooses between no rubric, the assignment's own copy and the reusable rubrics. With none to choose
 * from, it offers the rubric editor, and then selects the first rubric that is saved.
 */
export function RubricField({ rubric, savedRubric, onChange }: RubricFieldProps): ReactElement {
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const query = useQuery(observeRubrics);
  const reusableRubrics = query.data ?? [];
  const hasOpenedEditorRef = useRef(false);
  // A copy keeps its id when either side is edited, so rubrics are compared by content.
  const rubrics = [savedRubric, ...reusableRubrics, rubric]
    .filter((candidate) => candidate !== null)
    .filter(
      (candidate, index, all) => all.findIndex((other) => isEqual(other, candidate)) === index,
    );

  const selectCreatedRubric = useEffectEvent((createdRubric: Rubric | undefined) => {
    if (!hasOpenedEditorRef.current || createdRubric === undefined) return;
    hasOpenedEditorRef.current = false;
    onChange(createdRubric);
  });
  useEffect(() => selectCreatedRubric(query.data?.[0]), [query.data]);

  function openEditor(): void {
    hasOpenedEditorRef.current = true;
    navigation.navigate('RubricEditor', {});
  }

  if (query.status === 'ready' && rubrics.length === 0) {
    return <ListRow title="Create a rubric" hasChevron onPress={openEditor} />;
  }

  const options = rubrics.map((candidate, index) => ({
    value: index,
    label: candidate.title,
    description: joinDetails(
      candidate === savedRubric && 'This assignment’s copy',
      formatCount(candidate.criteria.length, 'criterion', 'criteria'),
      formatPoints(getRubricMaximum(candidate), formatNumber),
    ),
  }));
  return (
    <SelectRow
      label="Rubric"
      options={[{ value: NO_RUBRIC_INDEX, label: 'None' }, ...options]}
      value={rubrics.findIndex((candidate) => isEqual(candidate, rubric))}
      onChange={(index) => onChange(rubrics[index] ?? null)}
    />
  );
}
