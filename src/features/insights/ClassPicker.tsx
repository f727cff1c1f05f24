import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/ui/ChipGroup';
import type { ChoiceProps } from '@/ui/choice';
import { SPACING } from '@/ui/theme';

/** The row of class chips between a header and its scrolling content. */
export function ClassPicker<Value>(props: Omit<ChoiceProps<Value>, 'label'>): ReactElement {
  return (
    <View style={styles.picker}>
      <ChipGroup label="Class" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
