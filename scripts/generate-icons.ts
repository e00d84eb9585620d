/** Renders every PNG in assets/ from assets/logo.svg and the glyphs below. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromiumPath } from './find-chromium';

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');
const LOGO_SVG = readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');

const LIGHT_BACKGROUND_COLOR = '#f8f2e7';
const DARK_OUTLINE_COLOR = '#f0e8d8';
const GLYPH_COLOR = '#102319';

/** Path data on a 24 × 24 grid, by file name. */
const SHORTCUT_GLYPHS = {
  'new-job': 'M12 4v16M4 12h16',
  clients: 'M8 7a4 4 0 1 0 8 0a4 4 0 1 0-8 0M4 21a8 6.5 0 0 1 16 0',
  price:
    'M19 5L5 19M4 6.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0M15 17.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0',
  job: 'M5 3h9l5 5v13H5zM9 12h6M9 16h6',
};

const FILTER_DEFINITIONS = `
  <svg width="0" height="0" style="position: absolute">
    <filter id="silhouette" color-interpolation-filters="sRGB">
      <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 3 0 0 -0.9" />
      <feComposite in2="SourceAlpha" operator="in" />
    </filter>
  </svg>`;

// Android uses only the alpha channel of these icons. The filter keeps the fills and drops the
// outlines, and the hub is made transparent so that the mark still reads as a Q.
const SILHOUETTE_CSS =
  'main { filter: url(#silhouette) } circle:last-of-type { fill: black } main svg * { stroke-width: 2.5 }';

// A light copy with wider strokes lies under the logo, so its dark outline stays visible.
const OUTLINED_LOGO_SVG = LOGO_SVG + LOGO_SVG;
const OUTLINE_CSS = `main svg:first-child * { stroke: ${DARK_OUTLINE_COLOR}; stroke-width: 7 }`;

interface IconSpecification {
  fileName: string;
  sizePixels: number;
  svg: string;
  /** The width of the artwork as a fraction of `sizePixels`. */
  scale: number;
  css?: string;
}

function buildGlyphSvg(pathData: string): string {
  return `<svg viewBox="0 0 24 24" fill="none" stroke="${GLYPH_COLOR}" stroke-width="2.2"
    stroke-linecap="round" stroke-linejoin="round"><path d="${pathData}" /></svg>`;
}

/** Keeps the tip of the tape inside the 66 dp safe circle of a 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 0.48;
/** Keeps the tip of the tape inside the circular mask of the Android splash screen. */
const SPLASH_SCALE = 0.86;

const ICONS: IconSpecification[] = [
  {
    fileName: 'icon.png',
    sizePixels: 1024,
    svg: LOGO_SVG,
    scale: 0.74,
    css: `body { background: ${LIGHT_BACKGROUND_COLOR} }`,
  },
  { fileName: 'icon-foreground.png', sizePixels: 432, svg: LOGO_SVG, scale: ADAPTIVE_SCALE },
  {
    fileName: 'icon-monochrome.png',
    sizePixels: 432,
    svg: LOGO_SVG,
    scale: ADAPTIVE_SCALE,
    css: SILHOUETTE_CSS,
  },
  {
    fileName: 'icon-notification.png',
    sizePixels: 96,
    svg: LOGO_SVG,
    scale: 1,
    css: SILHOUETTE_CSS,
  },
  { fileName: 'splash-light.png', sizePixels: 640, svg: LOGO_SVG, scale: SPLASH_SCALE },
  {
    fileName: 'splash-dark.png',
    sizePixels: 640,
    svg: OUTLINED_LOGO_SVG,
    scale: SPLASH_SCALE,
    css: OUTLINE_CSS,
  },
  ...Object.entries(SHORTCUT_GLYPHS).map(([name, pathData]) => ({
    fileName: `shortcuts/${name}.png`,
    sizePixels: 432,
    svg: buildGlyphSvg(pathData),
    scale: 0.36,
  })),
];

function buildIconHtml({ svg, scale, css = '' }: IconSpecification): string {
  return `<!doctype html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0 }
      main { display: grid; width: ${scale * 100}vw }
      main svg { grid-area: 1 / 1; width: 100%; height: auto; overflow: visible }
      ${css}
    </style>
    ${FILTER_DEFINITIONS}
    <main>${svg}</main>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePixels, height: icon.sizePixels });
      await page.setContent(buildIconHtml(icon));
      await page.screenshot({
        path: path.join(ASSET_DIRECTORY, icon.fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
