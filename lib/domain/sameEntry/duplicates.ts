import type { EntryValues } from '../entry';
import { characterCount, NOTE_MAX } from '../note';
import { startOfMinute, wallMsOf } from '../time';
import type { Pair } from './pairs';
import {
  amountOf,
  copyPart,
  everHad,
  hasNumbers,
  isAsImported,
  isEdited,
  isEmpty,
  NUMBERS,
  removePart,
  type Row,
} from './rows';

/** What became of a row that gave up a value. */
interface Loss {
  /** The row that kept that value. */
  keeper: Row;
  isIncoming: boolean;
  wasEntry: boolean;
  lostItsReading: boolean;
  /** The row's other numbers, if the keeper took them. */
  joined?: EntryValues;
  /** The keeper has another note, and stays with it. */
  lostItsNote?: boolean;
}

/** Gives the keeper what it lacks of the rest of the row. What the user removed from the keeper stays removed. */
function passOn(row: Row, loss: Loss): void {
  const { keeper } = loss;
  const rest = NUMBERS.filter((part) => amountOf(row, part) !== null);
  const isOneImportedEntry =
    keeper.source !== 'manual' &&
    row.source !== 'manual' &&
    startOfMinute(wallMsOf(row)) === startOfMinute(wallMsOf(keeper));
  const hasRoom = hasNumbers(keeper) && rest.length > 0 && !rest.some((part) => everHad(keeper, part));
  if (loss.isIncoming && isOneImportedEntry && hasRoom) {
    loss.joined = { ...row };
    for (const part of rest) copyPart(part, row, keeper);
    for (const part of rest) removePart(part, row);
  }

  const givesUpContext = loss.lostItsReading || !hasNumbers(row);
  if (givesUpContext && hasNumbers(keeper) && (!isEdited(keeper) || isEdited(row)))
    keeper.context ??= row.context;

  if (keeper.note.includes(row.note) && isAsImported(row)) row.note = '';
  if (hasNumbers(row) || keeper.note.includes(row.note)) return;
  const both = `${keeper.note}\n${row.note}`.trim();
  if (!everHad(keeper, 'note') || (isAsImported(keeper) && row.note.includes(keeper.note)))
    keeper.note = row.note;
  else if (!isAsImported(row) && characterCount(both) <= NOTE_MAX) keeper.note = both;
  else loss.lostItsNote = true;
}

/** Takes each paired value away from one of its two rows, in place. An entry left with no number ends empty. */
export function removeDuplicates(pairs: Pair[], keepsIncoming: (pair: Pair) => boolean): Map<Row, Loss> {
  const losses = new Map<Row, Loss>();
  for (const pair of pairs) {
    const [{ left, right }, { part }] = [pair, pair.incoming];
    // A file's row whose numbers were faulty came in as a diary note. It gives way to the entry with its text.
    const givesWay = (note: Row, entry: Row): boolean =>
      part === 'note' && !hasNumbers(note) && isAsImported(note) && !losses.has(note) && hasNumbers(entry);
    const isIncoming = givesWay(left, right) || (!givesWay(right, left) && !keepsIncoming(pair));
    const [row, keeper] = isIncoming ? [left, right] : [right, left];

    const loss = losses.get(row);
    if (!loss)
      losses.set(row, { keeper, isIncoming, wasEntry: hasNumbers(row), lostItsReading: part === 'reading' });
    else if (loss.keeper.state === 'deleted' && part !== 'note') loss.keeper = keeper;
    removePart(part, row);
    // The value's history moves too, so that the row does not look as if the user had removed the value.
    if (!row.former?.length) continue;
    keeper.former = [...(keeper.former ?? []), ...row.former.filter((value) => value.part === part)];
    row.former = row.former.filter((value) => value.part !== part);
  }

  for (const [row, loss] of losses) {
    if (!isEmpty(loss.keeper)) passOn(row, loss);
    if (loss.lostItsReading) row.context = null;
    if (loss.wasEntry && !hasNumbers(row)) row.note = '';
  }
  return losses;
}
