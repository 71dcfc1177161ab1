export type RefusalCause =
  | 'tooLarge'
  | 'empty'
  | 'workbook'
  | 'notUtf8'
  | 'noHeader'
  | 'repeatedColumn'
  | 'misnamedColumn'
  | 'brokenQuote'
  | 'ambiguousDates'
  | 'mixedDates'
  | 'glucoseInMmol'
  | 'tooManySkipped';

/** A fault of the whole file, so nothing is imported. `details` fill in the user's message. */
export class CsvRefusal extends Error {
  constructor(
    readonly reason: RefusalCause,
    readonly details: Record<string, string | number> = {},
  ) {
    super(reason);
  }
}
