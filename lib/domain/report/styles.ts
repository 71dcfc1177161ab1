import { AMOUNTS } from '../charts/amounts';
import { TYPE } from './blocks';
import { COLOURS } from './figure';
import type { Html } from './html';
import type { Paper } from './options';
import { MARGINS, sheetSize } from './report';
import { CELL } from './table';

const TYPE_RULES = Object.entries(TYPE).map(
  ([name, { fontSize, lineHeight, isBold, above, below }]) =>
    `.${name} { padding: ${above}px 0 ${below}px; font-size: ${fontSize}px; line-height: ${lineHeight}px; font-weight: ${isBold ? 700 : 400}; }`,
);

/**
 * System fonts and no images, since a phone prints the page as soon as it has loaded. Margins are padding, since
 * WebKit would apply those of `@page` twice. The width is the paper's at 96 pixels an inch, which WebKit shrinks
 * to fit. Nothing hides its overflow, so a font wider than expected spills onto an extra sheet and loses no text.
 */
export function styles(paper: Paper): Html {
  const { width, height } = sheetSize(paper);
  const source = `<style>
    @page { size: ${paper}; margin: 0; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { width: ${width}px; color: ${COLOURS.text}; font-family: Helvetica, Arial, sans-serif; overflow-wrap: break-word; -webkit-text-size-adjust: none; text-size-adjust: none; }
    section { padding: ${MARGINS.top}px ${MARGINS.side}px 0; }
    section + section { page-break-before: always; }
    @media screen {
      html { background: ${COLOURS.grid}; }
      body { margin: auto; }
      section { min-height: ${height}px; margin: 12px 0; background: #fff; }
    }
    ${TYPE_RULES.join('\n')}
    .title, .heading { color: ${COLOURS.median}; }
    .aside, .muted { color: ${COLOURS.muted}; }
    .bold { font-weight: 700; }
    span.low { color: ${COLOURS.lowText}; }
    b { padding: 0 2px; border-radius: 3px; }
    b.low, b.veryLow { color: #fff; background: ${COLOURS.lowText}; }
    u { font-weight: 400; }
    b.veryLow { background: ${COLOURS.veryLow}; }
    b.high, b.veryHigh { padding: 0 1px; border: 1px solid ${COLOURS.high}; }
    b.veryHigh { border-color: ${COLOURS.veryHigh}; }
    ${AMOUNTS.map((amount) => `.${amount} { color: ${COLOURS[amount]}; }`).join(' ')}
    a { color: inherit; }
    svg { display: block; overflow: visible; fill: ${COLOURS.muted}; }
    .mark { display: inline; vertical-align: top; }
    .columns { display: flex; justify-content: space-between; }
    .columns > div { flex: none; }
    .running td { border-color: ${COLOURS.text}; }
    .running td:last-child { padding-right: 0; text-align: right; }
    .tiles { justify-content: flex-start; }
    .tiles > div { padding: 0 4px 0 6px; border-left: 1px solid ${COLOURS.grid}; }
    .item { margin-right: 10px; }
    table { width: 100%; table-layout: fixed; border-spacing: 0; font-size: ${TYPE.body.fontSize}px; line-height: ${TYPE.body.lineHeight}px; }
    th, td { padding: ${CELL.above}px ${CELL.right}px ${CELL.below}px 0; border-bottom: ${CELL.rule}px solid ${COLOURS.grid}; text-align: left; vertical-align: top; }
    th { border-color: ${COLOURS.text}; }
    .shaded td { background: ${COLOURS.well}; }
    .open td { border-color: transparent; }
  </style>`;
  return { source };
}
