import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDatabase } from '@/components/DatabaseContext';
import { useTask } from '@/components/useTask';
import { setRosterOrder } from '@/database/commands/studentCommands';
import type { Student } from '@/domain/entities/student';
import { sortStudentsByName, type NameSortKey } from '@/domain/roster/sortStudentsByName';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { MenuSheet } from '@/ui/MenuSheet';
import { Row } from '@/ui/Stack';
import { SPACING } from '@/ui/theme';
import { useToast } from '@/ui/ToastProvider';

const SORT_OPTIONS: { sortKey: NameSortKey; label: string; message: string }[] = [
  { sortKey: 'givenName', label: 'By given name', message: 'Sorted by given name.' },
  { sortKey: 'familyName', label: 'By family name', message: 'Sorted by family name.' },
];

interface RosterToolbarProps {
  classId: string;
  /** In roster order, archived students included. */
  students: Student[];
}

export function RosterToolbar({ classId, students }: RosterToolbarProps): ReactElement | null {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { locale } = useServices();
  const showToast = useToast();
  const { runTask } = useTask();
  const [isSortMenuOpen, setIsSortMenuOpen] = useState(false);
  if (students.filter(({ archived }) => !archived).length < 2) return null;

  function saveOrder(orderedStudents: Student[]): Promise<void> {
    const studentIds = orderedStudents.map(({ id }) => id);
    return setRosterOrder(database, classId, studentIds);
  }

  async function sortRoster(sortKey: NameSortKey, message: string): Promise<void> {
    await saveOrder(sortStudentsByName(students, sortKey, locale.languageTag));
    const undoSort = (): void => runTask(() => saveOrder(students), 'The order was not restored.');
    showToast({ message, action: { label: 'Undo', onPress: undoSort } });
  }

  return (
    <Row gap="sm" isWrapping style={styles.toolbar}>
      <Button
        label="Sort"
        icon={ArrowDownAZ}
        variant="secondary"
        shape="compact"
        style={styles.button}
        onPress={() => setIsSortMenuOpen(true)}
      />
      <Button
        label="Reorder"
        icon={ArrowUpDown}
        variant="secondary"
        shape="compact"
        style={styles.button}
        onPress={() => navigation.navigate('RosterOrder', { classId })}
      />
      {isSortMenuOpen && (
        <MenuSheet
          title="Sort the roster"
          items={SORT_OPTIONS.map(({ sortKey, label, message }) => ({
            label,
            icon: ArrowDownAZ,
            onPress: () =>
              runTask(() => sortRoster(sortKey, message), 'The roster was not sorted.'),
          }))}
          onClose={() => setIsSortMenuOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: SPACING.md },
  button: { flexGrow: 1 },
});
