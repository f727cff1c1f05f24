import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Highlighter from 'lucide-react-native/icons/highlighter';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatCount } from '@/domain/format/numbers';
import { getHeaderWords, HEADER_RATIO_RANGE } from '@/domain/scanning/pageHeader';
import { padRegion } from '@/domain/scanning/regions';
import type { AnalyzedPage, PageRegion } from '@/domain/scanning/types';
import { IconAvatar } from '@/ui/Avatar';
import { Button, IconButton } from '@/ui/Button';
import { Card, RowGroup } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import type { MenuItem } from '@/ui/MenuSheet';
import { Sheet } from '@/ui/Sheet';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import { useIsSplitLayout } from './SplitScreen';
import type { PageEditor } from './usePageEditor';

const NARROW_WINDOW_WIDTH = 360;
const HEADER_RATIO_STEP = 0.02;
const WORD_PADDING_RATIO = 0.25;

type PageTool = MenuItem & { isRepeatable?: boolean };

interface PageToolsProps {
  page: AnalyzedPage;
  editor: PageEditor;
  /** Displayed after the editing tools. */
  extraTool: MenuItem;
}

/** A button for each gesture of `RedactionCanvas`, and a summary of what is removed. */
export function PageTools({ page, editor, extraTool }: PageToolsProps): ReactElement {
  const { headerHeightRatio } = editor;
  const isSplitLayout = useIsSplitLayout();
  const [isChoosingWord, setIsChoosingWord] = useState(false);
  const tools: PageTool[] = [
    {
      icon: ArrowUpToLine,
      label: 'Move the header line up',
      isRepeatable: true,
      isDisabled: headerHeightRatio <= HEADER_RATIO_RANGE.minimum,
      onPress: () => editor.moveHeaderLine(headerHeightRatio - HEADER_RATIO_STEP),
    },
    {
      icon: ArrowDownToLine,
      label: 'Move the header line down',
      isRepeatable: true,
      isDisabled: headerHeightRatio >= HEADER_RATIO_RANGE.maximum,
      onPress: () => editor.moveHeaderLine(headerHeightRatio + HEADER_RATIO_STEP),
    },
    { icon: Highlighter, label: 'Cover a word', onPress: () => setIsChoosingWord(true) },
    {
      icon: Undo2,
      label: 'Remove the last cover',
      isRepeatable: true,
      isDisabled: !editor.hasManualRegion,
      onPress: editor.removeLastRegion,
    },
    extraTool,
  ];

  return (
    <>
      {isSplitLayout ? <ToolList tools={tools} /> : <Toolbar tools={tools} />}
      <RedactionSummary regionCount={editor.regions.length} />
      {isChoosingWord && (
        <WordPickerSheet
          page={page}
          headerHeightRatio={headerHeightRatio}
          onSelect={(region) => editor.addRegion(padRegion(region, page, WORD_PADDING_RATIO))}
          onClose={() => setIsChoosingWord(false)}
        />
      )}
    </>
  );
}

function Toolbar({ tools }: { tools: PageTool[] }): ReactElement {
  return (
    <Row gap="sm" justify="center">
      {tools.map((tool) => (
        <IconButton key={tool.label} {...tool} />
      ))}
    </Row>
  );
}

function ToolList({ tools }: { tools: PageTool[] }): ReactElement {
  return (
    <RowGroup>
      {tools.map(({ label, icon, ...rowProps }) => (
        <ListRow key={label} title={label} leading={<IconAvatar icon={icon} />} {...rowProps} />
      ))}
    </RowGroup>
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
  const alignment = useIsSplitLayout() ? 'right' : 'center';
  const headerWords = getHeaderWords(page, headerHeightRatio);
  const words = page.words.filter((word) => !headerWords.includes(word));
  const subtitle =
    words.length === 0
      ? 'No words were recognised. Drag over the page instead.'
      : 'These words were read on this device.';
  return (
    <Sheet title="Cover a word" subtitle={subtitle} alignment={alignment} onClose={onClose}>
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
