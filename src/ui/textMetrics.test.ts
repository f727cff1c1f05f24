import { fitFontSize, fitWholeWords, joinNumbersToWords, splitIntoTwoLines } from './textMetrics';

const BOX = { width: 358, height: 240 };

describe('fitFontSize', () => {
  it('returns maximumFontSize for a short name', () => {
    expect(fitFontSize('Li Wu', BOX, 80)).toBe(80);
  });

  it('shrinks a long word to keep it on one line', () => {
    const fontSize = fitFontSize('Wolfeschlegelstein', BOX, 80);

    expect(fontSize).toBe(fitFontSize('Wolfeschlegelstein', { ...BOX, height: 50 }, 80));
  });

  it('keeps a 24-letter surname whole on a 320-point phone', () => {
    const box = { width: 288, height: 150 };

    expect(fitFontSize('Wolfeschlegelsteinhausen-Bergerdorff', box, 64)).toBe(20);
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

describe('fitWholeWords', () => {
  const constraints = { lineWidth: 140, fontSize: 16 };
  const longName = 'Max Wolfeschlegelsteinhausen-Berg';

  it('changes nothing when every word fits', () => {
    expect(fitWholeWords('Maya Patel', constraints)).toEqual({ text: 'Maya Patel', fontSize: 16 });
  });

  it('shrinks a word that is slightly too wide', () => {
    const text = 'Tom Featherstonehaugh';

    expect(fitWholeWords(text, constraints)).toEqual({ text, fontSize: 14 });
  });

  it('truncates a word that is too wide at the smallest size', () => {
    expect(fitWholeWords(longName, constraints)).toEqual({
      text: 'Max Wolfeschlegelsteinh… Berg',
      fontSize: 12,
    });
  });

  it('ends at a truncated word on the last line', () => {
    const { text } = fitWholeWords(longName, { ...constraints, lineCount: 2 });

    expect(text).toBe('Max Wolfeschlegelsteinh…');
  });
});

describe('splitIntoTwoLines', () => {
  it.each([
    ['Cells test', ['Cells test']],
    ['Life processes and cells', ['Life', 'processes and cells']],
    ['Photosynthesis quiz', ['Photosynthesis', 'quiz']],
    ['光合成の小テスト', ['光合成の小', 'テスト']],
  ])('splits "%s" at a line break opportunity', (text, expectedLines) => {
    expect(splitIntoTwoLines(text, 6)).toEqual(expectedLines);
  });
});

describe('joinNumbersToWords', () => {
  it('leaves only the breaks that are not between a number and its word', () => {
    expect(joinNumbersToWords('Set 2 · 28 students · Due 8 Jan')).toBe(
      'Set 2 · 28\u00a0students · Due 8\u00a0Jan',
    );
  });
});
