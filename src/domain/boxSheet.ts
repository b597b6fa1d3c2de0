import type { Language } from './schemas';

/** Width and height in points (1/72 inch). */
export interface PageSize {
  width: number;
  height: number;
}

interface BoxSheetRow {
  name: string;
  quantity: string;
  size: string;
  bestBefore: string;
}

/** The content of a printed box list, already translated and formatted. */
interface BoxSheet {
  language: Language;
  pageSize: PageSize;
  title: string;
  location: string;
  generatedLabel: string;
  emptyLabel: string;
  headers: BoxSheetRow & { correction: string };
  rows: BoxSheetRow[];
  formatPageLabel: (pageNumber: number, pageCount: number) => string;
}

export const PAGE_MARGIN_POINTS = 36;

/** WebKit does not repeat `<thead>` when it prints, so each page gets a table of its own. */
const ROWS_PER_PAGE = 20;

const A4: PageSize = { width: 595, height: 842 };
const LETTER: PageSize = { width: 612, height: 792 };

const STYLESHEET = `
  * { box-sizing: border-box; }
  body { margin: 0; color: #000; font: 10pt/1.15 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  section + section { break-before: page; }
  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16pt; padding-bottom: 10pt; }
  h1, td, .location { overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 22pt; }
  p { margin: 3pt 0 0; }
  .location { font-size: 12pt; }
  .metadata { flex: none; text-align: right; font-size: 9pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th { padding: 5pt 6pt; border-top: 1.5pt solid; border-bottom: 1pt solid; font-size: 9pt; text-align: left; }
  td { height: 26pt; padding: 1pt 6pt; border-bottom: 0.5pt solid #777; }
  .quantity { width: 11%; text-align: right; font-weight: bold; }
  .correction { width: 13%; border-left: 0.5pt solid #777; border-right: 0.5pt solid #777; }
  .size { width: 14%; }
  .date { width: 17%; }
  .empty { margin-top: 12pt; }
`;

const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => HTML_ENTITIES[character] ?? character);
}

export function getPageSize(region: string | null): PageSize {
  return region === 'US' || region === 'CA' ? LETTER : A4;
}

export function buildBoxSheetHtml(sheet: BoxSheet): string {
  const { width, height } = sheet.pageSize;
  const pageCount = Math.max(1, Math.ceil(sheet.rows.length / ROWS_PER_PAGE));
  const pages = Array.from({ length: pageCount }, (_, pageIndex) =>
    buildPageHtml(sheet, pageIndex, pageCount),
  );
  return `<!doctype html>
<html lang="${sheet.language}">
<head>
<meta charset="utf-8">
<title>${escapeHtml(sheet.title)}</title>
<style>@page { size: ${width}pt ${height}pt; margin: ${PAGE_MARGIN_POINTS}pt; }${STYLESHEET}</style>
</head>
<body>${pages.join('')}</body>
</html>`;
}

function buildPageHtml(sheet: BoxSheet, pageIndex: number, pageCount: number): string {
  const rows = sheet.rows.slice(pageIndex * ROWS_PER_PAGE, (pageIndex + 1) * ROWS_PER_PAGE);
  const pageLabel = sheet.formatPageLabel(pageIndex + 1, pageCount);
  return `<section>
<header>
<div><h1>${escapeHtml(sheet.title)}</h1><p class="location">${escapeHtml(sheet.location)}</p></div>
<div class="metadata"><p>${escapeHtml(sheet.generatedLabel)}</p><p>${escapeHtml(pageLabel)}</p></div>
</header>
<table>
<thead>${buildRowHtml('th', sheet.headers, sheet.headers.correction)}</thead>
<tbody>${rows.map((row) => buildRowHtml('td', row, '')).join('\n')}</tbody>
</table>
${rows.length === 0 ? `<p class="empty">${escapeHtml(sheet.emptyLabel)}</p>` : ''}
</section>`;
}

function buildRowHtml(tag: 'th' | 'td', row: BoxSheetRow, correction: string): string {
  const buildCell = (className: string, text: string): string =>
    `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`;
  const cells = [
    buildCell('name', row.name),
    buildCell('quantity', row.quantity),
    buildCell('correction', correction),
    buildCell('size', row.size),
    buildCell('date', row.bestBefore),
  ];
  return `<tr>${cells.join('')}</tr>`;
}
