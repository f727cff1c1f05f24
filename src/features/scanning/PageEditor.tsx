import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Highlighter from 'lucide-react-native/icons/highlighter';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ScanPage } from '@/domain/entities/scanPage';
import { formatCount } from '@/domain/format/numbers';
import {
  clampHeaderRatio,
  getBodyRegions,
  getHeaderWords,
  HEADER_RATIO_RANGE,
} from '@/domain/scanning/pageHeader';
import { padRegion } from '@/domain/scanning/regions';
import { getHeaderHeightRatio, updatePage } from '@/domain/scanning/scanPageEdits';
import type { AnalyzedPage, PageRegion } from '@/domain/scanning/types';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import { useNameRegions } from './PageImages';
import { RedactionCanvas } from './RedactionCanvas';
import type { ScanSession } from './useScanSession';

const NARROW_WINDOW_WIDTH = 360;
const HEADER_RATIO_STEP = 0.02;
const WORD_PADDING_RATIO = 0.25;

interface PageEditorProps {
  session: ScanSession;
  page: ScanPage;
  analyzedPage: AnalyzedPage;
  /** One more icon button at the end of the toolbar. */
  extraTool?: ReactNode;
}

/** Sets what is removed from a page before it is sent. Each gesture also has a button. */
export function PageEditor(props: PageEditorProps): ReactElement {
  const { session, page, analyzedPage, extraTool } = props;
  const [isChoosingWord, setIsChoosingWord] = useState(false);
  const ratio = getHeaderHeightRatio(page, session.assignment);
  const nameRegions = getBodyRegions(useNameRegions(page, session.nameIndex), ratio);
  const regions = [...nameRegions, ...page.manualRegions];

  const editRegions = (edit: (current: PageRegion[]) => PageRegion[]): Promise<boolean> =>
    session.editPages((pages) =>
      updatePage(pages, page.id, ({ manualRegions }) => ({ manualRegions: edit(manualRegions) })),
    );
  const addRegion = (region: PageRegion): Promise<boolean> =>
    editRegions((current) => [...current, region]);
  const moveHeaderLine = (newRatio: number): Promise<boolean> =>
    session.moveHeaderLine(page, clampHeaderRatio(newRatio));

  return (
    <>
      <RedactionCanvas
        page={analyzedPage}
        headerHeightRatio={ratio}
        regions={regions}
        onMoveHeaderLine={moveHeaderLine}
        onAddRegion={addRegion}
      />
      <Row gap="sm" justify="center">
        <IconButton
          icon={ArrowUpToLine}
          label="Move the header line up"
          isDisabled={ratio <= HEADER_RATIO_RANGE.minimum}
          onPress={() => moveHeaderLine(ratio - HEADER_RATIO_STEP)}
        />
        <IconButton
          icon={ArrowDownToLine}
          label="Move the header line down"
          isDisabled={ratio >= HEADER_RATIO_RANGE.maximum}
          onPress={() => moveHeaderLine(ratio + HEADER_RATIO_STEP)}
        />
        <IconButton
          icon={Highlighter}
          label="Cover a word"
          onPress={() => setIsChoosingWord(true)}
        />
        <IconButton
          icon={Undo2}
          label="Remove the last cover"
          isDisabled={page.manualRegions.length === 0}
          onPress={() => editRegions((current) => current.slice(0, -1))}
        />
        {extraTool}
      </Row>
      <RedactionSummary regionCount={regions.length} />
      {isChoosingWord && (
        <WordPickerSheet
          page={analyzedPage}
          headerHeightRatio={ratio}
          onSelect={(region) => addRegion(padRegion(region, analyzedPage, WORD_PADDING_RATIO))}
          onClose={() => setIsChoosingWord(false)}
        />
      )}
    </>
  );
}

function RedactionSummary({ regionCount }: { regionCount: number }): ReactElement {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <Card style={{ paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md }}>
      <Row gap="md" accessible aria-live="polite">
        {!isNarrow && <Icon icon={ShieldCheck} color="success" />}
        <Column isFlexible>
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {regionCount === 0
              ? 'Header removed'
              : `Header removed, ${formatCount(regionCount, 'name')} covered`}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            Names can be missed. Drag to cover one.
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

interface WordPickerSheetProps {
  page: AnalyzedPage;
  headerHeightRatio: number;
  onSelect: (region: PageRegion) => void;
  onClose: () => void;
}

function WordPickerSheet(props: WordPickerSheetProps): ReactElement {
  const { page, headerHeightRatio, onSelect, onClose } = props;
  const headerWords = getHeaderWords(page, headerHeightRatio);
  const words = page.words.filter((word) => !headerWords.includes(word));
  const subtitle =
    words.length === 0
      ? 'No words were recognised. Drag over the page instead.'
      : 'These words were read on this device.';
  return (
    <Sheet title="Cover a word" subtitle={subtitle} onClose={onClose}>
      <Row gap="sm" isWrapping>
        {words.map(({ text, region }, index) => (
          <Button
            key={index}
            label={text}
            variant="secondary"
            shape="compact"
            onPress={() => {
              onSelect(region);
              onClose();
            }}
          />
        ))}
      </Row>
    </Sheet>
  );
}
