import Save from 'lucide-react-native/icons/save';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { useDatabase } from '@/components/DatabaseContext';
import { useSettings, useUpdateSettings } from '@/components/SettingsProvider';
import { countDaysBetween, toLocalDate } from '@/domain/format/localDates';
import { useDetailPane } from '@/navigation/routes';
import { IconAvatar } from '@/ui/Avatar';
import { IconButton } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Column, Row } from '@/ui/Stack';
import { SPACING } from '@/ui/theme';

const REMINDER_DELAY_DAYS = 14;

/** Appears 14 days after the first change that no backup holds. Dismissing restarts the count. */
export function BackupReminder(): ReactElement | null {
  const database = useDatabase();
  const { backupReminderStartedAt } = useSettings();
  const saveSettings = useUpdateSettings();
  const currentDate = useCurrentDate();
  const { openDetail } = useDetailPane();
  if (backupReminderStartedAt === null) return null;
  const startDate = toLocalDate(new Date(backupReminderStartedAt));
  if (countDaysBetween(startDate, currentDate) < REMINDER_DELAY_DAYS) return null;

  return (
    <View style={{ marginBottom: SPACING.md }}>
      <RowGroup>
        <Row style={{ paddingRight: SPACING.xs }}>
          <Column isFlexible>
            <ListRow
              title="Time for a backup"
              subtitle="Your recent marks are only on this device."
              leading={<IconAvatar icon={Save} tone="warning" />}
              onPress={() => openDetail({ name: 'Backup' })}
            />
          </Column>
          <IconButton
            icon={X}
            label="Remind me later"
            onPress={() => saveSettings({ backupReminderStartedAt: database.getTimestamp() })}
          />
        </Row>
      </RowGroup>
    </View>
  );
}
