import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { IconButton } from '@/ui/Button';

import { useSettings, useUpdateSettings } from './SettingsProvider';

export function HideMarksButton(): ReactElement {
  const { areMarksHidden } = useSettings();
  const saveSettings = useUpdateSettings();
  return (
    <IconButton
      icon={areMarksHidden ? Eye : EyeOff}
      label={areMarksHidden ? 'Show marks' : 'Hide marks'}
      variant={areMarksHidden ? 'tinted' : 'secondary'}
      onPress={() => saveSettings({ areMarksHidden: !areMarksHidden })}
    />
  );
}
