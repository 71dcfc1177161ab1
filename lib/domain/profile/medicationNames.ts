import Fuse from 'fuse.js';
import { foldText } from '../folding';
import type { InsulinKind } from '../medication';
import insulins from './insulins.json';

export interface KnownInsulin {
  name: string;
  /** Null for a premixed insulin, whose kind the user chooses. */
  kind: InsulinKind | null;
  rxcui: string | null;
}

const MIN_LETTERS = 2;
const MAX_MATCHES = 5;
/** Allows one typo in five letters. Two in seven would already turn Novolog into Novolin. */
const THRESHOLD = 0.2;
/** Scores this close are a tie: one typo costs more, even in the longest name. */
const SCORE_TIE = 0.01;

interface Spelling {
  name: string;
  insulin: (typeof insulins)[number];
}

let index: Fuse<Spelling> | undefined;

function buildIndex(): Fuse<Spelling> {
  const known = insulins.flatMap((insulin) => insulin.spellings.map((name) => ({ name, insulin })));
  return new Fuse(known, {
    keys: [{ name: 'name', getFn: ({ name }) => foldText(name) }],
    threshold: THRESHOLD,
    includeScore: true,
    ignoreLocation: true,
    ignoreFieldNorm: true,
  });
}

export const MedicationNames = {
  /** Only the closest names: look-alikes are different drugs, so none is offered beside a better match. */
  async search(text: string): Promise<KnownInsulin[]> {
    const typed = foldText(text.trim());
    if (typed.length < MIN_LETTERS) return [];
    const matches = (index ??= buildIndex()).search(typed);
    const best = matches[0]?.score ?? 0;
    const closest = matches.filter(({ score = 0 }) => score <= best + SCORE_TIE).map(({ item }) => item);
    const isStart = ({ name }: Spelling): number => Number(foldText(name).startsWith(typed));
    return closest
      .sort((a, b) => isStart(b) - isStart(a))
      .filter(({ insulin }, place, all) => all.findIndex((other) => other.insulin === insulin) === place)
      .slice(0, MAX_MATCHES)
      .map(({ name, insulin: { kind, rxcui } }) => ({ name, kind: kind as InsulinKind | null, rxcui }));
  },
};
