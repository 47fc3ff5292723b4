import { html } from './html';

/** In points. Android takes the margin from the style sheet, and iOS from the print options. */
export const REPORT_PAGE_MARGIN = 40;

/** The report is for paper, so it has one light palette and stays legible in grayscale. */
// prettier-ignore
export const REPORT_STYLES = html`<style>
  @page { margin: ${REPORT_PAGE_MARGIN}pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    margin: 0; color: #1c2a1e; font-variant-numeric: tabular-nums; -webkit-text-size-adjust: none;
    font: 9pt/1.35 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  }
  h1 { margin: 0; color: #28502e; font-size: 22pt; }
  h2 { margin: 18pt 0 6pt; color: #28502e; font-size: 12pt; page-break-after: avoid; }
  p { margin: 4pt 0; }
  .range { font-size: 12pt; }
  .muted { color: #5b6b5a; font-weight: normal; }
  .over { color: #b3453d; font-weight: bold; }

  .figures { display: flex; margin-top: 14pt; }
  .figure { flex: 1; padding: 8pt 10pt; border-radius: 8pt; background: #eff6e0; }
  .figure + .figure { margin-left: 6pt; }
  .figure b { display: block; font-size: 16pt; white-space: nowrap; }

  .chart { display: flex; height: 120pt; border-bottom: 0.75pt solid #5b6b5a; }
  .column { position: relative; flex: 1; }
  .bar { position: absolute; right: 12%; bottom: 0; left: 12%; min-height: 1pt; background: #a9c48f; }
  .bar.warning { background: #e0a84e; }
  .bar.over { background: #b3453d; }
  .goal { position: absolute; right: 0; left: 0; border-top: 1pt solid #1c2a1e; }
  .axis { display: flex; justify-content: space-between; margin-top: 3pt; }

  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr, .day { page-break-inside: avoid; }
  th, td { padding: 2pt 5pt; text-align: left; vertical-align: top; word-wrap: break-word; }
  tbody td { border-bottom: 0.5pt solid #dce3d1; }
  thead th { border-bottom: 0.75pt solid #5b6b5a; vertical-align: bottom; }
  .number { text-align: right; white-space: nowrap; }
  col.time { width: 52pt; }
  col.value { width: 56pt; }
  .days { page-break-before: always; }
  .day { margin-bottom: 14pt; }
  .date { color: #28502e; font-size: 11pt; }
  .meal td { background: #eff6e0; font-weight: bold; }
  .total td { border-top: 0.75pt solid #5b6b5a; border-bottom: 0; font-weight: bold; }
  .notes { margin-top: 18pt; font-size: 8pt; }
</style>`;
