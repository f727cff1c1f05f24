import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getMaximumFontScale, Text, type TextProps } from './Text';
import { estimateLongestWordWidth, fitWholeWords, needsFallbackFont } from './textMetrics';
import { TEXT_VARIANTS } from './typography';

/** No caller's line is narrower than this, so narrower words need no measurement. */
const MINIMUM_LINE_WIDTH = 72;

interface WholeWordTextProps extends Omit<TextProps, 'children' | 'onLayout'> {
  children: string;
}

/**
 * A `Text` that shrinks or truncates a word that is wider than its line, where the platform would
 * split it. Its width must come from its parent, not from its content.
 */
export function WholeWordText(props: WholeWordTextProps): ReactElement {
  const { children: text, variant = 'body', style, maxFontSizeMultiplier } = props;
  const { fontSize, lineHeight } = { ...TEXT_VARIANTS[variant], ...StyleSheet.flatten(style) };
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    maxFontSizeMultiplier ?? getMaximumFontScale(variant),
  );
  const hasWideWord = estimateLongestWordWidth(text) * fontSize * fontScale > MINIMUM_LINE_WIDTH;
  // The estimates for other scripts are too coarse to truncate by.
  return hasWideWord && !needsFallbackFont(text) ? (
    <MeasuredText {...props} fontSize={fontSize} lineHeight={lineHeight} fontScale={fontScale} />
  ) : (
    <Text {...props} />
  );
}

function MeasuredText(
  props: WholeWordTextProps & { fontSize: number; lineHeight: number; fontScale: number },
): ReactElement {
  const { children: text, fontSize, lineHeight, fontScale, style, ...textProps } = props;
  const [lineWidth, setLineWidth] = useState(0);
  const constraints = {
    lineWidth: lineWidth / fontScale,
    lineCount: props.numberOfLines,
    fontSize,
  };
  // The width is 0 before the first layout, and while the screen is hidden.
  const fitted = lineWidth > 0 ? fitWholeWords(text, constraints) : { text, fontSize };
  return (
    <Text
      aria-label={fitted.text === text ? undefined : text}
      {...textProps}
      onLayout={({ nativeEvent }) => setLineWidth(nativeEvent.layout.width)}
      style={[
        style,
        { fontSize: fitted.fontSize, lineHeight: (lineHeight * fitted.fontSize) / fontSize },
      ]}
    >
      {fitted.text}
    </Text>
  );
}
