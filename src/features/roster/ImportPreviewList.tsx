import { useMemo, useState, type ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { formatStudentName } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import type {
  AddedRow,
  ImportDraft,
  MatchedRow,
  RowChoice,
} from '@/domain/roster/buildImportDraft';
import {
  describeEnrollments,
  groupEnrollments,
  type StudentDirectory,
} from '@/domain/roster/studentDirectory';
import { RowSurface, SectionTitle } from '@/ui/Card';
import { LIST_PADDING } from '@/ui/Screen';
import { createSectionItems, type SectionItem } from '@/ui/sectionItems';
import { ChoiceSheet } from '@/ui/SelectRow';
import { SIZES, SPACING } from '@/ui/theme';
import { VirtualList } from '@/ui/VirtualList';

import { AddedImportRow, MatchedImportRow } from './ImportRow';

type PreviewRow =
  (AddedRow & { kind: 'added' }) | (MatchedRow & { kind: 'matched'; isAdded: boolean });

function createPreviewItems(draft: ImportDraft | undefined): SectionItem<PreviewRow>[] {
  if (draft === undefined) return [];
  const addedKeys = new Set(draft.addedRows.map(({ key }) => key));
  const addedRows = draft.addedRows.map((row) => ({ ...row, kind: 'added' as const }));
  const uniqueRows = addedRows.filter((row) => !row.needsLabel);
  const uniqueNoun = uniqueRows.length < addedRows.length ? 'other new student' : 'new student';
  const matchedRows = draft.matchedRows.map((row) => ({
    ...row,
    kind: 'matched' as const,
    isAdded: addedKeys.has(row.key),
  }));
  return createSectionItems<PreviewRow>(
    [
      { title: 'Same name: add a label', rows: addedRows.filter((row) => row.needsLabel) },
      { title: formatCount(uniqueRows.length, uniqueNoun), rows: uniqueRows },
      {
        title: `${formatCount(matchedRows.length, 'student')} already in this class`,
        rows: matchedRows,
      },
    ],
    ({ kind, key }) => `${kind}\n${key}`,
  );
}

/** Scrolls the focused field and its error clear of the keyboard and the footer. */
function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={SIZES.button + SPACING.xxl * 2} />;
}

interface ImportPreviewListProps {
  header: ReactElement;
  draft: ImportDraft | undefined;
  directory: StudentDirectory;
  onChangeRow: (rowKey: string, choice: RowChoice) => void;
}

export function ImportPreviewList(props: ImportPreviewListProps): ReactElement {
  const { header, draft, directory, onChangeRow } = props;
  const items = useMemo(() => createPreviewItems(draft), [draft]);
  const enrollmentsByPersonId = useMemo(() => groupEnrollments(directory), [directory]);
  const [linkRow, setLinkRow] = useState<AddedRow>();

  function describePerson(personId: string): string {
    return describeEnrollments(enrollmentsByPersonId.get(personId) ?? []);
  }

  function renderRow(row: PreviewRow): ReactElement {
    const changeRow = (choice: RowChoice): void => onChangeRow(row.key, choice);
    if (row.kind === 'matched') {
      return <MatchedImportRow row={row} isAdded={row.isAdded} onChange={changeRow} />;
    }
    return (
      <AddedImportRow
        row={row}
        linkDescription={row.personId === null ? '' : describePerson(row.personId)}
        onChooseLink={() => setLinkRow(row)}
        onChange={changeRow}
      />
    );
  }

  return (
    <>
      <VirtualList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => (item.type === 'row' ? item.row.kind : item.type)}
        keyboardDismissMode="on-drag"
        renderScrollComponent={renderScrollView}
        contentContainerStyle={LIST_PADDING}
        ListHeaderComponent={header}
        renderItem={({ item }) =>
          item.type === 'title' ? (
            <SectionTitle title={item.title} />
          ) : (
            <RowSurface isFirst={item.isFirst} isLast={item.isLast}>
              {renderRow(item.row)}
            </RowSurface>
          )
        }
      />
      {linkRow && (
        <ChoiceSheet<string | null>
          label={`Link ${linkRow.displayName}`}
          options={[
            ...linkRow.linkCandidates.map((student) => ({
              value: student.personId,
              label: formatStudentName(student),
              description: joinDetails(student.externalId, describePerson(student.personId)),
            })),
            { value: null, label: 'Do not link', description: 'This is a different student' },
          ]}
          value={linkRow.personId}
          onChange={(personId) => onChangeRow(linkRow.key, { personId })}
          onClose={() => setLinkRow(undefined)}
        />
      )}
    </>
  );
}
