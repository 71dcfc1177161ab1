import { type Context, CONTEXTS } from '../entry';
import type { InsulinKind } from '../medication';
import insulins from '../profile/insulins.json';
import { textIn, wordsOf } from './cells';
import type { InsulinLabel } from './layouts/layout';

// The words that a column's title or a row's tag may be made of, as `wordsOf` spells them: it turns й into и.
// Each group takes its words out of the text in turn, so a phrase must come before its parts.
const WHEN_WORDS = {
  later:
    '(?:через )?(?:\\d+(?: 5)?|one|two|два) (?:h|hrs?|hours?|mins?|minutes|ч|часа?|мин|минут)(?: later)?|через час',
  fasting: 'fasting|fasted|(?:up)?on waking|waking|out of bed|nuchtern|fastende|натощак',
  bedtime:
    '(?:before|pre) (?:bed ?time|bed|sleep)|bed ?time|bed|hs|schlafenszeit|vor dem schlafen\\S*|перед сном|на ночь|ко сну',
  night: '(?:during |middle of )?(?:the )?(?:over ?)?night|nachts?|3 am|ночью?|ночнои',
  before: 'before|pre|vor|до|перед',
  after: 'after|post|nach|после',
  breakfast: 'breakfast(?: ?time(?= \\S))?|b ?fast|завтрак\\S*',
  lunch: 'lunch(?: ?time(?= \\S))?|lunchtime|обед\\S*',
  dinner: '(?:dinner|supper)(?: ?time(?= \\S))?|dinnertime|evening meal|ужин\\S*',
  otherPart: 'morning|noon|midday|afternoon|evening|am|pm|tea|snack|random|утро\\S*|днем|вечер\\S*|перекус',
};
const VOCABULARY = {
  ...WHEN_WORDS,
  food: 'meal ?time(?= \\S)|meals?|food|eating|prandial|essen|прием\\S* пищи|ед[аыуе]|едои|блюдо',
  rapid:
    'carbs? (?:bolus|dose)|fast ?(?:acting|insulin)|rapid[ao]?|schnell\\S*|short|quick|correction|(?:ультра)?коротк\\S*|ультра|быстр\\S*|коррекци\\S*|подколка',
  basal:
    'basal|long(?:acting)?|lang\\S*|prolongad[ao]|slow|background|intermediate|nph|баз[аы]|базальн\\S*|базисн\\S*|продлен\\S*|длинн\\S*|длительн\\S*|нпх',
  mixed: 'mix|mixed|premix|novomix|mixtard|humulin|novolin|микс|новомикс|хумулин',
  bolus: 'bolus|болюс\\S*',
  insulin: 'insulin|dos(?:es?|age)|injections?|инсулина?|доз[аы]|укол',
  breadUnits: 'bread units?|bu|be|хе|хлебн\\S* ед\\S*',
  dosing: 'acting|delivered|volume|injected|given|taken|u [123]00|деиствия',
  units: 'units?|i?u|ie|ед|единиц\\S*',
  carbs: 'carbs?|carbohydrates?|cho|ch|kh|kohlenhydrate|угл|углевод\\S*',
  grams: 'grams?|gr?|гр?|грамм\\S*',
  eating: 'bwz|input|intake|eaten|consumed|съедено',
  glucoseUnit: 'mg ?dl|mmol(?: l)?|мг дл|ммоль(?: л)?',
  glucose:
    '(?:blood)?(?:glu[ck]os[ea]|sugars?)|glyc[a]?emi[ae]|glicemia|glu?c|glu|b[gs]l?|bgvalue|smbg|blutzucker|bz|сахар[а]?|глюкоз[аы]|гликеми[яи]|ск|гк',
  sensor: 'cgms?|sgv?|egv|sensor|historic|libre|dexcom|сенсор\\S*',
  reading: 'readings?|замер\\S*|измерени\\S*|показани\\S*',
  testing:
    'blood|measured|measurement|check|test|meter|glucometer|manual|finger|(?:finger)?(?:stick|prick)|strip|udt|кров[иь]|глюкометр\\S*',
  value: 'values?|levels?|results?|amount|уровень|значение|результат|количество|кол во',
  date: 'date|day|datum|fecha|data|дата|день|число',
  time: 'time(?: ?stamp)?|datetime|hour|clock|when|zeit\\S*|uhrzeit|hora|heure|ora|tijd|tid|время|час',
  timeDetail: 'local|display|device|start|formatted|utc|gmt|(?:[dhmsy]{2,4} ?)+',
  number: '[1-9]',
  filler: 'the|of|in|at|and|for|with|my|и|в|на|по|с',
};

export type Word = keyof typeof VOCABULARY | 'brand' | 'unknown';

export const WHEN = Object.keys(WHEN_WORDS) as Word[];
export const MEALS: Word[] = ['breakfast', 'lunch', 'dinner'];
export const DETAILS: Word[] = [...WHEN, 'food', 'number', 'value'];
export const DOSE_WORDS: Word[] = ['insulin', 'units', 'bolus', 'rapid', 'basal', 'mixed', 'brand'];
export const READING_WORDS: Word[] = ['glucose', 'glucoseUnit', 'reading', 'sensor'];

/** The kinds of word that a name has, each with its text. */
export type Name = Map<Word, string>;

const wholeWords = (pattern: string): RegExp => new RegExp(` (?:${pattern})(?= )`, 'g');
const spaced = (text: string): string =>
  wordsOf(text.replace(/[%#]/g, ' unknown '))
    .replace(/([^\d ])(\d)/g, '$1 $2')
    .replace(/(\d)([^\d ])/g, '$1 $2');

let patterns: { brands: (InsulinLabel & { pattern: RegExp })[]; words: [Word, RegExp][] } | undefined;

function compile(): NonNullable<typeof patterns> {
  const spellings = insulins.flatMap(({ spellings, kind }) =>
    spellings.map((name) => {
      // "NovoRapid" is also written "Novorapid", and "Insulin glargine" just "glargine".
      const words = spaced(name).replace(/ (?:insulin|инсулин) (?!nph|нпх)|^ (?=nph)/, ' ');
      return {
        name,
        kind: kind as InsulinKind | null,
        pattern: wholeWords(words.trim().replace(/ /g, ' ?')),
      };
    }),
  );
  return {
    // Longest first, because Humalog Mix 25 is no Humalog.
    brands: spellings.sort((one, other) => other.pattern.source.length - one.pattern.source.length),
    words: Object.entries(VOCABULARY).map(([word, pattern]) => [word as Word, wholeWords(pattern)]),
  };
}

/** Sorts the words of a column's name or a row's label. Any that the vocabulary lacks are `unknown`. */
export function readName(text: string): Name {
  const name: Name = new Map();
  let rest = spaced(text)
    .replace(/ (pre|post)(?=meal|prandial|breakfast|lunch|dinner|bed)/g, ' $1 ')
    .replace(/ fb[gs](?= )/, ' fasting bg')
    .replace(/ (?:pp|ppb?[gs])(?= )/, ' after bg');
  function take(word: Word, pattern: RegExp, spelling?: string): boolean {
    const [found] = rest.match(pattern) ?? [];
    if (found) name.set(word, spelling ?? found.trim());
    if (found) rest = rest.replace(pattern, '');
    return found !== undefined;
  }

  const { brands, words } = (patterns ??= compile());
  for (const brand of brands)
    if (take('brand', brand.pattern, brand.name)) name.set(brand.kind ?? 'mixed', '');
  for (const [word, pattern] of words) take(word, pattern);
  return rest.trim() ? name.set('unknown', rest.trim()) : name;
}

export const hasAny = (name: Name, ...words: Word[]): boolean => words.some((word) => name.has(word));

export const hasOnly = (name: Name, ...words: Word[]): boolean =>
  Array.from(name.keys()).every((word) => word === 'filler' || words.includes(word));

/** Null unless the name speaks of exactly one kind of insulin. */
export function kindOf(name: Name): InsulinKind | null {
  const [isRapid, isBasal] = [hasAny(name, 'rapid', 'bolus'), name.has('basal')];
  if (isRapid === isBasal || name.has('mixed')) return null;
  return isRapid ? 'rapid' : 'basal';
}

/** The insulin of the bundled list that a text names. */
export function brandIn(text: string): InsulinLabel | undefined {
  const name = readName(text);
  return patterns!.brands.find((brand) => brand.name === name.get('brand') && brand.kind === kindOf(name));
}

/** A bare "before" or "after" is about a meal. "Before exercise" is not, and "Non-fasting" names no context. */
export function contextOf(name: Name): Context | undefined {
  if (/ (?:no[nt]|не) /.test(` ${name.get('unknown')} `)) return undefined;
  const isPlain = !name.has('unknown');
  const part = (['fasting', 'bedtime'] as const).find((word) => name.has(word));
  if (part || (isPlain && name.has('night'))) return part ?? 'night';
  const [isBefore, isAfter] = [name.has('before'), hasAny(name, 'after', 'later')];
  if (isBefore === isAfter || !(isPlain || hasAny(name, 'food', ...MEALS))) return undefined;
  return isBefore ? 'beforeMeal' : 'afterMeal';
}

/** Null for an empty cell, and undefined for one that names no context. Slow for any other, so memoize it. */
export function contextIn(cell: string | undefined): Context | null | undefined {
  const text = textIn(cell);
  if (!text || CONTEXTS.includes(text as Context)) return (text as Context) || null;
  return /^(?:other|другое)$/i.test(text) ? 'other' : contextOf(readName(text));
}
