import type { ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { RejectionBadge } from '@/components/markEntry/RejectionBadge';
import { ScoreFigure } from '@/components/markEntry/ScoreEntryDisplay';
import { ScoreKeypad } from '@/components/markEntry/ScoreKeypad';
import { useScoreEntry } from '@/components/markEntry/useScoreEntry';
import { useFormatters } from '@/components/useFormatters';
import { submitMarkAction } from '@/database/commands/markCommands';
import { createBulkScoreAction } from '@/domain/assignments/createBulkScoreAction';
import type { AssignmentRecords } from '@/domain/entities/classRecords';
import { formatCount } from '@/domain/format/numbers';
import { computeMarkingProgress } from '@/domain/marks/markingProgress';
import { useServices } from '@/services/ServicesContext';
import { Sheet } from '@/ui/Sheet';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/ToastProvider';

interface BulkScoreSheetProps {
  records: AssignmentRecords;
  onClose: () => void;
}

/** Takes one score on the keypad and gives it to every unmarked paper. */
export function BulkScoreSheet({ records, onClose }: BulkScoreSheetProps): ReactElement {
  const { maxPoints } = records.assignment;
  const database = useDatabase();
  const { haptics } = useServices();
  const showToast = useToast();
  const { formatNumber } = useFormatters();
  const { entry, pressEntryKey, pressEnter } = useScoreEntry(maxPoints, applyBulkScore);
  const { unmarkedCount, doneCount } = computeMarkingProgress(records.students, records.marks);
  const recipients = formatCount(unmarkedCount, 'student');

  async function applyBulkScore(score: number): Promise<void> {
    haptics.playFeedback('success');
    onClose();
    const isSaved = await submitMarkAction(database, createBulkScoreAction(records, score));
    if (!isSaved) return;
    const note = doneCount > 0 ? `Skipped ${doneCount} with a score or status.` : 'Skipped none.';
    showToast({ message: `Scored ${recipients}. ${note}` });
  }

  return (
    <Sheet
      title="Score all"
      subtitle={`One score for ${recipients}. Then tap the exceptions.`}
      onClose={onClose}
    >
      <Column align="center" gap="xs">
        <ScoreFigure
          text={entry.value === null ? null : formatNumber(entry.value)}
          maxPoints={maxPoints}
          isRejected={entry.isRejected}
          fontSize={64}
        />
        <Row aria-live="polite" style={{ minHeight: 32 }}>
          {entry.isRejected ? (
            <RejectionBadge maxPoints={maxPoints} />
          ) : (
            <Text variant="caption" color="textSecondary" align="center">
              {doneCount > 0 ? `Skips ${doneCount} with a score or status` : 'Type a score'}
            </Text>
          )}
        </Row>
      </Column>
      <ScoreKeypad
        onEntryKey={pressEntryKey}
        onEnter={pressEnter}
        cornerKey={{ label: 'Cancel', onPress: onClose }}
      />
    </Sheet>
  );
}
