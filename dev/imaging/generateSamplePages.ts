// Regenerates samplePages.json. Run: npx tsx dev/imaging/generateSamplePages.ts
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { renderPages, type PageContent } from './renderPages';

const STRONG_ANSWER = [
  '1. Plants use light to turn water and',
  'carbon dioxide into glucose and oxygen.',
];
const SHORT_ANSWER = ['1. Plants make food from sunlight.', 'It happens in the chloroplasts.'];
const EQUATION_ANSWER = ['1. carbon dioxide + water makes', 'glucose + oxygen'];
const METHOD = '2. We counted bubbles for one minute.';
const CONCLUSION = '3. More light makes it go faster.';

function createContent(name: string, ...answers: (string | string[])[]): PageContent {
  return { header: `Name: ${name}`, lines: answers.flatMap((answer) => [answer, ''].flat()) };
}

function describeMethodWith(classmate: string): string[] {
  return [`2. I worked with ${classmate} and we`, 'counted the bubbles for one minute.'];
}

const CONTENTS = [
  createContent('Amara Okafor', STRONG_ANSWER, describeMethodWith('Priya'), CONCLUSION),
  createContent('Ben Carter', SHORT_ANSWER, METHOD),
  createContent('Chloe Lefevre', EQUATION_ANSWER, METHOD, CONCLUSION),
  // A given name alone does not match automatically.
  createContent('Maya', STRONG_ANSWER, describeMethodWith('Hana'), CONCLUSION),
  // One student has two pages.
  createContent('Yosef Levi', SHORT_ANSWER, METHOD),
  createContent('Yosef Levi', CONCLUSION, [
    '4. It stops rising when the carbon',
    'dioxide runs out.',
  ]),
  // A misspelling matches with less than full confidence.
  createContent('Danial Kim', EQUATION_ANSWER, METHOD),
  createContent('Elif Yılmaz', STRONG_ANSWER, METHOD, CONCLUSION),
  createContent('Finn Murphy', SHORT_ANSWER, describeMethodWith('Ben Carter')),
  createContent('Mateo García', EQUATION_ANSWER, CONCLUSION),
  createContent('Schmidt, Noah', SHORT_ANSWER, CONCLUSION),
  createContent('Grace Mwangi', STRONG_ANSWER, METHOD),
  createContent('Priya Nair', EQUATION_ANSWER, describeMethodWith('Amara'), CONCLUSION),
  createContent('Hana Sato', SHORT_ANSWER, METHOD, CONCLUSION),
];

async function generateSamplePages(): Promise<void> {
  const pages = await renderPages(CONTENTS, {
    fontPath: require.resolve('@expo-google-fonts/caveat/500Medium/Caveat_500Medium.ttf'),
    fontSize: 42,
    jpegQuality: 45,
  });
  const samples = pages.map(({ jpeg, words }) => ({ words, base64: jpeg.toString('base64') }));
  writeFileSync(path.join(__dirname, 'samplePages.json'), `${JSON.stringify(samples)}\n`);
}

void generateSamplePages();
