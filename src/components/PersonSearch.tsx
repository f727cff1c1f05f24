import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatStudentName, type Student } from '@/domain/entities/student';
import { formatCount } from '@/domain/format/numbers';
import { searchPersons, type PersonMatch } from '@/domain/roster/searchPersons';
import {
  describeEnrollments,
  isCurrentEnrollment,
  type Enrollment,
} from '@/domain/roster/studentDirectory';
import { Avatar } from '@/ui/Avatar';
import { RowSurface, SectionTitle } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { LIST_PADDING, ScrollContent } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { createSectionItems, type SectionItem } from '@/ui/sectionItems';
import { SPACING } from '@/ui/theme';
import { VirtualList } from '@/ui/VirtualList';

interface PersonSearchProps {
  /** One list per person, as `groupEnrollments` orders them. */
  enrollmentLists: Enrollment[][];
  initialQuery?: string;
  onSelect: (student: Student) => void;
}

function createResultItems(matches: PersonMatch[]): SectionItem<PersonMatch>[] {
  const currentMatches = matches.filter(({ enrollment }) => isCurrentEnrollment(enrollment));
  const archivedMatches = matches.filter(({ enrollment }) => !isCurrentEnrollment(enrollment));
  return createSectionItems(
    [
      { title: formatCount(currentMatches.length, 'current student'), rows: currentMatches },
      { title: formatCount(archivedMatches.length, 'past student'), rows: archivedMatches },
    ],
    ({ enrollment }) => enrollment.student.id,
  );
}

/** A search field above its results, with one row per person. It fills a `fill` screen. */
export function PersonSearch(props: PersonSearchProps): ReactElement {
  const { enrollmentLists, initialQuery = '', onSelect } = props;
  const [query, setQuery] = useState(initialQuery);
  const deferredQuery = useDeferredValue(query).trim();
  const items = useMemo(
    () =>
      deferredQuery === '' ? [] : createResultItems(searchPersons(enrollmentLists, deferredQuery)),
    [enrollmentLists, deferredQuery],
  );

  return (
    <>
      <View style={styles.field}>
        <SearchField
          label="Name or ID"
          value={query}
          onChangeText={setQuery}
          autoFocus={initialQuery === ''}
        />
      </View>
      {items.length === 0 ? (
        <NoResults hasQuery={deferredQuery !== ''} />
      ) : (
        <VirtualList
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          keyboardDismissMode="on-drag"
          contentContainerStyle={LIST_PADDING}
          renderItem={({ item }) =>
            item.type === 'title' ? (
              <SectionTitle title={item.title} />
            ) : (
              <RowSurface isFirst={item.isFirst} isLast={item.isLast}>
                <PersonRow match={item.row} onSelect={onSelect} />
              </RowSurface>
            )
          }
        />
      )}
    </>
  );
}

function PersonRow(props: {
  match: PersonMatch;
  onSelect: (student: Student) => void;
}): ReactElement {
  const { enrollment, otherEnrollments } = props.match;
  const { student } = enrollment;
  return (
    <ListRow
      title={formatStudentName(student)}
      subtitle={describeEnrollments([enrollment, ...otherEnrollments])}
      leading={<Avatar name={student.displayName} />}
      hasChevron
      onPress={() => props.onSelect(student)}
    />
  );
}

function NoResults({ hasQuery }: { hasQuery: boolean }): ReactElement {
  return (
    <ScrollContent>
      {hasQuery ? (
        <EmptyState
          icon={SearchX}
          title="No one found"
          message="Check the spelling, or try only part of the name."
        />
      ) : (
        <EmptyState
          icon={Search}
          title="Search your classes"
          message="Type part of a name or an ID. Past terms are included."
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
