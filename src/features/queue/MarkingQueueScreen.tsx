import { useSelector } from '@xstate/react';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, type ReactElement } from 'react';

import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useSettings } from '@/components/SettingsProvider';
import { useQuery } from '@/components/useQuery';
import { observeAssignmentRecords } from '@/database/queries/assignmentQueries';
import type { AssignmentRecords } from '@/domain/entities/classRecords';
import { joinDetails } from '@/domain/format/descriptions';
import { findPaperIndex, listQueuePapers, type QueuePaper } from '@/domain/queue/queuePapers';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { CompactHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';
import { useIsTwoPane } from '@/ui/useIsTwoPane';

import { MarkingPanel } from './MarkingPanel';
import { QueueMenu } from './QueueMenu';
import { QueueRoster } from './QueueRoster';
import { QueueSummary } from './QueueSummary';
import { useInputMode } from './useInputMode';
import { useQueueActor } from './useQueueActor';

/** About the reach of one thumb. */
const TABLET_PANEL_WIDTH = 440;

export function MarkingQueueScreen({ route }: ScreenProps<'MarkingQueue'>): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observeAssignmentRecords, route.params.assignmentId)}>
      {(records) => <QueueContent key={records.assignment.id} records={records} />}
    </ScreenQueryBoundary>
  );
}

function QueueContent({ records }: { records: AssignmentRecords }): ReactElement {
  const papers = useMemo(() => listQueuePapers(records), [records]);
  return papers.length === 0 ? (
    <EmptyQueue records={records} />
  ) : (
    <Queue records={records} papers={papers} />
  );
}

function EmptyQueue({ records }: { records: AssignmentRecords }): ReactElement {
  const { assignment, schoolClass } = records;
  const navigation = useAppNavigation();
  return (
    <Screen
      header={<CompactHeader title={assignment.title} subtitle={schoolClass.name} />}
      footer={
        <Button
          label="Add students"
          icon={Plus}
          onPress={() => navigation.navigate('AddStudents', { classId: schoolClass.id })}
        />
      }
    >
      <EmptyState
        icon={UserPlus}
        title="No students to mark"
        message="Add this class’s students, and their papers will line up here."
      />
    </Screen>
  );
}

function Queue(props: { records: AssignmentRecords; papers: QueuePaper[] }): ReactElement {
  const { records, papers } = props;
  const { assignment, schoolClass } = records;
  const isTwoPane = useIsTwoPane();
  const flexDirection = useSettings().keypadHand === 'left' ? 'row-reverse' : 'row';
  const modeControls = useInputMode(assignment);
  const actor = useQueueActor(assignment.id, papers);
  const studentId = useSelector(actor, ({ context }) => context.studentId);
  const paperIndex = findPaperIndex(papers, studentId);
  const paper = papers[paperIndex];

  const header = (
    <CompactHeader
      title={assignment.title}
      subtitle={joinDetails(schoolClass.name, assignment.queueOrder === 'shuffled' && 'Shuffled')}
      actions={paper && <QueueMenu actor={actor} paper={paper} modeControls={modeControls} />}
    />
  );
  return (
    <Screen layout="fill" isFullWidth header={header}>
      <Row isFlexible align="stretch" style={{ flexDirection }}>
        {isTwoPane && <QueueRoster actor={actor} papers={papers} currentIndex={paperIndex} />}
        <Column style={isTwoPane ? { width: TABLET_PANEL_WIDTH } : { flex: 1 }}>
          {paper ? (
            <MarkingPanel
              actor={actor}
              papers={papers}
              paper={paper}
              inputMode={modeControls.inputMode}
            />
          ) : (
            <QueueSummary actor={actor} assignment={assignment} papers={papers} />
          )}
        </Column>
      </Row>
    </Screen>
  );
}
