import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { formatStudentName } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import type { Paper } from '@/domain/scanning/groupScanPages';
import { Avatar } from '@/ui/Avatar';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { ProgressBar } from '@/ui/Progress';
import { Sheet } from '@/ui/Sheet';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SIZES, SPACING, type Tone } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import type { ReadingState } from './ReadingScheduler';

const STATUS_BADGES: Record<ReadingState['status'], { label: string; tone: Tone }> = {
  queued: { label: 'Waiting', tone: 'excused' },
  reading: { label: 'Reading', tone: 'accent' },
  ready: { label: 'Ready', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

interface ProgressProps {
  paperCount: number;
  /** The papers that have not been reviewed. */
  remainingPapers: Paper[];
  getState: (paper: Paper) => ReadingState;
}

function summarizeProgress({ paperCount, remainingPapers, getState }: ProgressProps): {
  text: string;
  ratio: number;
  failedPapers: Paper[];
} {
  const unreadPapers = remainingPapers.filter((paper) => getState(paper).status !== 'ready');
  const failedPapers = unreadPapers.filter((paper) => getState(paper).status === 'failed');
  const readCount = paperCount - unreadPapers.length;
  const text = joinDetails(
    `${readCount} of ${paperCount} read`,
    failedPapers.length > 0 && `${failedPapers.length} failed`,
  );
  return { text, ratio: readCount / paperCount, failedPapers };
}

export function ReadingProgressButton(
  props: ProgressProps & { onPress: () => void },
): ReactElement {
  const { text, ratio, failedPapers } = summarizeProgress(props);
  return (
    <Touchable aria-label={text} onPress={props.onPress} style={useStyles().button}>
      <Column isFlexible gap="xs">
        <Text
          variant="badge"
          color={failedPapers.length > 0 ? 'danger' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          isTabular
        >
          {text}
        </Text>
        <ProgressBar ratio={ratio} />
      </Column>
      <Icon icon={ChevronDown} color="textSecondary" size={16} />
    </Touchable>
  );
}

interface ReadingProgressSheetProps extends ProgressProps {
  onRetry: (papers: Paper[]) => void;
  onSelect: (paper: Paper) => void;
  onClose: () => void;
}

/** Lists the papers left to review, each with the state of its reading. */
export function ReadingProgressSheet(props: ReadingProgressSheetProps): ReactElement {
  const { remainingPapers, getState, onRetry, onSelect, onClose } = props;
  const { text, failedPapers } = summarizeProgress(props);
  const retryButton = failedPapers.length > 0 && (
    <Button
      label="Retry failed"
      variant="tinted"
      shape="compact"
      onPress={() => onRetry(failedPapers)}
    />
  );
  return (
    <Sheet title="Left to review" subtitle={text} titleTrailing={retryButton} onClose={onClose}>
      <RowGroup>
        {remainingPapers.map((paper) => (
          <ListRow
            key={paper.id}
            title={formatStudentName(paper.student)}
            leading={<Avatar name={paper.student.displayName} />}
            trailing={<Badge {...STATUS_BADGES[getState(paper).status]} />}
            onPress={() => {
              onClose();
              onSelect(paper);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 132,
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
