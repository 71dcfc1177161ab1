import { amountName, AMOUNTS, amountText } from '../charts/amounts';
import { joinWords } from '../diary/words';
import type { Context } from '../entry';
import type { Formatter, Wording } from '../format';
import type { GlucoseRange } from '../glucose';
import type { TargetMiss } from '../targets';
import type { LogbookCell, LogbookRow } from './logbook';
import { excerpt, spokenGlucose } from './logged';
import { lowCount } from './lows';

/** One line of glucose in a cell. */
export interface CellValue {
  /** "65", "35!", "≈142" for a sensor's mean, or "…58" for a low that runs on into the cell. */
  text: string;
  range: GlucoseRange;
  isAfterMeal: boolean;
  /** Set where a reading in range misses its context's target. */
  miss: TargetMiss | null;
}

function valueOf(format: Formatter, mgdl: number, prefix = '', context: Context | null = null): CellValue {
  const range = format.range(mgdl);
  const suffix = range === 'veryLow' || range === 'veryHigh' ? '!' : '';
  return {
    text: `${prefix}${format.glucose(mgdl)}${suffix}`,
    range,
    isAfterMeal: context === 'afterMeal',
    miss: format.targetMiss(mgdl, context),
  };
}

export function cellValues(format: Formatter, { readings, meanMgdl, low }: LogbookCell): CellValue[] {
  if (meanMgdl === null) {
    return readings.map(({ mgdl, context }) => valueOf(format, mgdl, '', context));
  }
  const mean = valueOf(format, meanMgdl, '≈');
  return low ? [mean, valueOf(format, low.lowestMgdl, low.count === 0 ? '…' : '')] : [mean];
}

/** "Metformin 500 ×2 · Vitamin D". */
export function repeatedLinesText(lines: LogbookRow['repeatedLines']): string {
  return joinWords(lines.map(({ text, count }) => excerpt(text, 40) + (count > 1 ? `\u00a0×${count}` : '')));
}

/** The whole cell in words, for a screen reader. */
export function cellText(wording: Wording, cell: LogbookCell): string {
  const { t, format } = wording;
  const { readings, meanMgdl, low } = cell;
  const lowText =
    low &&
    t(low.count === 0 ? 'review.logbook.continued' : 'review.logbook.lowsDownTo', {
      lows: lowCount(wording, low.count),
      glucose: format.glucoseWithUnit(low.lowestMgdl),
    });
  return joinWords(
    [
      ...readings.map(({ mgdl, context }) =>
        joinWords([context && format.contextName(context), spokenGlucose(format, mgdl, context)], ' '),
      ),
      meanMgdl !== null && t('review.logbook.sensorMean', { glucose: spokenGlucose(format, meanMgdl) }),
      lowText,
      ...AMOUNTS.map((amount) => {
        const value = cell[amount];
        if (value === null) return null;
        const text = amountText(wording, amount, value);
        return amount === 'carbs' ? text : `${amountName(wording, amount)} ${text}`;
      }),
    ],
    '. ',
  );
}
