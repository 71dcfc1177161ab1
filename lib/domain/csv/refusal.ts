export type RefusalCause =
  | 'tooLarge'
  | 'empty'
  | 'workbook'
  | 'pdf'
  | 'notUtf8'
  | 'notDiary'
  | 'photo'
  | 'backup'
  | 'noDate'
  | 'noYear'
  | 'twoDates'
  | 'noAmPm'
  | 'noTime'
  | 'noValues'
  | 'repeatedColumn'
  | 'brokenQuote'
  | 'glucoseInMmol'
  | 'tooManySkipped'
  | 'tooManyEntries'
  | 'tooManyInsulins'
  | 'dateOrderNeeded'
  | 'insulinNeeded';

/** A fault of the whole file, so nothing is imported. `details` fill in the user's message. */
export class CsvRefusal extends Error {
  constructor(
    readonly reason: RefusalCause,
    readonly details: Record<string, string | number> = {},
  ) {
    super(reason);
  }
}
