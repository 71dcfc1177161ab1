import { markup, type Html } from './html';

/** System fonts and no images: a phone prints the page as soon as it has loaded. */
export const STYLES: Html = markup`<style>
  @page { size: A4; margin: 12mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: #000; background: #fff; font: 11px/1.35 -apple-system, Roboto, Arial, sans-serif; font-variant-numeric: tabular-nums; -webkit-text-size-adjust: none; }
  @media screen { body { max-width: 740px; margin: auto; padding: 16px; } }
  h1 { margin: 0; font-size: 22px; }
  h2 { margin: 14px 0 4px; font-size: 14px; break-after: avoid; }
  p, figure { margin: 3px 0; }
  a { color: inherit; }
  header { padding-bottom: 6px; border-bottom: 2px solid #000; }
  .name { float: right; width: 35%; padding-top: 12px; border-bottom: 1px solid #999; color: #444; }
  header b { font-size: 15px; }
  figure, table, tr, .together { break-inside: avoid; }
  .page { break-before: page; }
  .aside, small { color: #444; font-size: 10px; }
  svg { display: block; width: 100%; }
  .key span { margin-right: 14px; white-space: nowrap; }
  .key svg { display: inline; width: 14px; vertical-align: -1px; }
  .figures { display: flex; margin: 6px 0 8px; }
  .figures div { flex: 1; padding: 0 8px; border-left: 1px solid #999; }
  .figures strong { display: block; font-size: 22px; line-height: 1.2; }
  .figures small { display: block; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 2px 6px 2px 0; text-align: left; vertical-align: top; overflow-wrap: break-word; }
  th { border-bottom: 1px solid #000; }
  td { border-bottom: 1px solid #ddd; }
  .ranges th:last-child { width: 50%; }
  .share { display: inline-block; width: 40px; }
  .bar { display: inline-block; height: 9px; background: #444; }
  .totals table, .logbook table { margin-bottom: 8px; table-layout: fixed; }
  .logbook { font-size: 10px; }
  .logbook col:nth-child(1) { width: 8.5%; }
  .logbook col:nth-child(2) { width: 22%; }
  .logbook col:nth-child(3) { width: 11%; }
  .logbook col:nth-child(4) { width: 8%; }
  .logbook col:nth-child(5) { width: 24%; }
  .logbook td:nth-child(6) { white-space: pre-wrap; }
  li { margin-bottom: 8px; }
</style>`;
