import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactElement } from 'react';

import { AiButton } from '@/components/ai/AiButton';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useSettings } from '@/components/SettingsProvider';
import { useClassGrades } from '@/components/useClassGrades';
import { useQuery } from '@/components/useQuery';
import {
  observeCommentedClass,
  type CommentedClass,
} from '@/database/queries/reportCommentQueries';
import {
  describeOutdatedComments,
  listCommentEntries,
  listDraftableStudents,
  type CommentEntry,
} from '@/domain/comments/commentEntries';
import { formatStudentName } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Card, RowSurface } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { LargeHeader } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { ProgressBar } from '@/ui/Progress';
import { LIST_PADDING, Screen } from '@/ui/Screen';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { VirtualList } from '@/ui/VirtualList';

import { CommentOutputMenu } from './CommentOutputMenu';
import { CommentStatusBadge } from './CommentStatusBadge';
import { HIDDEN_COMMENT_TEXT } from './HiddenCommentNotice';

const TITLE = 'Report comments';

export function ReportCommentsScreen({ route }: ScreenProps<'ReportComments'>): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observeCommentedClass, route.params.classId)}>
      {(commentedClass) => <CommentList {...commentedClass} />}
    </ScreenQueryBoundary>
  );
}

function CommentList({ records, comments }: CommentedClass): ReactElement {
  const { schoolClass } = records;
  const classId = schoolClass.id;
  const navigation = useAppNavigation();
  const { areMarksHidden, isAiEnabled } = useSettings();
  const grades = useClassGrades(records);
  const entries = useMemo(() => listCommentEntries(grades, comments), [grades, comments]);
  const subtitle = joinDetails(schoolClass.name, schoolClass.term);

  if (entries.length === 0) {
    const action = (
      <Button
        label="Add students"
        icon={Plus}
        onPress={() => navigation.navigate('AddStudents', { classId })}
      />
    );
    return (
      <Screen header={<LargeHeader title={TITLE} subtitle={subtitle} />} footer={action}>
        <EmptyState
          icon={Users}
          title="No students yet"
          message="Add students, then write a comment for each."
        />
      </Screen>
    );
  }

  function openEditor({ student }: CommentEntry): void {
    navigation.navigate('ReportCommentEditor', { classId, studentId: student.id });
  }

  function getPreview({ text, status }: CommentEntry): string {
    if (status === 'empty') return 'No comment yet';
    return areMarksHidden ? HIDDEN_COMMENT_TEXT : text;
  }

  const nextEntry = entries.find(({ status }) => status !== 'approved');
  const footer = nextEntry && (
    <Row gap="sm" align="stretch" isWrapping>
      {isAiEnabled && listDraftableStudents(grades, entries).length > 0 && (
        <AiButton
          label="Draft with AI"
          variant="tinted"
          style={{ flexGrow: 1 }}
          onPress={() => navigation.navigate('ReportCommentDrafts', { classId })}
        />
      )}
      <Button
        label={comments.length === 0 ? 'Write' : 'Continue'}
        style={{ flexGrow: 2 }}
        onPress={() => openEditor(nextEntry)}
      />
    </Row>
  );

  const actions = <CommentOutputMenu schoolClass={schoolClass} entries={entries} />;
  return (
    <Screen
      layout="fill"
      header={<LargeHeader title={TITLE} subtitle={subtitle} actions={actions} />}
      footer={footer}
    >
      <VirtualList
        data={entries}
        extraData={areMarksHidden}
        keyExtractor={({ student }) => student.id}
        contentContainerStyle={LIST_PADDING}
        ListHeaderComponent={<ApprovalProgress entries={entries} />}
        renderItem={({ item, index }) => (
          <RowSurface isFirst={index === 0} isLast={index === entries.length - 1}>
            <ListRow
              title={formatStudentName(item.student)}
              subtitle={getPreview(item)}
              subtitleLineCount={1}
              leading={<Avatar name={item.student.displayName} />}
              trailing={<CommentStatusBadge status={item.status} />}
              hasChevron={item.status === 'empty'}
              onPress={() => openEditor(item)}
            />
          </RowSurface>
        )}
      />
    </Screen>
  );
}

function ApprovalProgress({ entries }: { entries: CommentEntry[] }): ReactElement {
  const approvedCount = entries.filter(
    ({ status }) => status === 'approved' || status === 'outdated',
  ).length;
  const outdatedText = describeOutdatedComments(entries);
  return (
    <Card style={{ marginBottom: SPACING.md }}>
      <Text variant="headline" isTabular>
        {approvedCount} of {entries.length} approved
      </Text>
      <ProgressBar ratio={approvedCount / entries.length} color="success" />
      {outdatedText !== '' && (
        <Text variant="caption" color="warning">
          {outdatedText}
        </Text>
      )}
    </Card>
  );
}
