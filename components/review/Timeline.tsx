import type { ReactElement } from 'react';
import type { PeriodSpan } from '@/lib/domain/charts/period';
import { type DayRecords, timelineChart } from '@/lib/domain/charts/timeline';
import { useMedications } from '@/lib/hooks/core/contexts';
import { useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { useDayRecords, useTimeZone } from '@/lib/hooks/review/records';
import { useCanvas } from '../charts/canvas';
import { ChartCard } from '../charts/ChartCard';
import { Loaded } from '../ui/Loaded';

interface CardProps {
  records: DayRecords;
  /** The width inside the card's padding. */
  width: number;
  /** For a screen that is itself headed "Timeline". */
  title?: string;
}

export function TimelineCard({ records, width, title }: CardProps): ReactElement {
  const chart = timelineChart(records, useMedications(), useCanvas(width), useTimeZone());
  const openEditor = useOpenEditor();
  return (
    <ChartCard
      testID="timeline"
      chart={chart && { ...chart, title: title ?? chart.title }}
      onOpen={(to) => ('entryId' in to || 'noteId' in to) && openEditor(to)}
    />
  );
}

/** For a span of one day, or the last 24 hours. */
export function Timeline({ span, width }: { span: PeriodSpan; width: number }): ReactElement {
  return (
    <Loaded query={useDayRecords(span)}>
      {(records) => <TimelineCard records={records} width={width} />}
    </Loaded>
  );
}
