import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactElement } from 'react';

import type { CommentStyle } from '@/ai/requestReportComment';
import { AiFailureScreen } from '@/components/ai/AiFailureViews';
import { useAiEntryStatus } from '@/components/ai/useAiEntryStatus';
import { useDatabase } from '@/components/DatabaseContext';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useClassGrades } from '@/components/useClassGrades';
import { useQuery } from '@/components/useQuery';
import { saveCommentDraft } from '@/database/commands/reportCommentCommands';
import {
  observeCommentedClass,
  type CommentedClass,
} from '@/database/queries/reportCommentQueries';
import { listCommentEntries, listDraftableStudents } from '@/domain/comments/commentEntries';
import { formatCount } from '@/domain/format/numbers';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState, LoadingState } from '@/ui/EmptyState';
import { CompactHeader } from '@/ui/Header';
import { LIST_PADDING, Screen } from '@/ui/Screen';
import { useDiscardGuard } from '@/ui/useDiscardGuard';
import { VirtualList } from '@/ui/VirtualList';

import { CommentDraftCard } from './CommentDraftCard';
import { CommentDraftProgress } from './CommentDraftProgress';
import { CommentStyleForm } from './CommentStyleForm';
import { useCommentDrafts, type CommentDraft } from './useCommentDrafts';

export function CommentDraftsScreen({ route }: ScreenProps<'ReportCommentDrafts'>): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observeCommentedClass, route.params.classId)}>
      {(commentedClass) => <CommentDrafts {...commentedClass} />}
    </ScreenQueryBoundary>
  );
}

function CommentDrafts({ records, comments }: CommentedClass): ReactElement {
  const classId = records.schoolClass.id;
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { status: availability, checkAgain } = useAiEntryStatus();
  const grades = useClassGrades(records);
  const [style, setStyle] = useState<CommentStyle>();
  const { drafts, requestDrafts, stopDrafting, closeDraft } = useCommentDrafts(grades);
  const draftableStudents = useMemo(
    () => listDraftableStudents(grades, listCommentEntries(grades, comments)),
    [grades, comments],
  );

  const draftableIds = new Set(draftableStudents.map(({ id }) => id));
  const approvedTextsByStudentId = new Map(
    comments.filter(({ approved }) => approved).map(({ studentId, text }) => [studentId, text]),
  );

  /** False once the student has received a comment, or has left the class. */
  function isOpen({ student, state }: CommentDraft): boolean {
    return state.status !== 'reviewed' && draftableIds.has(student.id);
  }

  function isApproved({ student, state }: CommentDraft): boolean {
    return state.status === 'ready' && approvedTextsByStudentId.get(student.id) === state.text;
  }

  const openDrafts = drafts.filter(isOpen);
  // An approved card stays. Otherwise a double tap would approve the unread card that moves up.
  const listedDrafts = drafts.filter((draft) => isOpen(draft) || isApproved(draft));
  const readyCount = openDrafts.filter(({ state }) => state.status === 'ready').length;
  useDiscardGuard(readyCount > 0, {
    title: `Discard ${formatCount(readyCount, 'draft')}?`,
    message: 'Only the comments that you approve are kept.',
    cancelLabel: 'Keep reviewing',
  });

  async function approveDraft({ student, state }: CommentDraft): Promise<void> {
    if (state.status !== 'ready') return;
    const { text, marksFingerprint } = state;
    await saveCommentDraft(database, student.id, { text, marksFingerprint });
  }

  function editDraft({ student, state }: CommentDraft): void {
    navigation.navigate('ReportCommentEditor', {
      classId,
      studentId: student.id,
      isDraftEdit: true,
      draftText: state.status === 'ready' ? state.text : undefined,
    });
  }

  function startDrafting(chosenStyle: CommentStyle): void {
    setStyle(chosenStyle);
    requestDrafts(draftableStudents, chosenStyle);
  }

  const header = <CompactHeader title="Draft comments" subtitle={records.schoolClass.name} />;

  if (style === undefined) {
    if (availability === 'checking') {
      return (
        <Screen header={header}>
          <LoadingState />
        </Screen>
      );
    }
    if (availability === 'available') {
      return (
        <CommentStyleForm
          header={header}
          studentCount={draftableStudents.length}
          onSubmit={startDrafting}
        />
      );
    }
    return (
      <AiFailureScreen
        failure={availability}
        taskKind="draft"
        header={header}
        manualAction={{ label: 'Write them myself', onPress: navigation.goBack }}
        onRetry={checkAgain}
      />
    );
  }

  if (openDrafts.length === 0) {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <EmptyState
          icon={Check}
          tone="success"
          title="All drafts reviewed"
          message="The ones you kept are with your report comments."
        />
      </Screen>
    );
  }

  return (
    <Screen layout="fill" header={header}>
      <VirtualList
        data={listedDrafts}
        keyExtractor={({ student }) => student.id}
        contentContainerStyle={LIST_PADDING}
        ListHeaderComponent={
          <CommentDraftProgress
            drafts={openDrafts}
            totalCount={drafts.length}
            onStop={stopDrafting}
            onRetry={(students) => requestDrafts(students, style)}
          />
        }
        renderItem={({ item }) => (
          <CommentDraftCard
            draft={item}
            grades={grades}
            isApproved={isApproved(item)}
            onApprove={() => approveDraft(item)}
            onEdit={() => editDraft(item)}
            onDiscard={() => closeDraft(item.student)}
            onRetry={() => requestDrafts([item.student], style)}
          />
        )}
      />
    </Screen>
  );
}
