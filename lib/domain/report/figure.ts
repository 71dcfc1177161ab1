import { type Canvas, type Chart, type Drawing, paintOf, type Shape, swatchOf } from '../charts/drawing';
import { type Block, heading, paragraph } from './blocks';
import { type Html, markup } from './html';
import type { Report } from './report';
import { type Cell } from './table';

/** The app's light theme. Each ink of a chart is here under its own name. */
export const COLOURS = {
  veryLow: '#7f1420',
  low: '#dc3b35',
  inRange: '#2e9a5a',
  high: '#bf8a00',
  veryHigh: '#e2620e',
  carbs: '#8656b8',
  rapid: '#2678c9',
  basal: '#3b4a7a',
  band: '#e3f4e8',
  grid: '#d8e7e3',
  line: '#6e8f88',
  median: '#155a4c',
  text: '#17211f',
  muted: '#53645f',
  well: '#e8f4f1',
  lowText: '#c62828',
};

export function pageCanvas(report: Report, plotHeight: number, width = report.width): Canvas {
  return { t: report.t, format: report.format, width, plotHeight, fontSize: 10 };
}

function path(shape: Shape, colour: string, outline = ''): Html {
  const style = Object.entries(paintOf(shape, colour))
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}:${value};`);
  return markup`<path d="${shape.path}" style="${style}${outline}" />`;
}

/** Carbs and rapid insulin are the same grey on a black and white printer, so carbs are drawn hollow. */
function painted(shape: Shape): Html | Html[] {
  const colour = COLOURS[shape.ink];
  if (shape.ink !== 'carbs') return path(shape, colour);
  if (shape.stroke === undefined) {
    const outline = `stroke:${colour};stroke-opacity:${shape.opacity ?? 1}`;
    return path({ ...shape, opacity: 0.15 * (shape.opacity ?? 1) }, colour, outline);
  }
  return [path(shape, colour), path({ ...shape, stroke: Math.max(0, shape.stroke - 2.5) }, '#fff')];
}

function svg({ width, height, fontSize, shapes, labels }: Drawing, className = ''): Html {
  const texts = labels.map(({ text, x, y, anchor = 'middle', ink, bold }) => {
    const fill = ink && markup` fill="${COLOURS[ink]}"`;
    return markup`<text x="${x}" y="${y}" text-anchor="${anchor}" class="${bold && 'bold'}"${fill}>${text}</text>`;
  });
  return markup`<svg aria-hidden="true" class="${className}" width="${width}" height="${height}" font-size="${fontSize}">${shapes.map(painted)}${texts}</svg>`;
}

export function picture(drawing: Drawing, summary: string): Block {
  const html = markup`<div role="img" aria-label="${summary}">${svg(drawing)}</div>`;
  return { html, height: Math.ceil(drawing.height) };
}

/** A table's cell that holds a bar. */
export function barCell(width: number, shapes: Shape[]): Cell {
  return { text: '', html: svg({ width, height: 12, fontSize: 0, shapes, labels: [] }) };
}

export function chartBlocks(chart: Chart | null): Block[] {
  if (!chart) return [];
  const items = chart.key.map(
    ({ text, shape }) => markup`<span class="item">${svg(swatchOf(shape), 'mark')}&nbsp;${text}</span> `,
  );
  // MMM is as wide as a swatch and its spacing.
  const texts = chart.key.map(({ text }) => `MMM\u00a0${text}`);
  const { height } = paragraph(texts.join(' '), chart.width, 'aside');
  const key = { html: markup`<p class="aside">${items}</p>`, height, keepsWithNext: true };
  return [heading(chart.title, chart.width), key, picture(chart, chart.summary)];
}
