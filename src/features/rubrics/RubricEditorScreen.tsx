import { useState, type ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { reviseAssignmentRubric, saveRubric } from '@/database/commands/rubricCommands';
import { observeAssignmentRecords } from '@/database/queries/assignmentQueries';
import { observeRubric } from '@/database/queries/rubricQueries';
import type { AssignmentRecords } from '@/domain/entities/classRecords';
import type { Rubric } from '@/domain/entities/rubric';
import { formatCount } from '@/domain/format/numbers';
import {
  planRubricRevision,
  type RubricRevision,
  type RubricRevisionPlan,
} from '@/domain/rubrics/planRubricRevision';
import type { ScreenProps } from '@/navigation/routes';
import { RowGroup, Section } from '@/ui/Card';
import { useConfirmation } from '@/ui/ConfirmationProvider';
import { SwitchRow } from '@/ui/ListRow';

import { RubricForm, type RubricFormProps } from './RubricForm';
import { createBlankRubric } from './rubricFormValues';

export function RubricEditorScreen({ route }: ScreenProps<'RubricEditor'>): ReactElement {
  const { assignmentId, rubricId, draft } = route.params;
  if (assignmentId !== undefined) {
    return <AssignmentEditor assignmentId={assignmentId} draft={draft} />;
  }
  if (rubricId !== undefined) return <StoredRubricEditor rubricId={rubricId} />;
  return <ReusableRubricForm draft={draft} />;
}

function StoredRubricEditor({ rubricId }: { rubricId: string }): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observeRubric, rubricId)}>
      {(rubric) => <ReusableRubricForm storedRubric={rubric} />}
    </ScreenQueryBoundary>
  );
}

function AssignmentEditor(props: {
  assignmentId: string;
  draft: Rubric | undefined;
}): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observeAssignmentRecords, props.assignmentId)}>
      {(records) => <AssignmentRubricForm records={records} draft={props.draft} />}
    </ScreenQueryBoundary>
  );
}

interface RubricSources {
  draft?: Rubric;
  storedRubric?: Rubric | null;
}

type InitialRubricProps = Pick<RubricFormProps, 'initialRubric' | 'source'>;

/** Chooses once what the form starts from: `draft`, else `storedRubric`, else a blank rubric. */
function useInitialRubric(
  { draft, storedRubric }: RubricSources,
  blankTitle = '',
): InitialRubricProps {
  const database = useDatabase();
  const [initialProps] = useState((): InitialRubricProps => {
    if (draft) return { source: 'draft', initialRubric: draft };
    if (storedRubric) return { source: 'stored', initialRubric: storedRubric };
    return {
      source: 'blank',
      initialRubric: createBlankRubric(() => database.generateId(), blankTitle),
    };
  });
  return initialProps;
}

function ReusableRubricForm(sources: RubricSources): ReactElement {
  const database = useDatabase();

  async function saveRevision(revision: RubricRevision): Promise<boolean> {
    await saveRubric(database, revision);
    return true;
  }

  return <RubricForm {...useInitialRubric(sources)} onSave={saveRevision} />;
}

function describeChanges({ recalculatedMarks, keptScoreMarks }: RubricRevisionPlan): string {
  const sentences = [
    recalculatedMarks.length > 0 &&
      `${formatCount(recalculatedMarks.length, 'mark')} will be recalculated from the levels you chose.`,
    keptScoreMarks.length > 0 &&
      `${formatCount(keptScoreMarks.length, 'mark keeps its score but no longer matches', 'marks keep their scores but no longer match')} the rubric, until you mark again.`,
    'This cannot be undone.',
  ];
  return sentences.filter(Boolean).join(' ');
}

function AssignmentRubricForm(props: { records: AssignmentRecords; draft?: Rubric }): ReactElement {
  const { assignment, marks } = props.records;
  const database = useDatabase();
  const requestConfirmation = useConfirmation();
  const [isReusable, setIsReusable] = useState(false);
  const initialProps = useInitialRubric(
    { draft: props.draft, storedRubric: assignment.rubric },
    assignment.title,
  );

  async function confirmAndSaveRevision(revision: RubricRevision): Promise<boolean> {
    const plan = planRubricRevision(assignment, revision, marks);
    const changedCount = plan.recalculatedMarks.length + plan.keptScoreMarks.length;
    const isConfirmed =
      changedCount === 0 ||
      (await requestConfirmation({
        title: `Change ${formatCount(changedCount, 'mark')}?`,
        message: describeChanges(plan),
        confirmLabel: 'Save and change marks',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (!isConfirmed) return false;
    await reviseAssignmentRubric(database, assignment.id, revision, { isReusable });
    return true;
  }

  return (
    <RubricForm {...initialProps} assignment={assignment} onSave={confirmAndSaveRevision}>
      <Section footnote="This rubric belongs to this assignment. Changing it affects no other.">
        <RowGroup>
          <SwitchRow title="Also add to my rubrics" isOn={isReusable} onChange={setIsReusable} />
        </RowGroup>
      </Section>
    </RubricForm>
  );
}
