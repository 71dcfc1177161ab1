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

/** The name holds all that is known of a copy, since the diary cannot be asked when it is damaged. */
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

/** Either way round, so that a clock that was once wrong stops nothing. */
const distance = ({ atMs }: Copy, nowMs: number): number => Math.abs(nowMs - atMs);

export function isDailyCopyDue(copies: Copy[], nowMs: number): boolean {
  return !copies.some((copy) => copy.kind === 'daily' && distance(copy, nowMs) < DAY_MS);
}

export function outdatedCopies(copies: Copy[], nowMs: number): Copy[] {
  return (['daily', 'kept'] as const).flatMap((kind) =>
    copies
      .filter((copy) => copy.kind === kind)
      .sort((one, other) => distance(one, nowMs) - distance(other, nowMs))
      .filter((copy, place) => place >= COPIES_OF_A_KIND || distance(copy, nowMs) > COPY_LIFE_MS),
  );
}
