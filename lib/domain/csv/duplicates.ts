import type { Context, EntrySource, EntryValues } from '../entry';
import { MINUTE_MS, wallMsOf } from '../time';
import { isDiaryNote, isReadingOnly, SAME_READING } from './days';
import type { InsulinMatcher } from './insulins';

const LOGGED_BY_HAND_MS = 5 * MINUTE_MS;
/** More than one minute ever holds, except in a file that would take hours to compare. */
const TRIED_PER_MINUTE = 64;

/** Something in the diary that a row may stand for. */
export interface Held extends EntryValues {
  /** Negative for a diary note. */
  seq: number;
  /**
   * `earlier` is an entry's values before an edit, `copy` a reading that was stored twice, and `dismissed` only
   * the time of an imported reading that the user deleted.
   */
  origin: EntrySource | 'earlier' | 'copy' | 'dismissed' | 'note' | 'editedNote';
}

type Row = EntryValues & { isLocalTime?: boolean };

/** Each held entry has each of these to give once. A row of the app's own format takes the reading's turn. */
const PARTS = {
  whole: { turn: 0, isIn: (): boolean => true, lost: null },
  reading: {
    turn: 0,
    isIn: (row: Row) => row.glucoseMgdl !== null,
    lost: { glucoseMgdl: null, context: null },
  },
  carbs: { turn: 1, isIn: (row: Row) => row.carbsGrams !== null, lost: { carbsGrams: null } },
  dose: {
    turn: 2,
    isIn: (row: Row) => row.insulinUnits !== null,
    lost: { insulinUnits: null, medicationId: null },
  },
  note: { turn: 3, isIn: isDiaryNote, lost: null },
};

/** What `claimed` holds once that part of a held entry is taken. */
export const claimOn = (seq: number, part: keyof typeof PARTS = 'whole'): number =>
  seq * 4 + PARTS[part].turn;

/** One try at pairing rows with what is held. The surest come first, so that a near match takes no other's twin. */
interface Pass {
  part: keyof typeof PARTS;
  withinMs: number;
  fits(row: Row, held: Held, insulins: InsulinMatcher): boolean;
}

/** Spreadsheets drop what is finer than six places. */
const isSameAmount = (one: number | null, other: number | null): boolean =>
  one === null || other === null ? one === other : Math.abs(one - other) < 1e-6;

const hasSameAmounts = (row: Row, held: Held): boolean =>
  row.glucoseMgdl === held.glucoseMgdl &&
  isSameAmount(row.carbsGrams, held.carbsGrams) &&
  isSameAmount(row.insulinUnits, held.insulinUnits);

/** A spreadsheet rounds a time to the second, or drops its seconds. */
function isSameSecond(row: Row, held: Held): boolean {
  const [one, other] = [row.atMs % MINUTE_MS, held.atMs % MINUTE_MS];
  const isNear = (gapMs: number): boolean => Math.abs(gapMs) < 1000;
  if (isNear(row.atMs - held.atMs) || isNear(wallMsOf(row) - wallMsOf(held))) return true;
  const isSameMinute = row.atMs - one === held.atMs - other || wallMsOf(row) - one === wallMsOf(held) - other;
  return isSameMinute && (one === 0 || other === 0);
}

function isSameEntry(row: Row, held: Held, insulins: InsulinMatcher): boolean {
  if (!hasSameAmounts(row, held) || held.origin === 'dismissed') return false;

  if (isDiaryNote(row)) return row.note === held.note;
  return row.medicationId === null || insulins.isSame(row.medicationId, held.medicationId!);
}

const isSameReading = (row: Row, held: Held): boolean =>
  held.glucoseMgdl !== null && Math.abs(row.glucoseMgdl! - held.glucoseMgdl) <= SAME_READING.withinMgdl;
const isSameMeal = (row: Row, held: Held): boolean => isSameAmount(row.carbsGrams, held.carbsGrams);
const isSameDose: Pass['fits'] = (row, held, insulins) =>
  isSameAmount(row.insulinUnits, held.insulinUnits) &&
  insulins.isSameKind(row.medicationId!, held.medicationId!);
const isRewrittenNote = (_: Row, held: Held): boolean => held.origin === 'editedNote';

const SAME_MINUTE_MS = MINUTE_MS - 1;

const OWN_PASSES: Pass[] = [
  {
    part: 'whole',
    withinMs: 0,
    fits: (row, held, insulins) =>
      held.origin !== 'earlier' &&
      row.note === held.note &&
      row.context === held.context &&
      isSameEntry(row, held, insulins),
  },
  { part: 'whole', withinMs: 0, fits: isSameEntry },
  {
    part: 'whole',
    withinMs: SAME_MINUTE_MS,
    fits: (row, held, insulins) => isSameSecond(row, held) && isSameEntry(row, held, insulins),
  },
  { part: 'note', withinMs: 0, fits: isRewrittenNote },
  {
    part: 'reading',
    withinMs: SAME_MINUTE_MS,
    fits: (row, held) => (row.carbsGrams ?? row.insulinUnits) === null && isSameReading(row, held),
  },
  // A sensor's reading that was given a meal or a dose on the other phone.
  {
    part: 'reading',
    withinMs: 0,
    fits: (row, held) => held.origin === 'health' && isReadingOnly(held) && isSameReading(row, held),
  },
];

/** Another app may group a minute's values otherwise than the diary has, so each is compared by itself. */
const OTHER_PASSES: Pass[] = [
  { part: 'reading', withinMs: 0, fits: (row, held) => row.glucoseMgdl === held.glucoseMgdl },
  { part: 'reading', withinMs: SAME_MINUTE_MS, fits: isSameReading },
  { part: 'reading', withinMs: 999, fits: (_, held) => held.origin === 'dismissed' },
  { part: 'carbs', withinMs: SAME_MINUTE_MS, fits: isSameMeal },
  { part: 'carbs', withinMs: LOGGED_BY_HAND_MS, fits: isSameMeal },
  { part: 'dose', withinMs: SAME_MINUTE_MS, fits: isSameDose },
  // Last month's import may have filed it under the other kind.
  {
    part: 'dose',
    withinMs: 0,
    fits: (row, held) => held.origin === 'csv' && isSameAmount(row.insulinUnits, held.insulinUnits),
  },
  { part: 'dose', withinMs: LOGGED_BY_HAND_MS, fits: isSameDose },
  { part: 'note', withinMs: SAME_MINUTE_MS, fits: (row, held) => held.note.includes(row.note) },
  { part: 'note', withinMs: 0, fits: isRewrittenNote },
];

type TimeOf = (moment: Row) => number;
const instantOf: TimeOf = ({ atMs }) => atMs;

/** Returns how to claim, for a row, the first held entry that fits and is still free. */
function claimer(held: Held[], timeOf: TimeOf, { insulins, claimed }: Matching) {
  const byMinute = new Map<number, Held[]>();
  // Each list is in reverse, so that the entries claimed first come off its end.
  for (let index = held.length - 1; index >= 0; index--) {
    const minute = Math.floor(timeOf(held[index]!) / MINUTE_MS);
    const list = byMinute.get(minute);
    if (list) list.push(held[index]!);
    else byMinute.set(minute, [held[index]!]);
  }

  return (row: Row, { part, withinMs, fits }: Pass): Held | undefined => {
    const timeMs = timeOf(row);
    const last = Math.floor((timeMs + withinMs) / MINUTE_MS);
    for (let minute = Math.floor((timeMs - withinMs) / MINUTE_MS); minute <= last; minute++) {
      const list = byMinute.get(minute) ?? [];
      for (let index = list.length - 1; index >= 0 && index >= list.length - TRIED_PER_MINUTE; index--) {
        const one = list[index]!;
        const claim = claimOn(one.seq, part);
        const apartMs = Math.abs(timeOf(one) - timeMs);
        if (apartMs > withinMs || claimed.has(claim) || !fits(row, one, insulins)) continue;
        // A hidden copy stands only for its own row, or it would keep a deleted reading from coming back.
        if (one.origin === 'copy' && (apartMs >= 1000 || !isReadingOnly(row))) continue;
        claimed.add(claim);
        if (list.length > TRIED_PER_MINUTE) list.splice(index, 1);
        return one;
      }
    }
  };
}

export interface Matching {
  isOwn: boolean;
  insulins: InsulinMatcher;
  /** What earlier rows of the same file have claimed. Each held entry stands for one row at most. */
  claimed: Set<number>;
}

/** A note or a context for a held entry that lacks it. */
export interface Addition {
  seq: number;
  context: Context | null;
  note: string;
}

export interface SortedRows<Fresh> {
  fresh: Fresh[];
  additions: Addition[];
  alreadyPresent: number;
  /** Of those, the rows whose note is not their entry's. */
  otherNotes: number;
  /** Doses and meals of another app's that the user also logged here. */
  loggedByHand: number;
}

/** Tells new rows from those that are held already. A row of which only a part is held loses that part, in place. */
export function sortRows<Fresh extends Row>(
  rows: Fresh[],
  held: Held[],
  matching: Matching,
  onPair?: (row: Fresh, twin: Held) => void,
): SortedRows<Fresh> {
  const sorted: SortedRows<Fresh> = {
    fresh: rows,
    additions: [],
    alreadyPresent: 0,
    otherNotes: 0,
    loggedByHand: 0,
  };
  if (held.length === 0) return sorted;

  const byHand = new Set<Fresh>();

  function settle(row: Fresh, twin: Held, { part }: Pass): boolean {
    onPair?.(row, twin);
    const { context, note } = row;
    if (twin.origin === 'manual' && (part === 'carbs' || part === 'dose')) {
      sorted.loggedByHand++;
      byHand.add(row);
    }
    const { lost } = PARTS[part];
    const isWhole = !lost || isDiaryNote(Object.assign(row, lost));
    const isEntry = twin.origin !== 'dismissed';
    const addsNote = isWhole && note !== '' && twin.note === '';
    if (isEntry && (addsNote || (context !== null && twin.context === null))) {
      sorted.additions.push({ seq: twin.seq, context, note: addsNote ? note : '' });
    }
    if (!isWhole) {
      if (twin.note.includes(note)) row.note = '';
      return false;
    }
    if (twin.note !== '' && !twin.note.includes(note)) sorted.otherNotes++;
    if (!byHand.has(row)) sorted.alreadyPresent++;
    return true;
  }

  function compare(timeOf: TimeOf, except: Held['origin'] | null): void {
    const candidates = held.filter(({ origin }) => origin !== except);
    const claim = claimer(candidates, timeOf, matching);
    for (const pass of matching.isOwn ? OWN_PASSES : OTHER_PASSES) {
      const { isIn } = PARTS[pass.part];
      sorted.fresh = sorted.fresh.filter((row) => {
        const twin = isIn(row) && (timeOf === instantOf || row.isLocalTime) && claim(row, pass);
        return !twin || !settle(row, twin, pass);
      });
    }
  }

  // A time with no offset was read in the zone that the phone is in now, which need not be where it was lived.
  const hasLocalTimes = rows.some(({ isLocalTime }) => isLocalTime);
  if (hasLocalTimes) compare(wallMsOf, 'dismissed');
  // An earlier file's instants may have been assumed too, in another zone, and then only agree by chance.
  if (sorted.fresh.length > 0) compare(instantOf, hasLocalTimes && !matching.isOwn ? 'csv' : null);
  return sorted;
}
