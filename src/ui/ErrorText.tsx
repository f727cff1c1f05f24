import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** An inline validation error, which screen readers announce when it appears. */
export function ErrorText({ message, ...props }: TextProps & { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="danger" {...props}>
      {message}
    </Text>
  );
}
