// Regenerates fixturePage.jpg. Run: npx tsx test/imaging/generateFixturePage.ts
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { renderPages } from '../../dev/imaging/renderPages';

const CONTENT = {
  header: 'Name: Maya Patel',
  lines: [
    '1. Plants use light to turn water and',
    'carbon dioxide into glucose and oxygen.',
    '',
    '2. I worked with Ben Carter and we',
    'counted the bubbles for one minute.',
  ],
};

// A printed typeface, so that a name that survives redaction is certain to be recognized.
void renderPages([CONTENT], {
  fontPath: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  fontSize: 30,
  jpegQuality: 80,
}).then(([page]) => writeFileSync(path.join(__dirname, 'fixturePage.jpg'), page.jpeg));
