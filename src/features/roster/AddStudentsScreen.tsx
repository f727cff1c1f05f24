import { useMemo, useState, type ReactElement } from 'react';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { useDatabase } from '@/components/DatabaseContext';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useExcuseWork } from '@/components/useExcuseWork';
import { useQuery } from '@/components/useQuery';
import { useFormTask } from '@/components/useTask';
import { addStudents } from '@/database/commands/studentCommands';
import { observeClassWithDirectory } from '@/database/queries/studentQueries';
import type { ClassRecords } from '@/domain/entities/classRecords';
import { formatCount } from '@/domain/format/numbers';
import type { ImportDraft } from '@/domain/roster/buildImportDraft';
import { findEarlierWork } from '@/domain/roster/findEarlierWork';
import type { StudentDirectory } from '@/domain/roster/studentDirectory';
import { UserFacingError } from '@/domain/UserFacingError';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { CompactHeader } from '@/ui/Header';
import { SwitchRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Column } from '@/ui/Stack';
import { SPACING } from '@/ui/theme';
import { useToast } from '@/ui/ToastProvider';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { ImportColumns } from './ImportColumns';
import { ImportPreviewList } from './ImportPreviewList';
import { ImportSource } from './ImportSource';
import { LinkConfirmationSheet } from './LinkConfirmationSheet';
import { useRosterImport } from './useRosterImport';

const FAILURE_MESSAGE = 'The students were not added.';

export function AddStudentsScreen({ route }: ScreenProps<'AddStudents'>): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observeClassWithDirectory, route.params.classId)}>
      {({ records, directory }) => <AddStudents records={records} directory={directory} />}
    </ScreenQueryBoundary>
  );
}

function getSubmitLabel(draft: ImportDraft | undefined, idUpdateCount: number): string {
  if (draft === undefined) return 'Add to class';
  if (draft.addedRows.length > 0) return `Add ${formatCount(draft.addedRows.length, 'student')}`;
  return idUpdateCount > 0 ? `Save ${formatCount(idUpdateCount, 'ID')}` : 'No new students';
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
  const { runTask, isRunning } = useFormTask();
  const excuseWork = useExcuseWork(classId);
  // Keeps the preview from listing the students being saved as duplicates of themselves.
  const [directoryBeforeSave, setDirectoryBeforeSave] = useState<StudentDirectory>();
  const previewDirectory = directoryBeforeSave ?? directory;
  const rosterImport = useRosterImport(classId, previewDirectory.students);
  const [isEarlierWorkExcused, setIsEarlierWorkExcused] = useState(false);
  const [areMissingIdsSaved, setAreMissingIdsSaved] = useState(false);
  const [isConfirmingLinks, setIsConfirmingLinks] = useState(false);

  const { text, file, roster, draft } = rosterImport;
  const addedRows = draft?.addedRows ?? [];
  const missingIds = draft?.missingIds ?? [];
  const idUpdates = areMissingIdsSaved ? missingIds : [];
  const linkCount = addedRows.filter(({ personId }) => personId !== null).length;
  const disableDiscardGuard = useDiscardGuard(text.trim() !== '' || file !== null);
  const earlierWork = useMemo(
    () => (records.students.length === 0 ? [] : findEarlierWork(records, null, currentDate)),
    [records, currentDate],
  );

  function saveStudents(areLinksConfirmed: boolean): void {
    const newStudents = areLinksConfirmed
      ? addedRows
      : addedRows.map((row) => ({ ...row, personId: null }));
    setIsConfirmingLinks(false);
    runTask(async () => {
      setDirectoryBeforeSave(directory);
      try {
        const studentIds = await addStudents(database, classId, newStudents, idUpdates);
        if (isEarlierWorkExcused) await excuseWork(studentIds, earlierWork);
      } catch (error) {
        setDirectoryBeforeSave(undefined);
        if (error instanceof UserFacingError) throw error;
        // Retry would add this list even after the teacher has edited it, so it is not offered.
        throw new UserFacingError(`${FAILURE_MESSAGE} Try again.`, { cause: error });
      }
      disableDiscardGuard();
      navigation.goBack();
    }, FAILURE_MESSAGE);
  }

  function submitDraft(): void {
    const invalidRow = addedRows.find((row) => row.labelErrorMessage !== undefined);
    if (invalidRow) {
      showToast({ message: `Check the label for ${invalidRow.displayName}.`, isError: true });
    } else if (linkCount > 0) {
      setIsConfirmingLinks(true);
    } else {
      saveStudents(false);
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
      {missingIds.length > 0 && (
        <RowGroup>
          <SwitchRow
            title="Fill in missing IDs"
            subtitle={`For ${formatCount(missingIds.length, 'student')} already in this class`}
            isOn={areMissingIdsSaved}
            onChange={setAreMissingIdsSaved}
          />
        </RowGroup>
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
          label={getSubmitLabel(draft, idUpdates.length)}
          isDisabled={addedRows.length + idUpdates.length === 0}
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
        <LinkConfirmationSheet
          linkCount={linkCount}
          onAnswer={saveStudents}
          onClose={() => setIsConfirmingLinks(false)}
        />
      )}
    </Screen>
  );
}
