import { fitFontSize, getLineHeightRatio, type Size } from '@/ui/textMetrics';

/** From the largest down. `minimumHeight` is the card height that each one needs. */
const SIZE_PRESETS = [
  { minimumHeight: 520, avatarSize: 88, nameFontSize: 32, scoreFontSize: 120 },
  { minimumHeight: 290, avatarSize: 56, nameFontSize: 32, scoreFontSize: 96 },
  { minimumHeight: 210, avatarSize: 0, nameFontSize: 26, scoreFontSize: 80 },
  { minimumHeight: 150, avatarSize: 0, nameFontSize: 22, scoreFontSize: 56 },
];
const SMALLEST_PRESET = { avatarSize: 0, nameFontSize: 16, scoreFontSize: 32 };

const LONG_NAME_LENGTH = 18;
const LONG_NAME_FONT_SIZE = 22;
/** The room for a long name's further lines. */
const LONG_NAME_EXTRA_HEIGHT = 24;
const MAXIMUM_NAME_SCALE = 1.4;
/** The grade line below the score, with the gaps around it. */
const SUMMARY_HEIGHT = 48;
const LATE_OFFER_HEIGHT = 44;
const VERTICAL_PADDING = 6;

interface CardContent {
  name: string;
  hasLateOffer: boolean;
  fontScale: number;
}

interface CardLayout {
  /** 0 leaves out the avatar. */
  avatarSize: number;
  scoreFontSize: number;
  /** Already scaled to the system's text size. */
  nameStyle: { fontSize: number; lineHeight: number };
  nameLineCount: number;
}

/** Sizes the content of a card whose inner size is `cardSize`. The name gets what the score leaves. */
export function computeCardLayout(cardSize: Size, content: CardContent): CardLayout {
  const { name, hasLateOffer, fontScale } = content;
  const isLongName = name.length > LONG_NAME_LENGTH;
  const usableHeight =
    cardSize.height - (hasLateOffer ? LATE_OFFER_HEIGHT : 0) - (fontScale - 1) * SUMMARY_HEIGHT;
  const presetHeight = usableHeight - (isLongName ? LONG_NAME_EXTRA_HEIGHT : 0);
  const { avatarSize, nameFontSize, scoreFontSize } =
    SIZE_PRESETS.find(({ minimumHeight }) => presetHeight >= minimumHeight) ?? SMALLEST_PRESET;

  const nameHeight =
    usableHeight - avatarSize - scoreFontSize - SUMMARY_HEIGHT - VERTICAL_PADDING * 2;
  const maximumFontSize =
    (isLongName ? Math.min(nameFontSize, LONG_NAME_FONT_SIZE) : nameFontSize) *
    Math.min(fontScale, MAXIMUM_NAME_SCALE);
  const lineHeightRatio = getLineHeightRatio(name);
  const nameBox = {
    width: cardSize.width,
    height: Math.max(nameHeight, maximumFontSize * lineHeightRatio),
  };
  const fontSize = fitFontSize(name, nameBox, maximumFontSize);
  const lineHeight = fontSize * lineHeightRatio;
  return {
    avatarSize,
    scoreFontSize,
    nameStyle: { fontSize, lineHeight },
    nameLineCount: Math.max(Math.floor(nameBox.height / lineHeight), 1),
  };
}
