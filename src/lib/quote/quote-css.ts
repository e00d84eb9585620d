import { getPageWidthPixels, PAGE_MARGIN_POINTS, PAPER_DIMENSIONS } from './paper';
import type { PaperSize } from './quote-document';

const FONT_STACK =
  "-apple-system, system-ui, Roboto, 'Segoe UI', 'Helvetica Neue', Arial, sans-serif";

// The quote is printed on white paper, so its colours do not follow the app's theme.
const CONTENT_CSS = `
:root {
  --text: #171714;
  --secondary-text: #68645c;
  --divider: #e4e0d8;
  --accent: #1f7a4f;
  --accent-surface: #e7f8ef;
  color-scheme: only light;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  background: #fff;
  color: var(--text);
  font: 14px/1.5 ${FONT_STACK};
  overflow-wrap: anywhere;
}
[dir='auto'] { white-space: pre-wrap; }
/* A right-to-left name stays aligned with its label. Paragraphs follow their own direction. */
h1, header p, .details p, td { text-align: left; }
.label, th { color: var(--secondary-text); font-size: 12px; font-weight: 600; }

header { display: flex; align-items: flex-start; gap: 24px; padding: 0 0 20px; border-bottom: 2px solid var(--text); }
h1, .document-type { font-size: 28px; font-weight: 700; letter-spacing: -0.02em; line-height: 1.2; }
h1 { margin-bottom: 8px; }
h1.long { font-size: 20px; }
.business { flex: 1; min-width: 0; }
.business p { color: var(--secondary-text); }
.logo { flex: none; max-width: 160px; max-height: 96px; }
.reference p { text-align: right; white-space: nowrap; }
.document-type { margin-bottom: 7px; color: var(--accent); }
.quote-ref, .client-name { font-size: 16px; font-weight: 600; line-height: 1.35; }

.details { display: flex; padding: 14px 0; border-bottom: 1px solid var(--divider); }
.client { width: 50%; padding-right: 24px; }
.date { width: 25%; }

h2 { margin: 24px 0 8px; font-size: 22px; letter-spacing: -0.015em; line-height: 1.25; }
h2.long { font-size: 18px; }
h2, h3 { break-after: avoid; }

table { width: 100%; border-collapse: separate; border-spacing: 0; }
tr { break-inside: avoid; }
td { vertical-align: top; }
th { text-align: left; }
.lines { margin-top: 16px; }
.lines thead { display: table-header-group; break-after: avoid; }
.lines th { padding: 8px 0; border-bottom: 1px solid var(--secondary-text); white-space: nowrap; }
.lines td { padding: 12px 0; border-bottom: 1px solid var(--divider); font-size: 15px; }
.lines.itemized td { padding-block: 6px; font-size: 14px; }
.lines .quantity, .lines .amount { width: 1%; padding-left: 28px; }
.quantity, .amount { font-variant-numeric: tabular-nums; text-align: right; white-space: nowrap; }
td.quantity span { display: block; width: max-content; max-width: 150px; margin-left: auto; color: var(--secondary-text); }
td.amount, dd { font-weight: 600; }

.totals {
  width: fit-content;
  min-width: 45%;
  margin-left: auto;
  padding-top: 10px;
  font-size: 15px;
  break-before: avoid;
  break-inside: avoid;
}
.totals div { display: flex; justify-content: space-between; gap: 28px; padding: 4px 14px; }
.totals .total {
  margin: 8px 0;
  padding-block: 11px;
  border-radius: 10px;
  background: var(--accent-surface);
  font-size: 20px;
}
.total dt, .total dd { font-weight: 700; }

.terms { margin-top: 22px; }
.acceptance { display: flex; gap: 28px; padding-top: 48px; break-before: avoid; break-inside: avoid; }
.acceptance p { flex: 1; padding-top: 7px; border-top: 1px solid var(--secondary-text); }
.acceptance p:first-child { flex: 2; }
`;

/** The stylesheet of the quote, for both the PDF and the on-screen preview. */
export function buildQuoteCss(paperSize: PaperSize): string {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  return `${CONTENT_CSS}
@page {
  size: ${width}pt ${height}pt;
  margin: ${PAGE_MARGIN_POINTS}pt;
  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    color: var(--secondary-text);
    font: 11px ${FONT_STACK};
  }
}
@page :first { @bottom-right { content: none; } }
@media screen {
  body {
    width: ${getPageWidthPixels(paperSize)}px;
    min-height: ${height}pt;
    margin: 0 auto;
    padding: ${PAGE_MARGIN_POINTS}pt;
  }
}
`;
}
