import { useState, type ReactElement } from 'react';

import { ClassAvatar } from '@/components/ClassAvatar';
import { useDatabase } from '@/components/DatabaseContext';
import { QueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { useTask } from '@/components/useTask';
import { copyAssignment } from '@/database/commands/assignmentCommands';
import { observeCopyTargets, type CopyTarget } from '@/database/queries/copyTargetQueries';
import { findTargetCategory } from '@/domain/assignments/findTargetCategory';
import type { AssignmentRecords } from '@/domain/entities/classRecords';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { ChoiceRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { useToast } from '@/ui/ToastProvider';

interface CopyAssignmentSheetProps {
  records: AssignmentRecords;
  onClose: () => void;
}

export function CopyAssignmentSheet({ records, onClose }: CopyAssignmentSheetProps): ReactElement {
  const { assignment } = records;
  const database = useDatabase();
  const showToast = useToast();
  const { runTask } = useTask();
  const query = useQuery(observeCopyTargets, assignment.classId);
  const [classIds, setClassIds] = useState<string[]>([]);
  const categoryName =
    records.categories.find(({ id }) => id === assignment.categoryId)?.name ?? '';
  const destination = formatCount(classIds.length, 'class', 'classes');

  function toggleClass(classId: string): void {
    setClassIds(
      classIds.includes(classId) ? classIds.filter((id) => id !== classId) : [...classIds, classId],
    );
  }

  async function saveCopies(): Promise<void> {
    await copyAssignment(database, assignment.id, classIds);
    showToast({ message: `Copied to ${destination}.` });
  }

  function submitSelection(): void {
    onClose();
    runTask(saveCopies, `${assignment.title} was not copied.`);
  }

  function renderTarget({ schoolClass, categories }: CopyTarget): ReactElement {
    const category = findTargetCategory(categories, categoryName);
    return (
      <ChoiceRow
        key={schoolClass.id}
        role="checkbox"
        title={schoolClass.name}
        subtitle={joinDetails(
          schoolClass.term,
          schoolClass.section,
          category && `Goes in ${category.name}`,
        )}
        leading={<ClassAvatar schoolClass={schoolClass} size={40} />}
        isChecked={classIds.includes(schoolClass.id)}
        onPress={() => toggleClass(schoolClass.id)}
      />
    );
  }

  return (
    <Sheet
      title="Copy to other classes"
      subtitle="Each class gets its own copy, without the marks."
      onClose={onClose}
    >
      <QueryBoundary query={query}>
        {(targets) =>
          targets.length === 0 ? (
            <>
              <Notice
                title="No other classes yet"
                message="Add one from the Classes list, then copy this there."
              />
              <Button label="Done" variant="secondary" onPress={onClose} />
            </>
          ) : (
            <>
              <RowGroup>{targets.map(renderTarget)}</RowGroup>
              <Button
                label={classIds.length === 0 ? 'Choose a class' : `Copy to ${destination}`}
                isDisabled={classIds.length === 0}
                onPress={submitSelection}
              />
            </>
          )
        }
      </QueryBoundary>
    </Sheet>
  );
}
