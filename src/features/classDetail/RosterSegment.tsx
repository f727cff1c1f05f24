import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';

import { useClassGrades } from '@/components/useClassGrades';
import type { ClassRecords } from '@/domain/entities/classRecords';
import type { Student } from '@/domain/entities/student';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { RowSurface, SectionTitle } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { FloatingAction, LIST_PADDING_WITH_ACTION, ScrollContent } from '@/ui/Screen';
import { createSectionItems, type SectionItem } from '@/ui/sectionItems';
import { VirtualList } from '@/ui/VirtualList';

import { RosterRow } from './RosterRow';
import { RosterStudentMenu } from './RosterStudentMenu';
import { RosterToolbar } from './RosterToolbar';

export function RosterSegment({ records }: { records: ClassRecords }): ReactElement {
  const navigation = useAppNavigation();

  function openAddStudents(): void {
    navigation.navigate('AddStudents', { classId: records.schoolClass.id });
  }

  if (records.students.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon={Users}
          title="No students yet"
          message="Paste their names, or import a file."
          action={<Button label="Add students" icon={Plus} onPress={openAddStudents} />}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <RosterList records={records} />
      <FloatingAction>
        <Button label="Add students" icon={Plus} shape="floating" onPress={openAddStudents} />
      </FloatingAction>
    </>
  );
}

function createRosterItems(students: Student[]): SectionItem<Student>[] {
  return createSectionItems(
    [
      { rows: students.filter(({ archived }) => !archived) },
      { title: 'Archived', rows: students.filter(({ archived }) => archived) },
    ],
    ({ id }) => id,
  );
}

function RosterList({ records }: { records: ClassRecords }): ReactElement {
  const { schoolClass, students } = records;
  const grades = useClassGrades(records);
  const items = useMemo(() => createRosterItems(students), [students]);
  const [selectedStudent, setSelectedStudent] = useState<Student>();
  return (
    <>
      <VirtualList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        contentContainerStyle={LIST_PADDING_WITH_ACTION}
        ListHeaderComponent={<RosterToolbar classId={schoolClass.id} students={students} />}
        renderItem={({ item }) =>
          item.type === 'title' ? (
            <SectionTitle title={item.title} />
          ) : (
            <RowSurface isFirst={item.isFirst} isLast={item.isLast}>
              <RosterRow
                student={item.row}
                grade={grades.getStudentGrade(item.row.id)}
                schoolClass={schoolClass}
                onPress={() => setSelectedStudent(item.row)}
              />
            </RowSurface>
          )
        }
      />
      {selectedStudent && (
        <RosterStudentMenu
          grades={grades}
          student={selectedStudent}
          onClose={() => setSelectedStudent(undefined)}
        />
      )}
    </>
  );
}
