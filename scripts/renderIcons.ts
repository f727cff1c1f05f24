// Draws the icon and splash images in assets/. Run it with `npx tsx scripts/renderIcons.ts`.
import { chromium } from '@playwright/test';

import { findChromiumPath } from './findChromiumPath';

const SIZE = 1024;

const GRADIENT = `
  <linearGradient id="brand" x2="1" y2="1">
    <stop stop-color="#3446D9" /><stop offset="1" stop-color="#5B3FD6" />
  </linearGradient>`;

/** A stack of papers with a tick. `inkColor` is the color of what is written on the top one. */
function drawPapers(scale: number, inkColor: string): string {
  return `
    <g transform="translate(512 512) scale(${scale})">
      <rect x="-235" y="-290" width="470" height="590" rx="70" fill="#FFF" opacity="0.35" transform="translate(-38 8) rotate(-11)" />
      <rect x="-215" y="-300" width="470" height="600" rx="70" fill="#FFF" />
      <g stroke="${inkColor}" stroke-linecap="round" stroke-linejoin="round" fill="none">
        <path d="M-120 -195 H30" stroke-width="44" />
        <path d="M-127 -110 H165" stroke-width="30" opacity="0.22" />
        <path d="M-105 95 L-15 185 L155 5" stroke-width="68" />
      </g>
    </g>`;
}

function drawIcon(cornerRadius: number): string {
  return `${GRADIENT}<rect width="${SIZE}" height="${SIZE}" rx="${cornerRadius}" fill="url(#brand)" />${drawPapers(1.05, '#3446D9')}`;
}

// Android masks an adaptive icon to its central 61%.
const ADAPTIVE_SCALE = 0.72;

const IMAGES = {
  icon: drawIcon(0),
  'splash-icon': drawIcon(230),
  'adaptive-icon': drawPapers(ADAPTIVE_SCALE, '#3446D9'),
  'monochrome-icon': `<mask id="ink">${drawPapers(ADAPTIVE_SCALE, '#000')}</mask><rect width="${SIZE}" height="${SIZE}" mask="url(#ink)" />`,
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, shapes] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin: 0"><svg width="${SIZE}" height="${SIZE}" style="display: block">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
