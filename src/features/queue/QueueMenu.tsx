import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Calculator from 'lucide-react-native/icons/calculator';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { useSettings, useUpdateSettings } from '@/components/SettingsProvider';
import { formatStudentName } from '@/domain/entities/student';
import type { QueuePaper } from '@/domain/queue/queuePapers';
import { useAppNavigation } from '@/navigation/routes';
import { MenuButton, type MenuItem } from '@/ui/MenuSheet';

import type { QueueActor } from './queueMachine';
import type { InputMode, InputModeControls } from './useInputMode';

const MODE_ITEMS: Record<InputMode, Omit<MenuItem, 'onPress'>> = {
  keypad: { label: 'Use the keypad', description: 'Type a score, then Enter', icon: Calculator },
  oneTap: { label: 'Use one-tap scores', description: 'One key saves and moves on', icon: Zap },
  rubric: { label: 'Use the rubric', description: 'One tap for each criterion', icon: ListChecks },
};

interface QueueMenuProps {
  actor: QueueActor;
  paper: QueuePaper;
  modeControls: InputModeControls;
}

export function QueueMenu({ actor, paper, modeControls }: QueueMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const saveSettings = useUpdateSettings();
  const otherHand = useSettings().keypadHand === 'left' ? 'right' : 'left';
  const { assignment, student } = paper;

  const items: MenuItem[] = [
    ...modeControls.otherModes.map((mode) => ({
      ...MODE_ITEMS[mode],
      onPress: () => {
        actor.send({ type: 'clearDraft' });
        modeControls.setInputMode(mode);
      },
    })),
    {
      label: `Use my ${otherHand} hand`,
      description: `Moves Enter to the ${otherHand}`,
      icon: ArrowLeftRight,
      onPress: () => saveSettings({ keypadHand: otherHand }),
    },
    {
      label: 'Feedback and retakes',
      description: `For ${formatStudentName(student)}`,
      icon: MessageSquareText,
      onPress: () =>
        navigation.navigate('MarkDetail', { assignmentId: assignment.id, studentId: student.id }),
    },
    {
      label: 'Finish marking',
      description: 'See what is left',
      icon: Flag,
      onPress: () => actor.send({ type: 'openSummary' }),
    },
  ];
  return <MenuButton label="Marking options" title="Marking options" items={items} />;
}
