import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { AiFailureNotice } from '@/components/ai/AiFailureViews';
import { useSettings, useUpdateSettings } from '@/components/SettingsProvider';
import { useServices } from '@/services/ServicesContext';
import { IconAvatar } from '@/ui/Avatar';
import { RowGroup, Section } from '@/ui/Card';
import { LargeHeader } from '@/ui/Header';
import { ListRow, SwitchRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';

const SENT_DATA = [
  {
    title: 'To read a page',
    subtitle:
      'The photo below its name header, with the assignment’s title, maximum, rubric and answer key.',
  },
  {
    title: 'To draft feedback',
    subtitle:
      'The title, maximum, score, rubric scores and transcript, with your language and tone sample.',
  },
  { title: 'To draft a rubric', subtitle: 'Your description and the maximum.' },
  {
    title: 'To draft a report comment',
    subtitle:
      'The class, category and assignment names, with one student’s percentages and statuses, and your language, tone, tone sample and length.',
  },
];

const RETAINED_DATA = [
  {
    title: 'The name header',
    subtitle: 'It is read on this device and cut off before the page is sent.',
  },
  {
    title: 'Names in text',
    subtitle:
      'Names from your current classes become codes such as S1, and are put back here. Nicknames are not known, so leave them out.',
  },
  {
    title: 'Names on the page',
    subtitle:
      'Those that this device recognises are covered. It can miss handwritten ones, so you check each page first.',
  },
];

export function AiSettingsScreen(): ReactElement {
  const { aiClient } = useServices();
  const { isAiEnabled } = useSettings();
  const saveSettings = useUpdateSettings();
  return (
    <Screen header={<LargeHeader title="AI assistance" />}>
      <RowGroup>
        <SwitchRow
          title="Use AI"
          subtitle="Needs a connection. Nothing is sent until you tap, or saved until you approve."
          leading={<IconAvatar icon={Sparkles} tone="incomplete" />}
          isOn={isAiEnabled}
          onChange={(isOn) => saveSettings({ isAiEnabled: isOn })}
        />
      </RowGroup>
      {aiClient === null && <AiFailureNotice failure="notConfigured" taskKind="draft" />}
      <Section
        title="What is sent"
        footnote="The app’s own service passes it to an AI model and keeps none of it. Whoever supplied the app chooses that model."
      >
        <RowGroup>
          {SENT_DATA.map((item) => (
            <ListRow key={item.title} {...item} leading={<IconAvatar icon={CloudUpload} />} />
          ))}
        </RowGroup>
      </Section>
      <Section title="What stays here">
        <RowGroup>
          {RETAINED_DATA.map((item) => (
            <ListRow
              key={item.title}
              {...item}
              leading={<IconAvatar icon={ShieldCheck} tone="success" />}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
