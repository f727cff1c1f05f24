import { useMemo, useState, type ReactElement } from 'react';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { useDatabase } from '@/components/DatabaseContext';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useExcuseWork } from '@/components/useExcuseWork';
import { useQuery } from '@/components/useQuery';
import { useTask } from '@/components/useTask';
import { addStudents, type NewStudent } from '@/database/commands/studentCommands';
import { observeClassWithDirectory } from '@/database/queries/studentQueries';
import type { ClassRecords } from '@/domain/entities/classRecords';
import { formatCount } from '@/domain/format/numbers';
import type { ImportDraft } from '@/domain/roster/buildImportDraft';
import { findEarlierWork } from '@/domain/roster/findEarlierWork';
import type { StudentDirectory } from '@/domain/roster/studentDirectory';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { CompactHeader } from '@/ui/Header';
import { SwitchRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { Column } from '@/ui/Stack';
import { SPACING } from '@/ui/theme';
import { useToast } from '@/ui/ToastProvider';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { ImportColumns } from './ImportColumns';
import { ImportPreviewList } from './ImportPreviewList';
import { ImportSource } from './ImportSource';
import { useRosterImport } from './useRosterImport';

export function AddStudentsScreen({ route }: ScreenProps<'AddStudents'>): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observeClassWithDirectory, route.params.classId)}>
      {({ records, directory }) => <AddStudents records={records} directory={directory} />}
    </ScreenQueryBoundary>
  );
}

function getSubmitLabel(draft: ImportDraft | undefined): string {
  if (draft === undefined) return 'Add to class';
  const count = draft.addedRows.length;
  return count === 0 ? 'No new students' : `Add ${formatCount(count, 'student')}`;
}

interface AddStudentsProps {
  records: ClassRecords;
  directory: StudentDirectory;
}

function AddStudents({ records, directory }: AddStudentsProps): ReactElement {
  const classId = records.schoolClass.id;
  const database = useDatabase();
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const showToast = useToast();
  const { runTask, isRunning } = useTask();
  const excuseWork = useExcuseWork(classId);
  // Keeps the preview from listing the students being saved as duplicates of themselves.
  const [directoryBeforeSave, setDirectoryBeforeSave] = useState<StudentDirectory>();
  const previewDirectory = directoryBeforeSave ?? directory;
  const rosterImport = useRosterImport(classId, previewDirectory.students);
  const [isEarlierWorkExcused, setIsEarlierWorkExcused] = useState(false);
  const [isConfirmingLinks, setIsConfirmingLinks] = useState(false);

  const { text, file, roster, draft } = rosterImport;
  const addedRows = draft?.addedRows ?? [];
  const linkCount = addedRows.filter(({ personId }) => personId !== null).length;
  const disableDiscardGuard = useDiscardGuard(text.trim() !== '' || file !== null);
  const earlierWork = useMemo(
    () => (records.students.length === 0 ? [] : findEarlierWork(records, null, currentDate)),
    [records, currentDate],
  );

  function saveStudents(newStudents: NewStudent[]): void {
    setIsConfirmingLinks(false);
    runTask(async () => {
      setDirectoryBeforeSave(directory);
      try {
        const studentIds = await addStudents(database, classId, newStudents);
        if (isEarlierWorkExcused) await excuseWork(studentIds, earlierWork);
      } catch (error) {
        setDirectoryBeforeSave(undefined);
        throw error;
      }
      disableDiscardGuard();
      navigation.goBack();
    }, 'The students were not added.');
  }

  function submitDraft(): void {
    const invalidRow = addedRows.find((row) => row.labelErrorMessage !== undefined);
    if (invalidRow) {
      showToast({ message: `Check the label for ${invalidRow.displayName}.`, isError: true });
    } else if (linkCount > 0) {
      setIsConfirmingLinks(true);
    } else {
      saveStudents(addedRows);
    }
  }

  const listHeader = (
    <Column gap="md" style={{ paddingBottom: SPACING.sm }}>
      <ImportSource rosterImport={rosterImport} />
      {roster && roster.warnings.length > 0 && (
        <Notice tone="warning" message={roster.warnings.join('\n')} />
      )}
      {draft && draft.repeatedRowCount > 0 && (
        <Notice message={`Left out ${formatCount(draft.repeatedRowCount, 'repeated row')}.`} />
      )}
      {roster && (
        <ImportColumns
          table={roster.table}
          mapping={roster.mapping}
          onChange={rosterImport.setMapping}
        />
      )}
      {addedRows.length > 0 && earlierWork.length > 0 && (
        <RowGroup>
          <SwitchRow
            title="Excuse earlier work"
            subtitle={`${formatCount(earlierWork.length, 'assignment')} from before they joined`}
            isOn={isEarlierWorkExcused}
            onChange={setIsEarlierWorkExcused}
          />
        </RowGroup>
      )}
    </Column>
  );

  return (
    <Screen
      layout="fill"
      header={<CompactHeader title="Add students" subtitle={records.schoolClass.name} />}
      footer={
        <Button
          label={getSubmitLabel(draft)}
          isDisabled={addedRows.length === 0}
          isBusy={isRunning}
          onPress={submitDraft}
        />
      }
    >
      <ImportPreviewList
        header={listHeader}
        draft={draft}
        directory={previewDirectory}
        onChangeRow={rosterImport.updateRowChoice}
      />
      {isConfirmingLinks && (
        <Sheet
          title={`Link ${formatCount(linkCount, 'student')}?`}
          subtitle="The same name or ID is in another of your classes. Linking keeps a student’s history together, and you can unlink later."
          onClose={() => setIsConfirmingLinks(false)}
        >
          <Column gap="sm">
            <Button label="Link and add" onPress={() => saveStudents(addedRows)} />
            <Button
              label="Add without linking"
              variant="secondary"
              onPress={() => saveStudents(addedRows.map((row) => ({ ...row, personId: null })))}
            />
          </Column>
        </Sheet>
      )}
    </Screen>
  );
}
