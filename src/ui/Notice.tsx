import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { RADII, SPACING, useColors, type Tone } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Compact buttons, displayed below the message. */
  actions?: ReactNode;
}

/** An inline message. Screen readers announce the `danger` tone when it appears. */
export function Notice(props: NoticeProps): ReactElement {
  const { title, message, tone = 'accent', icon = Info, actions } = props;
  const backgroundColor = useColors()[`${tone}Muted`];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <Column gap="md" style={{ padding: SPACING.md, borderRadius: RADII.button, backgroundColor }}>
      <Row gap="md" align="flex-start" accessible role={isAlert ? 'alert' : undefined}>
        <Icon icon={icon} color={tone} size={20} />
        <Column isFlexible>
          {title !== undefined && (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        </Column>
      </Row>
      {actions && (
        <Row gap="sm" justify="flex-end" isWrapping>
          {actions}
        </Row>
      )}
    </Column>
  );
}
