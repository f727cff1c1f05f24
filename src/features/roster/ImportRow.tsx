import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatStudentName } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import type { AddedRow, MatchedRow, RowChoice } from '@/domain/roster/buildImportDraft';
import { Avatar } from '@/ui/Avatar';
import { ChoiceRow, ListRow } from '@/ui/ListRow';
import { TextField } from '@/ui/TextField';
import { SPACING } from '@/ui/theme';

interface AddedImportRowProps {
  row: AddedRow;
  /** The classes of the person that `row` links to. */
  linkDescription: string;
  onChooseLink: () => void;
  onChange: (choice: RowChoice) => void;
}

export function AddedImportRow(props: AddedImportRowProps): ReactElement {
  const { row, linkDescription, onChooseLink, onChange } = props;
  const canLink = row.linkCandidates.length > 0;
  const linkStatus =
    row.personId === null ? 'Not linked. Tap to choose a record.' : `Link to ${linkDescription}`;
  return (
    <>
      <ListRow
        title={row.displayName}
        subtitle={joinDetails(row.externalId, canLink && linkStatus)}
        leading={<Avatar name={row.displayName} />}
        hasChevron={canLink}
        onPress={canLink ? onChooseLink : undefined}
      />
      {row.needsLabel && (
        <View style={styles.labelField}>
          <TextField
            label={`Label for ${row.displayName}`}
            placeholder="Such as a middle initial"
            value={row.label}
            errorMessage={row.labelErrorMessage}
            selectTextOnFocus
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={(label) => onChange({ label })}
          />
        </View>
      )}
    </>
  );
}

interface MatchedImportRowProps {
  row: MatchedRow;
  isAdded: boolean;
  onChange: (choice: RowChoice) => void;
}

export function MatchedImportRow({ row, isAdded, onChange }: MatchedImportRowProps): ReactElement {
  const name = formatStudentName(row.student);
  const leading = <Avatar name={row.student.displayName} />;
  const status = row.student.archived && 'Archived';
  if (!row.canBeDifferentStudent) {
    return (
      <ListRow title={name} subtitle={joinDetails(status, row.externalId)} leading={leading} />
    );
  }
  return (
    <ChoiceRow
      role="checkbox"
      title={name}
      subtitle={joinDetails(status, 'Add another student with this name')}
      leading={leading}
      isChecked={isAdded}
      onPress={() => onChange({ isDifferentStudent: !isAdded })}
    />
  );
}

const styles = StyleSheet.create({
  labelField: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
