import { DAY_MS } from '../time';

/**
 * What the app keeps on the phone. A `daily` copy gives way to newer ones. A `kept` one dates from before an
 * update or a repair. A `damaged` one is the diary's own file, and only the user deletes it.
 */
const KINDS = ['daily', 'kept', 'damaged'] as const;

export interface Copy {
  kind: (typeof KINDS)[number];
  atMs: number;
}

const COPIES_OF_A_KIND = 2;
const COPY_LIFE_MS = 30 * DAY_MS;
const HALF_YEAR_MS = 182 * DAY_MS;

/** A copy's kind and time are in its name, because a damaged diary could not be asked for them. */
export const copyName = ({ kind, atMs }: Copy): string => `${kind}-${atMs}`;

/** Newest first. */
export function copiesAmong(names: string[]): Copy[] {
  return KINDS.flatMap((kind) =>
    names.flatMap((name) => {
      const atMs = Number(name.slice(kind.length + 1));
      return name === copyName({ kind, atMs }) ? [{ kind, atMs }] : [];
    }),
  ).sort((one, other) => other.atMs - one.atMs);
}

export const latestCopy = (copies: Copy[]): Copy | undefined => copies.find(({ kind }) => kind !== 'damaged');

/** Ignores the sign, so that a copy dated in the future does not hold up new ones. */
const distance = ({ atMs }: Copy, nowMs: number): number => Math.abs(nowMs - atMs);

export function isDailyCopyDue(copies: Copy[], nowMs: number): boolean {
  return !copies.some((copy) => copy.kind === 'daily' && distance(copy, nowMs) < DAY_MS);
}

/**
 * A clock that has jumped makes every copy look old, so none goes for its age until two daily copies agree on the
 * date. An empty diary makes no copies, and there only an age of under half a year is believed.
 */
export function outdatedCopies(copies: Copy[], nowMs: number): Copy[] {
  const isRecent = (copy: Copy): boolean => distance(copy, nowMs) <= COPY_LIFE_MS;
  const recent = copies.filter((copy) => copy.kind === 'daily' && isRecent(copy)).length;
  function isOutdated(copy: Copy, place: number): boolean {
    const isClockRight = recent > 1 || (recent === 0 && distance(copy, nowMs) < HALF_YEAR_MS);
    return isClockRight ? place >= COPIES_OF_A_KIND || !isRecent(copy) : place > COPIES_OF_A_KIND;
  }
  return (['daily', 'kept'] as const).flatMap((kind) =>
    copies
      .filter((copy) => copy.kind === kind)
      .sort((one, other) => distance(one, nowMs) - distance(other, nowMs))
      .filter(isOutdated),
  );
}
