import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import PowerOff from 'lucide-react-native/icons/power-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { AiFailure } from '@/ai/AiClient';
import type { Tone } from '@/ui/theme';

/** What was asked for: the reading of a page, or a draft of some text. */
export type AiTaskKind = 'page' | 'draft';

export interface AiFailureDescription {
  title: string;
  message: string;
  icon: LucideIcon;
  tone: Tone;
  canRetry: boolean;
}

export const OFFLINE_TITLE = 'Needs a connection';

const DESCRIPTIONS: Record<AiFailure, AiFailureDescription> = {
  disabled: {
    title: 'AI is switched off',
    message: 'You can switch it on in Settings, under AI assistance.',
    icon: PowerOff,
    tone: 'accent',
    canRetry: false,
  },
  notConfigured: {
    title: 'AI is not set up',
    message: 'This copy of the app has no AI service. Whoever supplied it can add one.',
    icon: CloudOff,
    tone: 'accent',
    canRetry: false,
  },
  offline: {
    title: OFFLINE_TITLE,
    message: 'AI uses the internet. You can keep marking without it.',
    icon: WifiOff,
    tone: 'warning',
    canRetry: true,
  },
  timeout: {
    title: 'That took too long',
    message: 'There was no answer in 30 seconds. Nothing was saved.',
    icon: Hourglass,
    tone: 'warning',
    canRetry: true,
  },
  refused: {
    title: 'Could not read this page',
    message: 'A flat page in good light works best. Nothing was saved.',
    icon: CircleQuestionMark,
    tone: 'warning',
    canRetry: true,
  },
  unauthorized: {
    title: 'AI access was refused',
    message: 'The AI service no longer accepts this app. Update it, or ask whoever supplied it.',
    icon: KeyRound,
    tone: 'danger',
    canRetry: false,
  },
  rateLimited: {
    title: 'AI is busy',
    message:
      'Its limit has been reached for now. Try again in a minute, or tomorrow if it continues.',
    icon: Gauge,
    tone: 'warning',
    canRetry: true,
  },
  tooLarge: {
    title: 'Too much to send',
    message: 'The limit is 8 MB at a time. Try fewer pages.',
    icon: TriangleAlert,
    tone: 'warning',
    canRetry: false,
  },
  serverError: {
    title: 'AI had a problem',
    message: 'It could not finish. Nothing was saved.',
    icon: TriangleAlert,
    tone: 'danger',
    canRetry: true,
  },
  cancelled: {
    title: 'Stopped',
    message: 'The request was stopped. Nothing was saved.',
    icon: PowerOff,
    tone: 'accent',
    canRetry: true,
  },
};

export function describeAiFailure(failure: AiFailure, taskKind: AiTaskKind): AiFailureDescription {
  if (failure === 'refused' && taskKind === 'draft') {
    const text = { title: 'Could not write a draft', message: 'Try again, or write it yourself.' };
    return { ...DESCRIPTIONS.refused, ...text };
  }
  return DESCRIPTIONS[failure];
}
