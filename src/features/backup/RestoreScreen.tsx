import { usePreventRemove } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';

import { useTask } from '@/components/useTask';
import type { BackupContents } from '@/database/backup/backupContents';
import { createBackupError } from '@/database/backup/backupErrors';
import { checkBackupFile } from '@/database/backup/readBackup';
import { LIMITS } from '@/domain/limits';
import { UserFacingError } from '@/domain/UserFacingError';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { LargeHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

import { BackupSummaryStep } from './BackupSummaryStep';
import { PassphraseStep, type PickedBackup } from './PassphraseStep';

type RestoreStep =
  | { name: 'pickFile'; errorMessage?: string }
  | { name: 'enterPassphrase'; file: PickedBackup }
  | { name: 'confirm'; backup: BackupContents };

/** The header's and Android's back buttons, and the iOS swipe; not a tablet's change of selection. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function RestoreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { documentPicker } = useServices();
  const { runTask, isRunning } = useTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'pickFile' });
  const header = <LargeHeader title="Restore" />;

  usePreventRemove(step.name !== 'pickFile', ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setStep({ name: 'pickFile' });
    else navigation.dispatch(action);
  });

  async function pickFile(): Promise<void> {
    const result = await documentPicker.pickDocument(LIMITS.backupBytes);
    if (result.status === 'cancelled') return;
    try {
      if (result.status === 'tooLarge') throw createBackupError('tooLarge');
      checkBackupFile(result.bytes);
      setStep({ name: 'enterPassphrase', file: result });
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      setStep({ name: 'pickFile', errorMessage: error.message });
    }
  }

  function startPickingFile(): void {
    runTask(pickFile, 'Could not open that file.');
  }

  if (step.name === 'confirm') return <BackupSummaryStep header={header} backup={step.backup} />;
  if (step.name === 'enterPassphrase') {
    return (
      <PassphraseStep
        header={header}
        file={step.file}
        onRead={(backup) => setStep({ name: 'confirm', backup })}
        onChooseAnother={startPickingFile}
      />
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label="Choose a backup file" isBusy={isRunning} onPress={startPickingFile} />}
    >
      {step.errorMessage === undefined ? (
        <EmptyState
          icon={ArchiveRestore}
          title="Bring back your gradebook"
          message="You will see what the backup holds before anything changes."
        />
      ) : (
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title="Nothing was changed"
          message={step.errorMessage}
        />
      )}
    </Screen>
  );
}
