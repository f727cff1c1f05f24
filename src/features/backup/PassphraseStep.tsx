import FileLock from 'lucide-react-native/icons/file-lock';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useFormTask } from '@/components/useTask';
import type { BackupContents } from '@/database/backup/backupContents';
import { readBackup } from '@/database/backup/readBackup';
import { UserFacingError } from '@/domain/UserFacingError';
import { useServices } from '@/services/ServicesContext';
import { IconAvatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';

import { PASSPHRASE_INPUT_PROPS } from './passphraseInput';

export interface PickedBackup {
  fileName: string;
  bytes: Uint8Array;
}

interface PassphraseStepProps {
  header: ReactNode;
  file: PickedBackup;
  onRead: (backup: BackupContents) => void;
  onChooseAnother: () => void;
}

/** Removes the extension, and keeps a date on one line with no-break hyphens. */
function formatFileName(fileName: string): string {
  return fileName.replace(/\.gradebook$/, '').replace(/(\d)-(?=\d)/g, '$1\u2011');
}

export function PassphraseStep({
  header,
  file,
  onRead,
  onChooseAnother,
}: PassphraseStepProps): ReactElement {
  const { cipher } = useServices();
  const { runTask, isRunning } = useFormTask();
  const [passphrase, setPassphrase] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [progress, setProgress] = useState(0);

  async function readFile(): Promise<void> {
    setErrorMessage(undefined);
    setProgress(0);
    try {
      onRead(await readBackup(file.bytes, cipher, passphrase, setProgress));
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      setErrorMessage(error.message);
    }
  }

  function submitPassphrase(): void {
    if (passphrase === '') setErrorMessage('Enter the passphrase.');
    else runTask(readFile, 'Could not open the backup.');
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={isRunning ? `Checking, ${Math.round(progress * 100)}%` : 'Open backup'}
          isBusy={isRunning}
          onPress={submitPassphrase}
        />
      }
    >
      <RowGroup>
        <ListRow
          title={formatFileName(file.fileName)}
          subtitle="Choose another file"
          leading={<IconAvatar icon={FileLock} />}
          hasChevron
          isDisabled={isRunning}
          onPress={() => {
            setErrorMessage(undefined);
            onChooseAnother();
          }}
        />
      </RowGroup>
      <TextField
        {...PASSPHRASE_INPUT_PROPS}
        label="Passphrase"
        hint="The one you chose when you made this backup."
        autoFocus
        returnKeyType="go"
        value={passphrase}
        errorMessage={errorMessage}
        onChangeText={setPassphrase}
        onSubmitEditing={submitPassphrase}
      />
    </Screen>
  );
}
