import { fitFontSize } from './fitFontSize';

const BOX = { width: 358, height: 240 };

describe('fitFontSize', () => {
  it('returns maximumFontSize for a short name', () => {
    expect(fitFontSize('Li Wu', BOX, 80)).toBe(80);
  });

  it('shrinks a long word to keep it on one line', () => {
    const fontSize = fitFontSize('Wolfeschlegelstein', BOX, 80);

    expect(fontSize).toBe(fitFontSize('Wolfeschlegelstein', { ...BOX, height: 50 }, 80));
  });

  it('shrinks many short words to fit the height', () => {
    expect(fitFontSize('Ana de la Paz y de los Rios', BOX, 80)).toBeLessThan(70);
  });

  it('wraps after a hyphen', () => {
    expect(fitFontSize('Okonkwo-Bergerdorff', BOX, 80)).toBe(fitFontSize('Bergerdorff', BOX, 80));
  });

  it('wraps ideographs without spaces', () => {
    expect(fitFontSize('勅使河原三郎太郎', BOX, 80)).toBeGreaterThan(BOX.width / 8);
  });

  it('splits a word that would otherwise be illegible', () => {
    expect(fitFontSize('a'.repeat(60), BOX, 80)).toBe(22);
  });

  it('ignores the width of combining marks', () => {
    const name = 'Nguyễn-Lefèvre';

    expect(fitFontSize(name.normalize('NFD'), BOX, 80)).toBe(fitFontSize(name, BOX, 80));
  });

  it('returns a positive size for a box with no area', () => {
    expect(fitFontSize('Maya', { width: 0, height: 0 }, 0)).toBeGreaterThan(0);
  });
});
