import { useState, type ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { submitMarkAction } from '@/database/commands/markCommands';
import { formatStudentName } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import type { MarkAction, MarkChange } from '@/domain/marks/markAction';
import { createCellAction, type MarkCell } from '@/domain/marks/markCell';
import { getEntryScore } from '@/domain/marks/scoreEntry';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

import { LateWorkOffer } from './LateWorkOffer';
import { ScoreEntryDisplay } from './ScoreEntryDisplay';
import { ScoreKeypad } from './ScoreKeypad';
import { StatusOptions } from './StatusOptions';
import { useScoreEntry } from './useScoreEntry';

interface MarkEditorSheetProps {
  cell: MarkCell;
  /**
   * The attempt to edit: the last of `cell.attempts`, or a new one if that is empty. Defaults to
   * the latest stored.
   */
  attempt?: number;
  /** Displayed in the subtitle: a consequence of saving. */
  advice?: string;
  /** The horizontal position in a window that is wider than the sheet. */
  alignment?: 'center' | 'right';
  /** Makes the corner key Details instead of Cancel. The sheet closes first. */
  onOpenDetails?: () => void;
  /** Writes the edit, instead of `submitMarkAction`. */
  onSubmit?: (action: MarkAction) => void;
  onClose: () => void;
}

/** Edits the score or status of one attempt on the keypad, then closes. */
export function MarkEditorSheet({
  cell,
  attempt,
  advice,
  alignment,
  onOpenDetails,
  onSubmit,
  onClose,
}: MarkEditorSheetProps): ReactElement {
  const database = useDatabase();
  const { haptics } = useServices();
  const [isChoosingStatus, setIsChoosingStatus] = useState(false);
  const [daysLate, setDaysLate] = useState<number>();
  const { entry, pressEntryKey, pressEnter } = useScoreEntry(cell.assignment.maxPoints, (score) =>
    saveChange({ type: 'setScore', score, daysLate }),
  );

  function saveChange(change: MarkChange): void {
    const action = createCellAction(cell, change, attempt);
    if (onSubmit) onSubmit(action);
    else void submitMarkAction(database, action);
    haptics.playFeedback('success');
    onClose();
  }

  function pressCornerKey(): void {
    onClose();
    onOpenDetails?.();
  }

  const attemptNumber = attempt ?? cell.attempts.length;
  return (
    <Sheet
      title={formatStudentName(cell.student)}
      subtitle={joinDetails(
        cell.assignment.title,
        attemptNumber > 1 && `Attempt ${attemptNumber}`,
        advice,
      )}
      alignment={alignment}
      titleTrailing={
        isChoosingStatus && (
          <Button
            label="Keypad"
            variant="tinted"
            shape="compact"
            onPress={() => setIsChoosingStatus(false)}
          />
        )
      }
      onClose={onClose}
    >
      {isChoosingStatus ? (
        <StatusOptions cell={cell} typedScore={getEntryScore(entry)} onSelect={saveChange} />
      ) : (
        <>
          <ScoreEntryDisplay
            cell={cell}
            entry={entry}
            daysLate={daysLate}
            hint="Type a score"
            fontSize={64}
          />
          <LateWorkOffer cell={cell} daysLate={daysLate} onChange={setDaysLate} />
          <ScoreKeypad
            onEntryKey={pressEntryKey}
            onEnter={pressEnter}
            onStatus={() => setIsChoosingStatus(true)}
            cornerKey={{ label: onOpenDetails ? 'Details' : 'Cancel', onPress: pressCornerKey }}
          />
        </>
      )}
    </Sheet>
  );
}
