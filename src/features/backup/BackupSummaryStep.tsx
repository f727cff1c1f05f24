import type { ReactElement, ReactNode } from 'react';

import { ClassAvatar } from '@/components/ClassAvatar';
import { useMaintenance } from '@/components/DatabaseContext';
import { useFormatters } from '@/components/useFormatters';
import { useQuery } from '@/components/useQuery';
import type { BackupContents } from '@/database/backup/backupContents';
import { restoreBackup } from '@/database/backup/restoreBackup';
import { observeReplaceableData, type ReplaceableData } from '@/database/queries/backupQueries';
import { describeClass, joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { Card, RowGroup, Section } from '@/ui/Card';
import { useConfirmation } from '@/ui/ConfirmationProvider';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { StatRow } from '@/ui/StatRow';

interface BackupSummaryStepProps {
  header: ReactNode;
  backup: BackupContents;
}

function describeCurrentData(classCount: number): string {
  if (classCount === 0) return 'the rubrics and settings here';
  return `the ${formatCount(classCount, 'class', 'classes')} here, with all marks, rubrics and settings`;
}

export function BackupSummaryStep({ header, backup }: BackupSummaryStepProps): ReactElement {
  const services = useServices();
  const runMaintenance = useMaintenance();
  const requestConfirmation = useConfirmation();
  const { formatTimestamp } = useFormatters();
  const currentData = useQuery(observeReplaceableData).data;
  const { classes, students, marks } = backup.records;

  function confirmReplacement(classCount: number): Promise<boolean> {
    return requestConfirmation({
      title: 'Replace what is on this device?',
      message: `The backup replaces ${describeCurrentData(classCount)}. It cannot be undone.`,
      confirmLabel: 'Replace and restore',
      isDestructive: true,
    });
  }

  async function startRestore({ classCount, hasUserContent }: ReplaceableData): Promise<void> {
    if (hasUserContent && !(await confirmReplacement(classCount))) return;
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
          isDisabled={!currentData}
          onPress={() => currentData && startRestore(currentData)}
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
