import { useSelector } from '@xstate/react';
import Camera from 'lucide-react-native/icons/camera';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Shuffle from 'lucide-react-native/icons/shuffle';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactElement } from 'react';

import { AiIconButton } from '@/components/ai/AiIconButton';
import { useDatabase } from '@/components/DatabaseContext';
import { useSettings } from '@/components/SettingsProvider';
import { useTask } from '@/components/useTask';
import { updateMarkingState } from '@/database/commands/assignmentCommands';
import { getUndoableAction } from '@/database/queries/markQueries';
import type { QueuePaper } from '@/domain/queue/queuePapers';
import { useAppNavigation } from '@/navigation/routes';
import { IconButton } from '@/ui/Button';
import { Row } from '@/ui/Stack';

import type { QueueActor } from './queueMachine';
import { QueueUndoButton } from './QueueUndoButton';

/** In a narrower button, "Undo" leaves only a few letters of the name on its line. */
const SINGLE_LINE_UNDO_WIDTH = 170;

interface QueueToolbarProps {
  actor: QueueActor;
  paper: QueuePaper;
  hasUnmarked: boolean;
}

export function QueueToolbar({ actor, paper, hasUnmarked }: QueueToolbarProps): ReactElement {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { isAiEnabled } = useSettings();
  const { runTask } = useTask();
  const isAnyOrder = useSelector(actor, ({ context }) => context.isAnyOrder);
  const [isUndoStacked, setIsUndoStacked] = useState(false);
  const assignmentId = paper.assignment.id;
  const studentId = paper.student.id;
  const isShuffled = paper.assignment.queueOrder === 'shuffled';

  function toggleOrder(): void {
    const queueOrder = isShuffled ? 'roster' : 'shuffled';
    runTask(
      () => updateMarkingState(database, assignmentId, { queueOrder }),
      'The order was not changed.',
    );
  }

  /** Advances on return if the scan screen has saved a score for this paper. */
  function openPageScan(): void {
    const actionBeforeScan = getUndoableAction(database, { assignmentId });
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      const action = getUndoableAction(database, { assignmentId });
      const isSaved = action?.edits.some((edit) => edit.studentId === studentId);
      if (isSaved && action?.id !== actionBeforeScan?.id) {
        actor.send({ type: 'completePaper', studentId });
      }
    });
    navigation.navigate('PageScan', { assignmentId, studentId });
  }

  return (
    <Row gap="sm">
      <Row
        isFlexible
        onLayout={(event) =>
          setIsUndoStacked(event.nativeEvent.layout.width < SINGLE_LINE_UNDO_WIDTH)
        }
      >
        <QueueUndoButton actor={actor} assignmentId={assignmentId} isStacked={isUndoStacked} />
      </Row>
      <IconButton
        icon={isShuffled ? Shuffle : ListOrdered}
        label={isShuffled ? 'Use roster order' : 'Shuffle the order'}
        variant={isShuffled ? 'tinted' : 'secondary'}
        onPress={toggleOrder}
      />
      <IconButton
        icon={UserSearch}
        label="Mark in any order"
        variant={isAnyOrder ? 'tinted' : 'secondary'}
        isDisabled={!hasUnmarked}
        onPress={() => actor.send({ type: 'openStudentPicker' })}
      />
      {isAiEnabled && <AiIconButton icon={Camera} label="Scan this paper" onPress={openPageScan} />}
    </Row>
  );
}
