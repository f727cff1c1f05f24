import fc from 'fast-check';

import { createNameTokenizer } from './createNameTokenizer';

describe('tokenizeText', () => {
  test.each([
    ['a full name', 'Maya Patel', 'Well done, Maya Patel.', 'Well done, S1.'],
    ['each part', 'Maya Patel', 'Patel, Maya', 'S1, S2'],
    ['each spelling separately', 'Maya Patel', 'Maya MAYA maya Maya', 'S1 S2 S3 S1'],
    ['a name that is also a word', 'Will Mark', 'I will mark it', 'I S1 it'],
    ['a possessive', 'Maya Patel', "Maya's and Patel’s", "S1's and S2’s"],
    ['a possessive without an apostrophe', 'Maya Patel', 'Mayas Heft', 'S1s Heft'],
    ['a hyphenated name', 'Anne-Marie Roy', 'Anne-Marie, Marie, Annemarie', 'S1, S2, S3'],
    ['any apostrophe', "Liam O'Brien", "O’Brien, O'Brien, OʼBrien, OBrien", 'S1, S2, S3, S4'],
    ['a name without its accents', 'Chloé Lefèvre', 'chloe, LEFEVRE', 'S1, S2'],
    ['decomposed accents', 'Chloé Lefèvre', 'Chloe\u0301, Lefe\u0300vre', 'S1, S2'],
    ['dotless and dotted i', 'İpek Yılmaz', 'ipek, YILMAZ, Yilmaz, İPEK', 'S1, S2, S3, S4'],
    ['stroked letters and ß', 'Søren Łukasz Weiß', 'Soren, Lukasz, WEISS', 'S1, S2, S3'],
    ['a transliterated umlaut', 'Jan Müller', 'Mueller, Muller', 'S1, S2'],
    ['a Greek final sigma', 'Νίκος', 'ΝΙΚΟΣ', 'S1'],
    ['a name in an address', 'Maya Patel', 'maya_patel@school.example', 'S1_S2@school.example'],
    ['a name with a soft hyphen', 'Maya Patel', 'Pa\u00adtel', 'S1'],
    ['a Chinese substring', '王小明', '我和王小明说小明很好', '我和S1说S2很好'],
    ['Japanese parts', '山田 太郎', '山田太郎と太郎くん', 'S1とS2くん'],
    ['a Korean name before a particle', '김민준', '민준이는', 'S1이는'],
    ['a Thai substring', 'สมชาย ใจดี', 'วันนี้สมชายมา', 'วันนี้S1มา'],
    ['a Latin name in unspaced text', 'Maya Patel', '我和Maya说', '我和S1说'],
    ['a name before a digit', '王伟', '王伟3分', '[S1]3分'],
  ])('replaces %s', (_, name, text, expected) => {
    expect(createNameTokenizer([name]).tokenizeText(text)).toBe(expected);
  });

  test.each([
    ['a longer word', 'Sam Mark', 'The same sample marks'],
    ['an initial or a number', 'Maya A. 2', 'A score of 2 is a start'],
    ['text when a name is empty', '', 'Good work'],
    ['text when a name has pattern syntax', '.* (x|y)+', 'Good work'],
  ])('keeps %s', (_, name, text) => {
    expect(createNameTokenizer([name]).tokenizeText(text)).toBe(text);
  });

  test('skips token numbers that are already in the text', () => {
    expect(createNameTokenizer(['Maya']).tokenizeText('Maya drew S1 and S2')).toBe(
      'S3 drew S1 and S2',
    );
  });

  test('skips token numbers from an earlier text', () => {
    const tokenizer = createNameTokenizer(['Maya']);
    tokenizer.tokenizeText('Close switch S1');

    expect(tokenizer.tokenizeText('Maya')).toBe('S2');
  });

  test('skips a token that is itself a roster name', () => {
    expect(createNameTokenizer(['S1', 'Maya']).tokenizeText('Maya')).toBe('S2');
  });
});

describe('restoreText', () => {
  test('restores a literal that equals a token from an earlier text', () => {
    const tokenizer = createNameTokenizer(['Maya']);
    tokenizer.tokenizeText('Maya');

    const tokenizedText = tokenizer.tokenizeText('Maya closed switch S1');

    expect(tokenizer.restoreText(tokenizedText)).toBe('Maya closed switch S1');
  });

  test('keeps text that only resembles an issued token', () => {
    const tokenizer = createNameTokenizer(['Maya']);
    tokenizer.tokenizeText('Maya');

    expect(tokenizer.restoreText('S1, S10, KS1')).toBe('Maya, S10, KS1');
  });
});

describe('properties', () => {
  const spacedPart = fc.oneof(
    fc.constantFrom('Chloé', 'Yılmaz', 'İpek', 'Weiß', 'Łukasz', "O'Brien", 'Anne-Marie', 'Иван'),
    fc.stringMatching(/^[A-Z][a-zéüñ]{1,7}$/),
  );
  const unspacedPart = fc.constantFrom('王伟', '山田', 'さくら', '민준', 'สมชาย');
  const roster = fc.array(
    fc.array(fc.oneof(spacedPart, unspacedPart), { minLength: 1, maxLength: 3 }),
    { minLength: 1, maxLength: 8 },
  );
  const respell = fc.constantFrom(
    (part) => part,
    (part) => part.toUpperCase(),
    (part) => part.toLowerCase(),
    (part) => part.normalize('NFD'),
    (part) => `${part}’s`,
  );

  function buildScenario(separator) {
    return roster.chain((nameParts) => {
      const mention = fc
        .tuple(fc.constantFrom(...nameParts.flat()), respell)
        .map(([part, transform]) => transform(part));
      const text = fc.array(fc.tuple(mention, separator)).map((pairs) => pairs.flat().join(''));
      return fc.record({
        names: fc.constant(nameParts.map((parts) => parts.join(' '))),
        texts: fc.array(text, { minLength: 1, maxLength: 4 }),
      });
    });
  }

  test('no roster name remains in tokenized text', () => {
    const separator = fc.constantFrom(' ', ', ', '\n', '-', '/', '_', ' 12 ', '7', ' S2 ');

    fc.assert(
      fc.property(buildScenario(separator), ({ names, texts }) => {
        const tokenizedText = texts.map(createNameTokenizer(names).tokenizeText).join(' ');

        // The texts hold only names and separators, so any other letter is a leak.
        expect(tokenizedText.replace(/S\d+|’s/g, '')).not.toMatch(/\p{L}/u);
      }),
      { numRuns: 500 },
    );
  });

  test('restoring tokenized text gives the original', () => {
    const separator = fc.oneof(
      fc.constantFrom('', ' ', 's', 'S', 'S1', ' S2', '[S1]', '[', ']', '0', 'KS3', '$&'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );

    fc.assert(
      fc.property(buildScenario(separator), ({ names, texts }) => {
        const tokenizer = createNameTokenizer(names);

        expect(texts.map(tokenizer.tokenizeText).map(tokenizer.restoreText)).toEqual(texts);
      }),
      { numRuns: 1000 },
    );
  });
});
