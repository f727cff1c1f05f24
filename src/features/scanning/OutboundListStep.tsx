import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AiButton } from '@/components/ai/AiButton';
import type { ScanPage } from '@/domain/entities/scanPage';
import { formatStudentName } from '@/domain/entities/student';
import { formatCount } from '@/domain/format/numbers';
import { formatPageNumbers, groupScanPages, type Paper } from '@/domain/scanning/groupScanPages';
import { CompactHeader } from '@/ui/Header';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsTwoPane } from '@/ui/useIsTwoPane';
import { VirtualList } from '@/ui/VirtualList';

import { OutboundPreview } from './PageImages';
import type { ScanSession } from './useScanSession';

/** The send button replaces the button that opens this step, so a double tap would send unseen pages. */
const SEND_DELAY_MS = 600;

interface OutboundListStepProps {
  session: ScanSession;
  onOpenPage: (page: ScanPage) => void;
  onSend: (papers: Paper[]) => void;
}

/** Displays every image that one tap will send. */
export function OutboundListStep(props: OutboundListStepProps): ReactElement {
  const { session, onOpenPage, onSend } = props;
  const columnCount = useIsTwoPane() ? 3 : 2;
  const { papers } = groupScanPages(session.pages, session.students);
  const items = papers.flatMap(({ student, pages }) => pages.map((page) => ({ student, page })));
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), SEND_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const footer = (
    <AiButton
      label={`Read ${formatCount(items.length, 'page')}`}
      isDisabled={items.length === 0 || session.isEditing || !hasDelayElapsed}
      onPress={() => onSend(papers)}
    />
  );
  const notice = (
    <View style={styles.cell}>
      <Notice
        icon={ShieldCheck}
        title="The pages are sent as you see them"
        message="The names under them stay here. Handwritten names can be missed: tap a page to cover one."
      />
    </View>
  );
  return (
    <Screen
      layout="fill"
      header={<CompactHeader title="Check before sending" exit="back" />}
      footer={footer}
    >
      <VirtualList
        data={items}
        numColumns={columnCount}
        keyExtractor={({ page }) => page.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={notice}
        renderItem={({ item: { student, page } }) => (
          <Touchable
            aria-label={`${formatPageNumbers([page], session.pages)}, ${formatStudentName(student)}`}
            onPress={() => onOpenPage(page)}
            style={styles.cell}
          >
            <OutboundPreview session={session} page={page} />
            <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
              {formatStudentName(student)}
            </Text>
          </Touchable>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg - SPACING.xs },
  cell: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
});
