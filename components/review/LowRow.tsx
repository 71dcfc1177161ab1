import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Canvas } from '@/lib/domain/charts/drawing';
import { joinWords } from '@/lib/domain/diary/words';
import type { Low } from '@/lib/domain/lows';
import { type LeadUpLine, leadUpLines, leadUpLineText, notesWithLow } from '@/lib/domain/review/leadUp';
import { lowTimes, lowWindow } from '@/lib/domain/review/lows';
import type { LowRecords } from '@/lib/domain/review/records';
import { AMOUNT_SIGNS, readingsInWindow, smallTrace } from '@/lib/domain/review/smallTrace';
import { useMedications } from '@/lib/hooks/core/contexts';
import { useToday } from '@/lib/hooks/core/now';
import { showLowTimeline } from '@/lib/hooks/review/navigation';
import { useTimeZone } from '@/lib/hooks/review/records';
import { Picture } from '../charts/Picture';
import { Pressable } from '../ui/Pressable';
import { Caption, Text } from '../ui/Text';
import { ROW_CARD, useIsCramped } from './ReviewPage';
import { RowHead } from './RowHead';

interface LineProps {
  line: LeadUpLine;
  canvas: Canvas;
  /** Under a trace, each amount has the sign that marks it there. */
  hasSigns: boolean;
}

function Line({ line: { moment, parts }, canvas: { format, width }, hasSigns }: LineProps): ReactElement {
  const isStacked = useIsCramped(width + 40);
  return (
    <View className={isStacked ? '' : 'flex-row items-baseline gap-2'}>
      <Caption figures>{format.time(moment)}</Caption>
      <Text size="small" className={isStacked ? '' : 'flex-1'}>
        {parts.flatMap(({ amount, text }, index) => [
          index > 0 && ' · ',
          hasSigns && amount && (
            <Text key={index} size="small" tone={amount}>{`${AMOUNT_SIGNS[amount]}\u00a0`}</Text>
          ),
          text,
        ])}
      </Text>
    </View>
  );
}

interface Props {
  low: Low;
  records: LowRecords;
  canvas: Canvas;
}

export function LowRow({ low, records, canvas }: Props): ReactElement {
  const { t, format } = canvas;
  const medications = useMedications();
  const { mgdl } = low.lowest;
  const date = format.dayName(low.day, useToday());
  const times = lowTimes(canvas, low, useTimeZone());
  const range = format.rangeName(format.range(mgdl));
  const lowest = t('review.lows.lowest', { glucose: format.glucoseWithUnit(mgdl) });
  const notes = notesWithLow(low, records.loggedAround);
  const lines = leadUpLines(canvas, low, records.loggedAround, medications);
  const heading = t(lines.length > 0 ? 'review.lows.before' : 'review.lows.nothingBefore');
  const window = lowWindow(low);
  const hasTrace = readingsInWindow(records.around, window).mgdl.length > 1;
  const spokenLines = lines.map((line) => leadUpLineText(canvas, line));
  return (
    <Pressable
      role="button"
      testID="low"
      aria-label={joinWords([`${date}, ${times}, ${lowest}, ${range}`, notes, heading, ...spokenLines], '. ')}
      accessibilityHint={t('review.opensTimeline')}
      onPress={() => showLowTimeline(low)}
      className={ROW_CARD}
    >
      <RowHead title={date} details={times} mgdl={mgdl} />
      {notes !== '' && <Text size="small">{notes}</Text>}
      {hasTrace && <Picture drawing={smallTrace(records, window, medications, canvas)} />}
      <Caption>{heading}</Caption>
      {lines.map((line) => (
        <Line key={line.moment.atMs} line={line} canvas={canvas} hasSigns={hasTrace} />
      ))}
    </Pressable>
  );
}
