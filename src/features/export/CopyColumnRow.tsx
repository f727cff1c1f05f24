import Award from 'lucide-react-native/icons/award';
import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import Hash from 'lucide-react-native/icons/hash';
import Percent from 'lucide-react-native/icons/percent';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import { useSavedGrades } from '@/components/useSavedGrades';
import { useTask } from '@/components/useTask';
import type { Assignment } from '@/domain/entities/assignment';
import { buildClipboardColumn, type ColumnKind } from '@/domain/export/buildClipboardColumn';
import { formatCount } from '@/domain/format/numbers';
import { useServices } from '@/services/ServicesContext';
import { MenuSheet, type MenuItem } from '@/ui/MenuSheet';
import { useToast } from '@/ui/ToastProvider';

import { ExportRow } from './ExportRow';

const COLUMN_OPTIONS: (Omit<MenuItem, 'onPress'> & { kind: ColumnKind })[] = [
  { kind: 'points', label: 'Points', description: 'After late penalties', icon: Hash },
  { kind: 'percent', label: 'Percentages', icon: Percent },
  { kind: 'grade', label: 'Grades', icon: Award },
  { kind: 'name', label: 'Names', description: 'To check that the rows line up', icon: Users },
];

interface CopyColumnRowProps {
  classId: string;
  /** `null` copies the overall results. */
  assignment: Assignment | null;
  isDisabled: boolean;
}

export function CopyColumnRow({
  classId,
  assignment,
  isDisabled,
}: CopyColumnRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { clipboard, locale } = useServices();
  const getSavedGrades = useSavedGrades(classId);
  const showToast = useToast();
  const { runTask } = useTask();

  async function copyColumn(kind: ColumnKind): Promise<void> {
    const grades = await getSavedGrades();
    const text = buildClipboardColumn(grades, assignment, kind, locale.decimalSeparator);
    await clipboard.copyText(text);
    showToast({ message: `Copied ${formatCount(text.split('\n').length, 'line')}.` });
  }

  const items = COLUMN_OPTIONS.filter(({ kind }) => assignment !== null || kind !== 'points').map(
    ({ kind, ...item }) => ({
      ...item,
      onPress: () => runTask(() => copyColumn(kind), 'The column was not copied.'),
    }),
  );

  return (
    <>
      <ExportRow
        title="Copy column"
        subtitle={`Paste ${assignment ? 'the marks' : 'overall grades'} into any system`}
        icon={ClipboardCopy}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title="Copy column"
          subtitle="One line per student, in roster order. A blank stays an empty line."
          items={items}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
