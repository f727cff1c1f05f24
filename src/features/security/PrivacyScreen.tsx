import Ban from 'lucide-react-native/icons/ban';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileImage from 'lucide-react-native/icons/file-image';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { useAppNavigation } from '@/navigation/routes';
import { IconAvatar } from '@/ui/Avatar';
import { RowGroup, Section } from '@/ui/Card';
import { LargeHeader } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';

export function PrivacyScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      header={
        <LargeHeader title="Privacy" subtitle="No account. Your gradebook lives on this device." />
      }
    >
      <Section title="Stored on this device">
        <RowGroup>
          <ListRow
            title="Your gradebook"
            subtitle="Classes, student names and IDs, assignments, answer keys, rubrics, marks, feedback and report comments. No other column of a roster file is kept."
            leading={<IconAvatar icon={Users} />}
          />
          <ListRow
            title="Scanned pages"
            subtitle="Unfinished stacks, and the image, transcript and reasoning of each result you approve."
            leading={<IconAvatar icon={FileImage} />}
          />
          <ListRow
            title="Your settings"
            subtitle="Including your AI language and tone sample."
            leading={<IconAvatar icon={SlidersHorizontal} />}
          />
        </RowGroup>
      </Section>
      <Section title="Sent only when you tap">
        <RowGroup>
          <ListRow
            title="AI requests"
            subtitle="Pages without their name header, and text with roster names replaced. See exactly what is sent."
            leading={<IconAvatar icon={Sparkles} tone="incomplete" />}
            hasChevron
            onPress={() => navigation.navigate('AiSettings')}
          />
          <ListRow
            title="Exports, printouts and backups"
            subtitle="They go where you send them, with names. Only backups are encrypted."
            leading={<IconAvatar icon={Share} tone="incomplete" />}
          />
        </RowGroup>
      </Section>
      <Section title="Never">
        <RowGroup>
          <ListRow
            title="No tracking"
            subtitle="No adverts, analytics, crash reports or update checks."
            leading={<IconAvatar icon={Ban} tone="success" />}
          />
          <ListRow
            title="No cloud copy"
            subtitle="Your device’s own backup and transfer leave this app out, so make backups in Settings."
            leading={<IconAvatar icon={CloudOff} tone="success" />}
          />
          <ListRow
            title="Nothing kept after deleting"
            subtitle="Deleting a student or a class erases their records and photos from this device."
            leading={<IconAvatar icon={Trash2} tone="success" />}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
