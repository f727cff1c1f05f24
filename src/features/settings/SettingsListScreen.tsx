import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Save from 'lucide-react-native/icons/save';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { useSettings } from '@/components/SettingsProvider';
import { useFormatters } from '@/components/useFormatters';
import { GRADING_SYSTEM_NAMES } from '@/domain/grading/gradingSystems';
import { useDetailPane, type PaneRoute } from '@/navigation/routes';
import { IconAvatar } from '@/ui/Avatar';
import { RowGroup, Section } from '@/ui/Card';
import { LargeHeader } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import type { Tone } from '@/ui/theme';

interface SettingsRowProps {
  screenName: Extract<PaneRoute, { params?: undefined }>['name'];
  title: string;
  subtitle: string;
  icon: LucideIcon;
  tone: Tone;
}

function SettingsRow({ screenName, icon, tone, ...text }: SettingsRowProps): ReactElement {
  const { selectedRoute, openDetail } = useDetailPane();
  return (
    <ListRow
      {...text}
      leading={<IconAvatar icon={icon} tone={tone} />}
      hasChevron
      isSelected={selectedRoute?.name === screenName}
      onPress={() => openDetail({ name: screenName })}
    />
  );
}

export function SettingsListScreen(): ReactElement {
  const { defaultGradingSystem, isAiEnabled, isAppLockEnabled, lastBackupAt } = useSettings();
  const { formatTimestamp } = useFormatters();
  const lastBackupDate = lastBackupAt && formatTimestamp(lastBackupAt);
  return (
    <Screen header={<LargeHeader title="Settings" />}>
      <Section title="Marking">
        <RowGroup>
          <SettingsRow
            screenName="MarkingSettings"
            title="Grading and keypad"
            subtitle={GRADING_SYSTEM_NAMES[defaultGradingSystem]}
            icon={SlidersHorizontal}
            tone="accent"
          />
          <SettingsRow
            screenName="RubricList"
            title="Rubrics"
            subtitle="Reuse them in any class"
            icon={ListChecks}
            tone="accent"
          />
          <SettingsRow
            screenName="AiSettings"
            title="AI assistance"
            subtitle={isAiEnabled ? 'On · needs a connection' : 'Off'}
            icon={Sparkles}
            tone="incomplete"
          />
        </RowGroup>
      </Section>
      <Section title="Your data">
        <RowGroup>
          <SettingsRow
            screenName="Backup"
            title="Back up"
            subtitle={lastBackupDate ? `Last backup ${lastBackupDate}` : 'No backup yet'}
            icon={Save}
            tone="success"
          />
          <SettingsRow
            screenName="Restore"
            title="Restore a backup"
            subtitle="From a backup file"
            icon={ArchiveRestore}
            tone="success"
          />
          <SettingsRow
            screenName="SecuritySettings"
            title="Lock and hide"
            subtitle={isAppLockEnabled ? 'App lock is on' : 'App lock is off'}
            icon={Lock}
            tone="excused"
          />
          <SettingsRow
            screenName="Privacy"
            title="Privacy"
            subtitle="What is stored and what is sent"
            icon={ShieldCheck}
            tone="excused"
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <SettingsRow
          screenName="DeleteAll"
          title="Delete all data"
          subtitle="Erase everything in this app"
          icon={Trash2}
          tone="danger"
        />
      </RowGroup>
    </Screen>
  );
}
