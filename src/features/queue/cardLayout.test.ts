import { computeCardLayout } from './cardLayout';

const PHONE_CARD = { width: 326, height: 330 };
const SMALL_PHONE_CARD = { width: 256, height: 161 };

function computeLayout(cardSize, content = {}) {
  return computeCardLayout(cardSize, {
    name: 'Maya Patel',
    hasLateOffer: false,
    fontScale: 1,
    ...content,
  });
}

test('a short name on a phone has the full sizes', () => {
  expect(computeLayout(PHONE_CARD)).toMatchObject({
    scoreFontSize: 96,
    nameStyle: { fontSize: 32 },
  });
});

test('a long word lowers the font size of a short name', () => {
  const { nameStyle } = computeLayout(PHONE_CARD, { name: 'WOMMAWWAMMOWAM' });

  expect(nameStyle.fontSize).toBeLessThan(26);
});

test('a 60-character name has three lines on a small phone', () => {
  const name = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Fuente';

  expect(computeLayout(SMALL_PHONE_CARD, { name }).nameLineCount).toBe(3);
});

test('the name stays legible when the other content fills the card', () => {
  const { nameStyle } = computeLayout(SMALL_PHONE_CARD, { hasLateOffer: true, fontScale: 2 });

  expect(nameStyle.fontSize).toBeGreaterThanOrEqual(16);
});
