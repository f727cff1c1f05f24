import type { ReactElement, ReactNode } from 'react';

import { ClassAvatar } from '@/components/ClassAvatar';
import { useDatabase, useMaintenance } from '@/components/DatabaseContext';
import { useSettings } from '@/components/SettingsProvider';
import { useFormatters } from '@/components/useFormatters';
import { useFormTask } from '@/components/useTask';
import type { BackupContents } from '@/database/backup/backupContents';
import { restoreBackup } from '@/database/backup/restoreBackup';
import { getReplaceableData } from '@/database/queries/backupQueries';
import { DEFAULT_SETTINGS } from '@/domain/entities/settings';
import { describeClass, joinDetails } from '@/domain/format/descriptions';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { Card, RowGroup, Section } from '@/ui/Card';
import { useConfirmation } from '@/ui/ConfirmationProvider';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { StatRow } from '@/ui/StatRow';

import { describeReplacement } from './describeReplacement';

interface BackupSummaryStepProps {
  header: ReactNode;
  backup: BackupContents;
}

export function BackupSummaryStep({ header, backup }: BackupSummaryStepProps): ReactElement {
  const services = useServices();
  const database = useDatabase();
  const settings = useSettings();
  const runMaintenance = useMaintenance();
  const requestConfirmation = useConfirmation();
  const { formatTimestamp } = useFormatters();
  const { runTask } = useFormTask();
  const { classes, students, marks } = backup.records;

  function confirmReplacement(classCount: number): Promise<boolean> {
    const restoredSettings = backup.records.settings[0] ?? DEFAULT_SETTINGS;
    return requestConfirmation({
      title: 'Replace what is on this device?',
      message: describeReplacement(classCount, settings, restoredSettings),
      confirmLabel: 'Replace and restore',
      isDestructive: true,
    });
  }

  async function startRestore(): Promise<void> {
    // Read at the tap: a screen's query result is stale just after a return from another tab.
    const { classCount, hasUserData } = await getReplaceableData(database);
    if (hasUserData && !(await confirmReplacement(classCount))) return;
    runMaintenance({
      title: 'Restoring your backup',
      successMessage: 'Your backup has been restored.',
      failureMessage:
        'Could not restore the backup. Your data is unchanged. Free some space and try again.',
      run: (reportProgress) => restoreBackup(services, backup, reportProgress),
    });
  }

  const stats = [
    { label: classes.length === 1 ? 'Class' : 'Classes', value: String(classes.length) },
    { label: 'Students', value: String(students.length) },
    { label: 'Marks', value: String(marks.length) },
  ];
  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Restore this backup"
          onPress={() => runTask(startRestore, 'Could not restore the backup.')}
        />
      }
    >
      <Section
        title={`Backup from ${formatTimestamp(backup.createdAt)}`}
        footnote="Photos of pages are not part of a backup."
      >
        <Card>
          <StatRow stats={stats} />
        </Card>
      </Section>
      <RowGroup>
        {classes.map((schoolClass) => (
          <ListRow
            key={schoolClass.id}
            title={schoolClass.name}
            subtitle={joinDetails(
              schoolClass.archived && 'Archived',
              describeClass(
                schoolClass,
                students.filter(({ classId }) => classId === schoolClass.id),
              ),
            )}
            leading={<ClassAvatar schoolClass={schoolClass} size={40} />}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
