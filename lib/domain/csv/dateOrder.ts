import type { Header } from './columns';
import type { DateOrder } from './dates';
import { CsvRefusal } from './refusal';
import { type ByteSource, readTable, type TableRow } from './table';
import { readTimestamp, type WrittenTime } from './timestamp';

export function timeOfRow({ cells }: TableRow, { places }: Header): WrittenTime | null {
  return readTimestamp(cells[places.timestamp]?.trim() ?? '');
}

export function dependsOnOrder(time: WrittenTime | null): time is WrittenTime {
  return time !== null && time.dayFirst !== time.monthFirst;
}

/** Settles dates such as 01/02/2024 by those, anywhere in the file, that can be read only one way. */
export async function findDateOrder(file: ByteSource): Promise<DateOrder> {
  const firstOf: Partial<Record<DateOrder | 'either', { row: number; value: string }>> = {};
  await readTable(file, ({ header, rows }) => {
    for (const row of rows) {
      const time = timeOfRow(row, header);
      if (!dependsOnOrder(time)) continue;
      const order = time.monthFirst === null ? 'dayFirst' : time.dayFirst === null ? 'monthFirst' : 'either';
      firstOf[order] ??= { row: row.number, value: row.cells[header.places.timestamp]!.trim() };
    }
  });
  const { dayFirst, monthFirst, either } = firstOf;
  if (dayFirst && monthFirst) {
    throw new CsvRefusal('mixedDates', { dayFirstRow: dayFirst.row, monthFirstRow: monthFirst.row });
  }
  if (!dayFirst && !monthFirst) throw new CsvRefusal('ambiguousDates', either);
  return dayFirst ? 'dayFirst' : 'monthFirst';
}
