import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { useFormatters } from '@/components/useFormatters';
import { useTask } from '@/components/useTask';
import { deleteCategory } from '@/database/commands/categoryCommands';
import type { Category } from '@/domain/entities/category';
import { formatCount } from '@/domain/format/numbers';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { ChoiceList } from '@/ui/SelectRow';
import { Sheet } from '@/ui/Sheet';

interface DeleteCategoryButtonProps {
  category: Category;
  otherCategories: Category[];
  assignmentCount: number;
  onDeleted: () => void;
}

export function DeleteCategoryButton(props: DeleteCategoryButtonProps): ReactElement {
  const { category, otherCategories, assignmentCount, onDeleted } = props;
  const database = useDatabase();
  const { formatNumber } = useFormatters();
  const { runTask, isRunning } = useTask();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [targetId, setTargetId] = useState(otherCategories[0]?.id);
  if (targetId === undefined) {
    return <Notice message="This is the class’s only category, so it cannot be deleted." />;
  }

  function confirmDeletion(targetCategoryId: string): void {
    setIsSheetOpen(false);
    runTask(
      () => deleteCategory(database, category.id, targetCategoryId).then(onDeleted),
      `${category.name} was not deleted.`,
    );
  }

  const isInUse = assignmentCount > 0;
  const targetOptions = otherCategories.map(({ id, name, weightPct }) => ({
    value: id,
    label: name,
    description: `Weight ${formatNumber(weightPct)}%`,
  }));
  return (
    <>
      <Button
        label="Delete category"
        icon={Trash2}
        variant="destructive"
        isBusy={isRunning}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={`Delete ${category.name}?`}
          subtitle={
            isInUse
              ? `Choose where to move its ${formatCount(assignmentCount, 'assignment')}. Every mark is kept, but overall grades may change.`
              : 'It has no assignments, so no grade changes.'
          }
          onClose={() => setIsSheetOpen(false)}
        >
          {isInUse && (
            <ChoiceList options={targetOptions} value={targetId} onChange={setTargetId} />
          )}
          <Button
            label={isInUse ? 'Move and delete' : 'Delete'}
            variant="destructive"
            onPress={() => confirmDeletion(targetId)}
          />
          <Button label="Cancel" variant="secondary" onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
