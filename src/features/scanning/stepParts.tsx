import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { useAnnouncement } from '@/ui/useAnnouncement';

export interface StepAction {
  label: string;
  onPress: () => void;
}

export const MANUAL_ENTRY_LABEL = 'Enter the score myself';

interface BusyStateProps {
  title: string;
  message: string;
  illustration?: ReactNode;
}

/** Fills its parent while the teacher waits. */
export function BusyState({ title, message, illustration }: BusyStateProps): ReactElement {
  useAnnouncement(title);
  return (
    <Column gap="lg" align="center" justify="center" style={{ flexGrow: 1 }}>
      {illustration}
      <ActivityIndicator aria-hidden color={useColors().accent} />
      <Column gap="xs" accessible>
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}
