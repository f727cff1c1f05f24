import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import type { RecognizedWord } from '@/domain/scanning/types';

import { findChromiumPath } from '../../scripts/findChromiumPath';

export interface PageContent {
  header: string;
  lines: string[];
}

interface RenderOptions {
  fontPath: string;
  fontSize: number;
  jpegQuality: number;
}

interface RenderedPage {
  jpeg: Buffer;
  words: RecognizedWord[];
}

const PAGE_SIZE = { width: 720, height: 960 };

function createStyles({ fontPath, fontSize }: RenderOptions): string {
  return `
    @font-face { font-family: Page; src: url(data:font/ttf;base64,${readFileSync(fontPath, 'base64')}); }
    body { margin: 0; padding: 56px 48px 0; height: 904px; color: #1e2a6b; font: ${fontSize}px/56px Page;
      background: repeating-linear-gradient(#fffefa 0 54px, #d3dcee 54px 56px); }
    p { position: relative; top: 12px; margin: 0; height: 56px; white-space: nowrap; }
    span { display: inline-block; line-height: 0.85; }
    footer { position: fixed; right: 48px; bottom: 22px; color: #667085; font: 18px sans-serif; }`;
}

/** Renders lined pages in Chromium and measures the box of each word. */
export async function renderPages(
  contents: PageContent[],
  options: RenderOptions,
): Promise<RenderedPage[]> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const tab = await browser.newPage({ viewport: PAGE_SIZE });
    const pages: RenderedPage[] = [];
    for (const { header, lines } of contents) {
      const paragraphs = [header, '', ...lines].map(
        (line) => `<p>${line.replace(/\S+/g, '<span>$&</span>')}</p>`,
      );
      await tab.setContent(
        `<!doctype html><style>${createStyles(options)}</style>${paragraphs.join('')}<footer>Sample page</footer>`,
      );
      await tab.evaluate(() => document.fonts.ready);
      const words = await tab.locator('span').evaluateAll((spans) =>
        spans.map((span) => {
          const { x, y, width, height } = span.getBoundingClientRect();
          const box = {
            x: Math.round(x),
            y: Math.round(y),
            width: Math.round(width),
            height: Math.round(height),
          };
          return { text: span.textContent, box };
        }),
      );
      const jpeg = await tab.screenshot({ type: 'jpeg', quality: options.jpegQuality });
      pages.push({ jpeg, words });
    }
    return pages;
  } finally {
    await browser.close();
  }
}
