import { sum } from 'd3-array';
import { type Block, piecesOf, TYPE } from './blocks';
import { type Content, markup } from './html';
import { lineCount } from './text';

export const CELL = { above: 2, below: 1, rule: 1, right: 6 } as const;

export interface RichCell {
  text: string;
  /** Drawn in place of the text, and no larger. */
  html?: Content;
  isBold?: boolean;
  className?: string;
  /** How many columns it takes. */
  span?: number;
}

/** An array is one cell of several lines. */
export type Cell = string | RichCell | RichCell[];

export interface Table {
  head: Block;
  row(cells: Cell[], className?: string): Block;
  /** These cells, then users' text across the other columns. A very long text takes several rows. */
  textRows(cells: Cell[], text: string): Block[];
  /** The room for text in a cell that starts at this column. */
  roomAt(column: number, span?: number): number;
}

/** Columns are pairs of a title and a share of the width. */
export function tableOf(width: number, titles: [title: string, share: number][]): Table {
  const total = sum(titles, ([, share]) => share);
  const columns = titles.map(([, share]) => Math.floor((width * share) / total));
  const roomAt = (column: number, span = 1): number => sum(columns.slice(column, column + span)) - CELL.right;

  function rowOf(cells: Cell[], className: string, isHead: boolean): Block {
    let [column, mostLines] = [0, 1];
    const html = cells.map((cell) => {
      const lines = Array.isArray(cell) ? cell : [typeof cell === 'string' ? { text: cell } : cell];
      const span = lines[0]?.span ?? 1;
      const box = { fontSize: TYPE.body.fontSize, width: roomAt(column, span) };
      const count = sum(lines, ({ text, isBold = isHead }) => lineCount(text, { ...box, isBold }));
      mostLines = Math.max(mostLines, count);
      column += span;
      const content = lines.map(({ text, html = text, isBold, className: look = '' }, index) => [
        index > 0 && markup`<br />`,
        isBold || look ? markup`<span class="${isBold && 'bold '}${look}">${html}</span>` : html,
      ]);
      const spans = span > 1 && markup` colspan="${span}"`;
      return isHead ? markup`<th>${content}</th>` : markup`<td${spans}>${content}</td>`;
    });
    return {
      html: markup`<tr class="${className}">${html}</tr>`,
      height: CELL.above + mostLines * TYPE.body.lineHeight + CELL.below + CELL.rule,
      columns,
    };
  }

  const names = titles.map(([title]) => title);
  const head = { ...rowOf(names, 'head', true), keepsWithNext: true };
  const repeats = [head];
  const row = (cells: Cell[], className = ''): Block => ({ ...rowOf(cells, className, false), repeats });
  function textRows(cells: Cell[], text: string): Block[] {
    const span = columns.length - cells.length;
    return piecesOf(text, roomAt(cells.length, span)).map((piece, index) =>
      row([...cells.map((cell) => (index === 0 ? cell : '')), { text: piece, span }]),
    );
  }
  return { head, roomAt, row, textRows };
}
