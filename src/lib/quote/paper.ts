import type { PaperSize } from './quote-document';

const CSS_PIXELS_PER_POINT = 96 / 72;

/** In points. */
export const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** Android reads the margin from the CSS `@page` rule; iOS takes it as a print option. */
export const PAGE_MARGIN_POINTS = 48;

export function getPageWidthPixels(paperSize: PaperSize): number {
  return Math.ceil(PAPER_DIMENSIONS[paperSize].width * CSS_PIXELS_PER_POINT);
}
