import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { useUpdateSettings } from '@/components/SettingsProvider';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

export const HIDDEN_COMMENT_TEXT = 'Hidden with the marks';

export function HiddenCommentNotice(): ReactElement {
  const saveSettings = useUpdateSettings();
  return (
    <Notice
      icon={EyeOff}
      title="Comments are hidden"
      message="A comment can give away a grade. Show marks to read, write or approve one."
      actions={
        <Button
          label="Show marks"
          shape="compact"
          onPress={() => saveSettings({ areMarksHidden: false })}
        />
      }
    />
  );
}
