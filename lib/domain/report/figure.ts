import { type Canvas, type Chart, type Drawing, type Ink, paintOf, swatchOf } from '../charts/drawing';
import type { Wording } from '../format';
import { markup, type Html } from './html';

/** Greys, so that the report is the same from any printer. Darker is further from the range. */
const GREYS: Record<Ink, string> = {
  veryLow: '#000',
  low: '#333',
  inRange: '#777',
  high: '#555',
  veryHigh: '#222',
  carbs: '#666',
  rapid: '#777',
  basal: '#000',
  band: '#eee',
  grid: '#ccc',
  line: '#666',
  median: '#000',
  text: '#000',
};

export function pageCanvas({ t, format }: Wording, plotHeight: number): Canvas {
  return { t, format, plotHeight, width: 680, fontSize: 11 };
}

function svg({ width, height, fontSize, shapes, labels }: Drawing): Html {
  const paths = shapes.map((shape) => {
    const style = Object.entries(paintOf(shape, GREYS[shape.ink]))
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}:${value}`);
    return markup`<path d="${shape.path}" style="${style.join(';')}" />`;
  });
  const texts = labels.map(
    ({ text, x, y, anchor = 'middle', bold }) =>
      markup`<text x="${x}" y="${y}" text-anchor="${anchor}" font-weight="${bold ? 700 : 400}">${text}</text>`,
  );
  return markup`<svg aria-hidden="true" viewBox="0 0 ${width} ${height}" font-size="${fontSize}">${paths}${texts}</svg>`;
}

export function chartFigure(chart: Chart | null): Html | null {
  if (!chart) return null;
  const key = chart.key.map(({ text, shape }) => markup`<span>${svg(swatchOf(shape))} ${text}</span>`);
  return markup`<figure>
    <h2>${chart.title}</h2>
    <p class="key">${key}</p>
    <div role="img" aria-label="${chart.summary}">${svg(chart)}</div>
  </figure>`;
}
