import FileSearch from 'lucide-react-native/icons/file-search';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ScanPage } from '@/domain/entities/scanPage';
import { formatStudentName, type Student } from '@/domain/entities/student';
import { formatCount } from '@/domain/format/numbers';
import { formatPageNumbers, type Paper } from '@/domain/scanning/groupScanPages';
import { Avatar } from '@/ui/Avatar';
import { RowGroup, Section } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { MenuSheet } from '@/ui/MenuSheet';
import { Sheet } from '@/ui/Sheet';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { RADII, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { HeaderPreview, PageImage } from './PageImages';
import { usePhotoDeletionGuard } from './usePhotoDeletionGuard';
import type { ScanSession } from './useScanSession';

export type OpenSheet =
  | { name: 'student'; pages: ScanPage[] }
  | { name: 'keepOne' | 'reassign'; papers: Paper[] }
  | { name: 'paper'; paper: Paper };

interface MatchSheetProps {
  session: ScanSession;
  sheet: OpenSheet;
  onChange: (sheet: OpenSheet | undefined) => void;
  onAssign: (pages: ScanPage[], student: Student) => void;
  onOpenPage: (page: ScanPage) => void;
}

export function MatchSheet(props: MatchSheetProps): ReactElement {
  const { session, sheet, onChange, onAssign, onOpenPage } = props;
  const confirmPhotoDeletion = usePhotoDeletionGuard();
  const sheetProps = { session, onClose: () => onChange(undefined) };
  const chooseStudent = ({ pages }: Paper): void => onChange({ name: 'student', pages });

  async function deletePages(pages: ScanPage[]): Promise<void> {
    const isConfirmed = await confirmPhotoDeletion(pages, 'It cannot be undone. No mark changes.');
    if (isConfirmed) await session.deletePages(pages);
  }

  switch (sheet.name) {
    case 'student':
      return (
        <StudentPickerSheet
          {...sheetProps}
          pages={sheet.pages}
          onSelect={(student) => onAssign(sheet.pages, student)}
        />
      );
    case 'keepOne':
      return (
        <PaperPickerSheet
          {...sheetProps}
          title="Which one do you keep?"
          subtitle="The photos of the rest are deleted."
          papers={sheet.papers}
          onSelect={(keptPaper) => {
            const otherPapers = sheet.papers.filter((paper) => paper !== keptPaper);
            onChange(undefined);
            void deletePages(otherPapers.flatMap((paper) => paper.pages));
          }}
        />
      );
    case 'reassign':
      return (
        <PaperPickerSheet
          {...sheetProps}
          title="Which is someone else’s?"
          subtitle="You choose the student next."
          papers={sheet.papers}
          onSelect={chooseStudent}
        />
      );
    case 'paper': {
      const { paper } = sheet;
      const pageItems = paper.pages.map((page) => ({
        label: `Open ${formatPageNumbers([page], session.pages).toLowerCase()}`,
        icon: FileSearch,
        onPress: () => onOpenPage(page),
      }));
      const items = [
        ...pageItems,
        { label: 'Change student', icon: UserRound, onPress: () => chooseStudent(paper) },
        {
          label: 'Delete this paper',
          description: `Deletes its ${formatCount(paper.pages.length, 'photo')}`,
          icon: Trash,
          isDestructive: true,
          onPress: () => deletePages(paper.pages),
        },
      ];
      const title = formatStudentName(paper.student);
      return <MenuSheet title={title} items={items} onClose={sheetProps.onClose} />;
    }
  }
}

interface StudentPickerSheetProps {
  session: ScanSession;
  pages: ScanPage[];
  onSelect: (student: Student) => void;
  onClose: () => void;
}

/** Lists the active students, those without a page first. */
function StudentPickerSheet(props: StudentPickerSheetProps): ReactElement {
  const { session, pages, onSelect, onClose } = props;
  const matchedIds = new Set(session.pages.map((page) => page.studentId));
  const students = session.students.filter((student) => !student.archived);
  const sections = [
    { title: 'No page yet', students: students.filter(({ id }) => !matchedIds.has(id)) },
    { title: 'Already has a page', students: students.filter(({ id }) => matchedIds.has(id)) },
  ].filter((section) => section.students.length > 0);
  return (
    <Sheet
      title="Who is this?"
      subtitle={formatPageNumbers(pages, session.pages)}
      titleTrailing={pages[0] && <HeaderPreview session={session} page={pages[0]} />}
      onClose={onClose}
    >
      {sections.map((section) => (
        <Section key={section.title} title={section.title}>
          <RowGroup>
            {section.students.map((student) => (
              <ListRow
                key={student.id}
                title={formatStudentName(student)}
                leading={<Avatar name={student.displayName} />}
                onPress={() => onSelect(student)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Sheet>
  );
}

interface PaperPickerSheetProps {
  session: ScanSession;
  title: string;
  subtitle: string;
  papers: Paper[];
  onSelect: (paper: Paper) => void;
  onClose: () => void;
}

/** Displays the first page of each of `papers`, side by side. */
function PaperPickerSheet(props: PaperPickerSheetProps): ReactElement {
  const { session, papers, onSelect, ...sheet } = props;
  return (
    <Sheet {...sheet}>
      <Row gap="md" align="flex-start" justify="space-between" isWrapping>
        {papers.map((paper) => (
          <Touchable
            key={paper.id}
            onPress={() => onSelect(paper)}
            style={{ width: '47%', gap: SPACING.sm }}
          >
            <View style={{ aspectRatio: 3 / 4, overflow: 'hidden', borderRadius: RADII.button }}>
              {paper.pages[0] && <PageImage fileName={paper.pages[0].imageFileName} fit="cover" />}
            </View>
            <Text variant="headline" color="accent" align="center">
              {formatPageNumbers(paper.pages, session.pages)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Sheet>
  );
}
