import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Screen } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';
import { SPACING } from '@/ui/theme';
import { useIsTwoPane } from '@/ui/useIsTwoPane';

const PANEL_WIDTH = 420;

/** True on a landscape tablet, where a whole page fits beside its controls. */
export function useIsSplitLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsTwoPane() && width > height;
}

interface SplitScreenProps {
  header: ReactNode;
  /** Fills the area beside the panel. */
  pageView: ReactNode;
  /** Displayed at the bottom of the panel. */
  footer: ReactNode;
  /** The scrolling content of the panel. */
  children: ReactNode;
}

export function SplitScreen(props: SplitScreenProps): ReactElement {
  const { header, pageView, footer, children } = props;
  return (
    <Screen layout="fill" isFullWidth header={header}>
      <Row isFlexible gap="xl" align="stretch" style={styles.content}>
        <Column isFlexible>{pageView}</Column>
        <Column gap="md" style={styles.panel}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.panelContent}
          >
            {children}
          </ScrollView>
          <Column gap="sm">{footer}</Column>
        </Column>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  panel: { width: PANEL_WIDTH },
  panelContent: { gap: SPACING.md },
});
