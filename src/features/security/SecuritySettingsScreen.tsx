import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useSettings, useUpdateSettings } from '@/components/SettingsProvider';
import { useTask } from '@/components/useTask';
import { UserFacingError } from '@/domain/UserFacingError';
import { useServices } from '@/services/ServicesContext';
import { IconAvatar } from '@/ui/Avatar';
import { RowGroup, Section } from '@/ui/Card';
import { LargeHeader } from '@/ui/Header';
import { SwitchRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';

export function SecuritySettingsScreen(): ReactElement {
  const { deviceSecurity } = useServices();
  const { isAppLockEnabled, areMarksHidden } = useSettings();
  const saveSettings = useUpdateSettings();
  const { runTask } = useTask();

  async function changeAppLock(isOn: boolean): Promise<void> {
    const result = await deviceSecurity.authenticate();
    if (result === 'unavailable' && isOn) {
      throw new UserFacingError('Set a passcode for this device first, in its own settings.');
    }
    if (result !== 'failure') saveSettings({ isAppLockEnabled: isOn });
  }

  return (
    <Screen header={<LargeHeader title="Lock and hide" />}>
      <Section footnote="It also covers the app in the app switcher. On Android it blocks screenshots too.">
        <RowGroup>
          <SwitchRow
            title="App lock"
            subtitle="Asks for your face, fingerprint or passcode each time you come back."
            leading={<IconAvatar icon={Lock} tone="excused" />}
            isOn={isAppLockEnabled}
            onChange={(isOn) =>
              runTask(() => changeAppLock(isOn), 'Could not change the app lock.')
            }
          />
        </RowGroup>
      </Section>
      <Section footnote="The eye button on Classes and on the grid does the same in one tap. Exports and printouts still have the marks.">
        <RowGroup>
          <SwitchRow
            title="Hide marks"
            subtitle="Blanks scores, grades, feedback and comments while others can see your screen."
            leading={<IconAvatar icon={EyeOff} />}
            isOn={areMarksHidden}
            onChange={(isOn) => saveSettings({ areMarksHidden: isOn })}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
