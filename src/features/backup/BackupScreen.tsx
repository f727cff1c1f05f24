import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import Save from 'lucide-react-native/icons/save';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { useDatabase } from '@/components/DatabaseContext';
import { useSettings, useUpdateSettings } from '@/components/SettingsProvider';
import { useFormatters } from '@/components/useFormatters';
import { useFormTask } from '@/components/useTask';
import { createBackup } from '@/database/backup/createBackup';
import { useServices } from '@/services/ServicesContext';
import { IconAvatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { useConfirmation } from '@/ui/ConfirmationProvider';
import { FormErrorSummary } from '@/ui/FormErrorSummary';
import { LargeHeader } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { FormTextField } from '@/ui/TextField';

import { PASSPHRASE_INPUT_PROPS } from './passphraseInput';

const formSchema = z
  .object({
    passphrase: z.string().min(8, 'Use at least 8 characters.'),
    repeatedPassphrase: z.string(),
  })
  .refine((values) => values.repeatedPassphrase === values.passphrase, {
    path: ['repeatedPassphrase'],
    message: 'The two passphrases are different.',
  });

const FIELD_LABELS = {
  passphrase: 'Passphrase',
  repeatedPassphrase: 'Repeat the passphrase',
};

export function BackupScreen(): ReactElement {
  const database = useDatabase();
  const { cipher, sharing } = useServices();
  const { lastBackupAt } = useSettings();
  const saveSettings = useUpdateSettings();
  const { formatTimestamp } = useFormatters();
  const currentDate = useCurrentDate();
  const requestConfirmation = useConfirmation();
  const { runTask, isRunning } = useFormTask();
  const [progress, setProgress] = useState(0);
  const { control, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { passphrase: '', repeatedPassphrase: '' },
  });

  async function shareBackup(passphrase: string): Promise<void> {
    setProgress(0);
    const createdAt = database.getTimestamp();
    const contents = await createBackup(database, cipher, passphrase, setProgress);
    const fileName = `Gradebook ${currentDate}.gradebook`;
    await sharing.shareFile({ fileName, mimeType: 'application/octet-stream', contents });

    // The share sheet does not report a cancellation, and a false "Last backup" could cost the year.
    const isSaved = await requestConfirmation({
      title: 'Did you save the file?',
      message: 'It protects you only if it is somewhere other than this device.',
      confirmLabel: 'Yes, it is saved',
      cancelLabel: 'Not yet',
    });
    if (!isSaved) return;
    saveSettings({ lastBackupAt: createdAt, backupReminderStartedAt: null });
    reset();
  }

  const submitForm = handleSubmit(({ passphrase }) =>
    runTask(() => shareBackup(passphrase), 'Could not make the backup. Your data is unchanged.'),
  );

  return (
    <Screen
      header={<LargeHeader title="Back up" />}
      footer={
        <>
          <FormErrorSummary control={control} fieldLabels={FIELD_LABELS} />
          <Button
            label={isRunning ? `Preparing, ${Math.round(progress * 100)}%` : 'Create backup'}
            isBusy={isRunning}
            onPress={submitForm}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow
          title={lastBackupAt ? `Last backup ${formatTimestamp(lastBackupAt)}` : 'No backup yet'}
          subtitle="One encrypted file with every class, mark, comment and setting. Photos of pages are left out."
          leading={
            lastBackupAt ? (
              <IconAvatar icon={ShieldCheck} tone="success" />
            ) : (
              <IconAvatar icon={Save} tone="warning" />
            )
          }
        />
      </RowGroup>
      <Notice
        tone="warning"
        icon={KeyRound}
        message="Keep the passphrase safe. Without it, nobody can open the backup, not even you."
      />
      <FormTextField
        {...PASSPHRASE_INPUT_PROPS}
        control={control}
        name="passphrase"
        label={FIELD_LABELS.passphrase}
        hint="At least 8 characters. A few unrelated words work well."
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('repeatedPassphrase')}
      />
      <FormTextField
        {...PASSPHRASE_INPUT_PROPS}
        control={control}
        name="repeatedPassphrase"
        label={FIELD_LABELS.repeatedPassphrase}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
