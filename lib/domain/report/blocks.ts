import { range, sum } from 'd3-array';
import { isolate } from '../format';
import { type Html, markup } from './html';
import { lineCount, oneParagraph, wrap } from './text';

/** In CSS pixels. The style sheet is made from these, so that a block's height is known before it is drawn. */
export const TYPE = {
  title: { fontSize: 22, lineHeight: 26, isBold: true, above: 2, below: 2 },
  heading: { fontSize: 14, lineHeight: 18, isBold: true, above: 11, below: 3 },
  subheading: { fontSize: 11, lineHeight: 14, isBold: true, above: 8, below: 1 },
  figure: { fontSize: 21, lineHeight: 24, isBold: true, above: 0, below: 0 },
  body: { fontSize: 11, lineHeight: 14, isBold: false, above: 1, below: 1 },
  note: { fontSize: 11, lineHeight: 14, isBold: false, above: 1, below: 5 },
  aside: { fontSize: 10, lineHeight: 13, isBold: false, above: 2, below: 0 },
  flag: { fontSize: 10, lineHeight: 13, isBold: true, above: 2, below: 0 },
} as const;
type TypeName = keyof typeof TYPE;

const COLUMN_GAP = 20;
/** Longer text is split into pieces, so that a page can end inside it. */
const MAX_LINES_TOGETHER = 20;
const MOSTLY_BLANK = 0.7;

/** A piece of a page that is never split. */
export interface Block {
  html: Html;
  /** Never less than its printed height. */
  height: number;
  keepsWithNext?: boolean;
  /** The headings to repeat if this block starts a page. */
  repeats?: Block[];
  /** A row's column widths. Neighbouring rows that share this array form one table. */
  columns?: number[];
}

export const heightOf = (blocks: Block[]): number => sum(blocks, ({ height }) => height);

export function htmlOf(blocks: Block[]): Html[] {
  const runs: Block[][] = [];
  for (const block of blocks) {
    if (block.columns && block.columns === runs.at(-1)?.[0]!.columns) runs.at(-1)!.push(block);
    else runs.push([block]);
  }
  return runs.map((run) => {
    const { columns, html } = run[0]!;
    if (!columns) return html;
    const widths = columns.map((width) => markup`<col style="width:${width}px" />`);
    return markup`<table><colgroup>${widths}</colgroup>${run.map((row) => row.html)}</table>`;
  });
}

const TAGS: Partial<Record<TypeName, string>> = { title: 'h1', heading: 'h2', subheading: 'h3' };

export function paragraph(text: string, width: number, type: TypeName = 'body', tag = 'p'): Block {
  const { lineHeight, above, below } = TYPE[type];
  return {
    html: markup`<${tag} class="${type}">${text}</${tag}>`,
    height: above + lineCount(text, { ...TYPE[type], width }) * lineHeight + below,
  };
}

export function heading(text: string, width: number, type: TypeName = 'heading'): Block {
  return { ...paragraph(text, width, type, TAGS[type]), keepsWithNext: true };
}

/** Splits users' text into pieces that each fit on a page. Nearly always there is one. */
export function piecesOf(text: string, width: number): string[] {
  const lines = wrap(oneParagraph(text), { ...TYPE.body, width });
  return range(0, lines.length, MAX_LINES_TOGETHER).map((start) =>
    isolate(lines.slice(start, start + MAX_LINES_TOGETHER).join('')),
  );
}

export const columnWidth = (width: number, count: number): number =>
  Math.floor((width - COLUMN_GAP * (count - 1)) / count);

export function withSpaceBelow(block: Block, space: number): Block {
  const html = markup`<div style="padding-bottom:${space}px">${htmlOf([block])}</div>`;
  return { html, height: block.height + space };
}

/** Columns of one width, spread across the page. */
export function sideBySide(columns: Block[][], width: number, className = ''): Block {
  const html = columns.map((blocks) => markup`<div style="width:${width}px">${htmlOf(blocks)}</div>`);
  const height = Math.max(...columns.map(heightOf));
  return { html: markup`<div class="columns ${className}">${html}</div>`, height };
}

/**
 * Fills pages with the sections' blocks. A section that would fit on one page is not split, unless moving it
 * would leave this page mostly blank.
 */
export function paginate(sections: Block[][], pageHeight: number): Block[][] {
  const pages: Block[][] = [];
  let room = 0;
  for (const blocks of sections) {
    const height = heightOf(blocks);
    if (height > room && height <= pageHeight && room < MOSTLY_BLANK * pageHeight) room = 0;
    let waiting: Block[] = [];
    for (const block of blocks) {
      waiting.push(block);
      if (block.keepsWithNext) continue;
      if (heightOf(waiting) > room) {
        waiting = [...(waiting[0]!.repeats ?? []), ...waiting];
        pages.push([]);
        room = pageHeight;
      }
      pages.at(-1)!.push(...waiting);
      room -= heightOf(waiting);
      waiting = [];
    }
  }
  return pages;
}
