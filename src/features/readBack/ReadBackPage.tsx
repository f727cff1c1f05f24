import { useState, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, useWindowDimensions, View } from 'react-native';

import { STATUS_TONES, StatusBadge } from '@/components/StatusBadge';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { fitFontSize, type Size } from '@/ui/textMetrics';
import { SPACING, useColors, type ColorName } from '@/ui/theme';
import { FONT_FAMILIES } from '@/ui/typography';

import type { ReadBackEntry } from './describeEntry';

// The shares of the page's height. The remainder holds the captions.
const NAME_HEIGHT_RATIO = 0.38;
const VALUE_HEIGHT_RATIO = 0.44;

function getValueColor({ kind, status }: ReadBackEntry): ColorName {
  if (kind === 'result') return 'accent';
  return kind === 'status' && status !== 'none' ? STATUS_TONES[status] : 'textSecondary';
}

/** One name and one result, as large as the page allows. Both keep their position between pages. */
export function ReadBackPage(props: { name: string; entry: ReadBackEntry }): ReactElement {
  const { name, entry } = props;
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size>();
  const { width, height } = measuredSize ?? windowSize;

  return (
    <View
      onLayout={({ nativeEvent }) => setMeasuredSize(nativeEvent.layout)}
      style={[styles.page, measuredSize === undefined && styles.unmeasuredPage]}
    >
      <Column justify="flex-end" style={{ height: height * NAME_HEIGHT_RATIO }}>
        <FittedText
          text={name}
          color="textPrimary"
          box={{ width, height: height * NAME_HEIGHT_RATIO }}
          maximumFontSize={Math.min(width, height) / 4.5}
        />
      </Column>
      <Column justify="center" style={{ height: height * VALUE_HEIGHT_RATIO }}>
        <FittedText
          text={entry.value}
          color={getValueColor(entry)}
          box={{ width, height: height * VALUE_HEIGHT_RATIO }}
          maximumFontSize={height}
        />
      </Column>
      <Column gap="xs" align="center">
        <Row gap="sm" justify="center" isWrapping>
          <Text color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.caption}>
            {entry.caption}
          </Text>
          {entry.kind !== 'status' && <StatusBadge status={entry.status} size="large" />}
        </Row>
        {entry.penaltyNote !== '' && (
          <Text variant="label" color="warning" align="center" maxFontSizeMultiplier={1.2}>
            {entry.penaltyNote}
          </Text>
        )}
      </Column>
    </View>
  );
}

interface FittedTextProps {
  text: string;
  color: ColorName;
  box: Size;
  maximumFontSize: number;
}

/** Sets no line height, so that the platform can shrink a script that is wider than estimated. */
function FittedText({ text, color, box, maximumFontSize }: FittedTextProps): ReactElement {
  const fontSize = fitFontSize(text, box, maximumFontSize);
  return (
    <NativeText
      allowFontScaling={false}
      adjustsFontSizeToFit
      style={[styles.fittedText, { color: useColors()[color], fontSize, maxHeight: box.height }]}
    >
      {text}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, marginHorizontal: SPACING.lg, userSelect: 'none' },
  unmeasuredPage: { opacity: 0 },
  fittedText: { fontFamily: FONT_FAMILIES.bold, textAlign: 'center', includeFontPadding: false },
  caption: { fontSize: 22, lineHeight: 30 },
});
