import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { useUpdateSettings } from '@/components/SettingsProvider';
import { useTask } from '@/components/useTask';
import { insertClassRecords } from '@/database/commands/classCommands';
import { computeClassProgress } from '@/domain/marks/markingProgress';
import { buildSampleClass } from '@/domain/sample/buildSampleClass';
import { useDetailPane } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { LargeHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Row } from '@/ui/Stack';

export function FirstClassScreen(): ReactElement {
  const database = useDatabase();
  const { clock } = useServices();
  const { openDetail } = useDetailPane();
  const saveSettings = useUpdateSettings();
  const { runTask, isRunning } = useTask();

  async function addSampleClass(): Promise<void> {
    const records = buildSampleClass({
      generateId: database.generateId,
      now: clock.getCurrentTime(),
    });
    const unfinished = computeClassProgress(records).find(({ unmarkedCount }) => unmarkedCount > 0);
    // Queued first, so that the Continue marking card does not arrive after the class list.
    saveSettings({ lastQueueAssignmentId: unfinished?.assignment.id ?? null });
    await insertClassRecords(database, records);
  }

  const footer = (
    <>
      <Button
        label="Add a class"
        icon={Plus}
        onPress={() => openDetail({ name: 'ClassForm', params: {} })}
      />
      <Row gap="sm" isWrapping>
        <Button
          label="Try a sample class"
          variant="secondary"
          shape="compact"
          isBusy={isRunning}
          onPress={() => runTask(addSampleClass, 'Could not add the sample class.')}
          style={{ flexGrow: 1 }}
        />
        <Button
          label="Restore a backup"
          variant="secondary"
          shape="compact"
          onPress={() => openDetail({ name: 'Restore' })}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </>
  );
  return (
    <Screen header={<LargeHeader title="Classes" />} footer={footer}>
      <EmptyState
        icon={Check}
        title="Add your first class"
        message="Paste a list of names and start marking. Everything stays on this device."
      />
    </Screen>
  );
}
