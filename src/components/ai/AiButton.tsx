import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/ui/Button';

import { useOfflineCaption } from './useOfflineCaption';

/** A `Button` that starts an AI task, captioned "Needs a connection" while offline. */
export function AiButton(props: Omit<ButtonProps, 'caption'>): ReactElement {
  const offlineCaption = useOfflineCaption(props.accessibleName ?? props.label);
  return <Button icon={Sparkles} {...props} {...offlineCaption} />;
}
