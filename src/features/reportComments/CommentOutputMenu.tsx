import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { useCsvSharing } from '@/components/useCsvSharing';
import { usePrinting } from '@/components/usePrinting';
import { useSavedGrades } from '@/components/useSavedGrades';
import { useTask } from '@/components/useTask';
import { getReportComments } from '@/database/queries/reportCommentQueries';
import {
  describeOutdatedComments,
  getApprovedText,
  listCommentEntries,
  type CommentEntry,
} from '@/domain/comments/commentEntries';
import type { ReportComment } from '@/domain/entities/reportComment';
import type { SchoolClass } from '@/domain/entities/schoolClass';
import { buildCommentsCsv } from '@/domain/export/buildCommentsCsv';
import { serializeColumn } from '@/domain/export/serializeCsv';
import { formatCount } from '@/domain/format/numbers';
import { buildCommentList } from '@/domain/print/buildCommentList';
import { useServices } from '@/services/ServicesContext';
import { IconButton } from '@/ui/Button';
import { MenuSheet, type MenuItem } from '@/ui/MenuSheet';
import { useToast } from '@/ui/ToastProvider';

interface CommentOutputMenuProps {
  schoolClass: SchoolClass;
  entries: CommentEntry[];
}

/** Copies, exports or prints the approved comments of a class. */
export function CommentOutputMenu({ schoolClass, entries }: CommentOutputMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const database = useDatabase();
  const { clipboard, locale } = useServices();
  const showToast = useToast();
  const { runTask } = useTask();
  const { shareCsv, isSharing } = useCsvSharing();
  const { createMenuItems, isPrinting } = usePrinting();
  const getSavedGrades = useSavedGrades(schoolClass.id);
  const getSavedComments = (): Promise<ReportComment[]> =>
    getReportComments(database, schoolClass.id);
  const approvedCount = entries.filter((entry) => getApprovedText(entry) !== null).length;

  async function copyColumn(): Promise<void> {
    const savedEntries = listCommentEntries(await getSavedGrades(), await getSavedComments());
    await clipboard.copyText(
      serializeColumn(savedEntries.map(getApprovedText), locale.decimalSeparator),
    );
    showToast({ message: `Copied ${formatCount(savedEntries.length, 'line')}.` });
  }

  function exportCsv(): void {
    shareCsv(['Report comments', schoolClass.name], async () =>
      buildCommentsCsv(await getSavedGrades(), await getSavedComments(), locale.decimalSeparator),
    );
  }

  const items: MenuItem[] = [
    {
      label: 'Copy column',
      description: 'One line per student, in roster order',
      icon: ClipboardCopy,
      onPress: () => runTask(copyColumn, 'The comments were not copied.'),
    },
    { label: 'Export CSV', icon: FileSpreadsheet, onPress: exportCsv },
    ...createMenuItems(async (context) =>
      buildCommentList(await getSavedGrades(), await getSavedComments(), context),
    ),
  ];

  return (
    <>
      <IconButton
        icon={Share}
        label="Export comments"
        isDisabled={approvedCount === 0 || isSharing || isPrinting}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={formatCount(approvedCount, 'approved comment')}
          subtitle={`Only approved comments go out. ${describeOutdatedComments(entries)}`.trim()}
          items={items}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
