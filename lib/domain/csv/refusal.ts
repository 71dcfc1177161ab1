import type { CustomTypeOptions } from 'i18next';

/** Causes and reasons are named by their messages. */
export type CsvTexts = CustomTypeOptions['resources']['translation']['csv'];

/** A fault of the whole file, so nothing is imported. `details` fill in the user's message. */
export class CsvRefusal extends Error {
  constructor(
    readonly reason: keyof CsvTexts['refused'],
    readonly details: Record<string, string | number> = {},
  ) {
    super(reason);
  }
}
