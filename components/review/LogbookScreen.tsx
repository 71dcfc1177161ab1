import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type PartFigures, withSource } from '@/lib/domain/charts/review';
import { BLANK, partHours, partLows, partName } from '@/lib/domain/charts/wording';
import { DAY_PARTS, type DayPart } from '@/lib/domain/dayParts';
import type { Wording } from '@/lib/domain/format';
import { INSULIN_KINDS } from '@/lib/domain/medication';
import { type LogbookCell, logbookOf, startingMinute } from '@/lib/domain/review/logbook';
import { lowCount } from '@/lib/domain/review/lows';
import type { PeriodRecords, ReviewedRecords } from '@/lib/domain/review/records';
import { AMOUNT_SIGNS } from '@/lib/domain/review/smallTrace';
import { dayOf, HOUR_MS, wallMsOf } from '@/lib/domain/time';
import { useChosenSource } from '@/lib/hooks/charts/period';
import { useMedications, useWording } from '@/lib/hooks/core/contexts';
import { useNow } from '@/lib/hooks/core/now';
import { showEntries } from '@/lib/hooks/diary/navigation';
import { useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { usePeriodRecords, useTimeZone } from '@/lib/hooks/review/records';
import { useTextScale } from '@/lib/platform/textScale';
import { RangeBar } from '../charts/RangeBar';
import { SourceSwitch } from '../charts/SourceSwitch';
import { Card } from '../ui/Card';
import { Caption, Text } from '../ui/Text';
import { GridRow, ListDay, type LogbookTools, MarkedValue } from './LogbookRow';
import { PeriodPage, SummaryAndList, useColumns } from './ReviewPage';

/** Widths are at normal text size. Where its cells would be narrower, the grid becomes a list. */
const CELL_WIDTH = { usual: 51, forMmolMeans: 57 };
const DAY_WIDTH = 60;
/** From this width a column holds its part's name. A narrower one is headed by its hours. */
const NAMED_COLUMN_WIDTH = 58;

function partSpoken(wording: Wording, { part, statistics, lowCount: lows }: PartFigures): string {
  const { t, format } = wording;
  const mean = statistics
    ? t('review.days.mean', { glucose: format.glucoseWithUnit(statistics.meanMgdl) })
    : t('review.logbook.noReadings');
  return `${partName(wording, part)}: ${mean}, ${lowCount(wording, lows)}`;
}

interface HeadsProps {
  parts: PartFigures[];
  dayWidth: number;
  hasNames: boolean;
}

function ColumnHeads({ parts, dayWidth, hasNames }: HeadsProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  return (
    <View testID="logbook-head" className="flex-row items-end rounded-t-lg border-b border-edge bg-card py-1">
      <Text aria-hidden size="small" tone="muted" className="text-center" style={{ width: dayWidth }}>
        {`${t('review.logbook.meanShort')}\n${t('review.logbook.lowsShort')}`}
      </Text>
      {parts.map((figures) => {
        const { part, statistics, lowCount: lows } = figures;
        return (
          <View
            key={part}
            accessible
            role="group"
            aria-label={partSpoken(wording, figures)}
            className="flex-1 basis-0"
          >
            <Caption className="pb-0.5 text-center">
              {hasNames ? partName(wording, part) : partHours(wording, part)}
            </Caption>
            <Text size="small" bold className="text-center">
              {statistics ? format.glucose(statistics.meanMgdl) : BLANK}
            </Text>
            <Text size="small" bold={lows > 0} tone={lows > 0 ? 'low' : 'muted'} className="text-center">
              {partLows(format, figures)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function PartMeans({ parts }: { parts: PartFigures[] }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  return (
    <Card testID="logbook-means" title={t('review.logbook.means')}>
      {parts.map((figures) => {
        const { part, statistics, lowCount: lows } = figures;
        if (!statistics && lows === 0) return null;
        return (
          <View key={part} accessible role="group" aria-label={partSpoken(wording, figures)}>
            <Caption>{`${partName(wording, part)}, ${partHours(wording, part)}`}</Caption>
            <Text>
              <Text bold>{statistics ? format.glucose(statistics.meanMgdl) : BLANK}</Text>
              {lows > 0 && ` · ${lowCount(wording, lows)}`}
            </Text>
            {statistics && <RangeBar counts={statistics.rangeWeights} className="mt-0.5 h-[8px]" />}
          </View>
        );
      })}
    </Card>
  );
}

/** Explains only the signs that the period uses. A screen reader hears each cell in words instead. */
function Key({ records, isGrid }: { records: PeriodRecords; isGrid: boolean }): ReactElement {
  const { t, format } = useWording();
  const hasSensor = records.series.isSensor.includes(1);
  const hasDoses = records.entriesAround.some(({ insulinUnits }) => insulinUnits !== null);
  const hasMisses =
    isGrid &&
    records.entriesAround.some(
      ({ glucoseMgdl, context }) => glucoseMgdl && format.targetMiss(glucoseMgdl, context),
    );
  const words = [
    t('review.logbook.key.very'),
    ...(hasMisses ? [t('review.logbook.key.miss')] : []),
    ...(hasSensor ? [t('review.logbook.key.mean'), t('review.logbook.key.continued')] : []),
  ];
  return (
    <View aria-hidden className="flex-row flex-wrap items-center justify-center gap-x-1.5 px-2 py-0.5">
      <Caption>{format.glucoseUnitName}</Caption>
      <MarkedValue text={format.rangeName('high')} range="high" />
      <MarkedValue text={format.rangeName('low')} range="low" />
      {words.map((text) => (
        <Text key={text} size="small" tone="muted" className="max-w-full">
          {text}
        </Text>
      ))}
      {isGrid &&
        hasDoses &&
        INSULIN_KINDS.map((kind) => (
          <Text key={kind} size="small" tone="muted">
            <Text size="small" tone={kind}>
              {AMOUNT_SIGNS[kind]}
            </Text>
            {` ${t(`review.logbook.key.${kind}`)}`}
          </Text>
        ))}
    </View>
  );
}

function Logbook({ records }: { records: ReviewedRecords }): ReactElement {
  const wording = useWording();
  const columns = useColumns(0.36);
  const scale = useTextScale();
  const timeZone = useTimeZone();
  const openEditor = useOpenEditor();
  // Parts of the day start on the hour, so the list need not render each minute.
  const hourMs = useNow((now) => now.atMs - (wallMsOf(now) % HOUR_MS));
  const offsetMin = useNow((now) => now.offsetMin);
  const medications = useMedications();
  const { parts, series, source, other } = withSource(records.review, useChosenSource());
  const shown = { ...records, series };
  const now = { atMs: hourMs, offsetMin };
  const logbook = logbookOf(shown, medications, now);

  const dayWidth = DAY_WIDTH * scale;
  const cellRoom = (columns.listWidth - dayWidth) / parts.length / scale;
  const hasMmolMeans = wording.format.glucoseUnit === 'mmol' && series.isSensor.includes(1);
  const isGrid = cellRoom >= CELL_WIDTH[hasMmolMeans ? 'forMmolMeans' : 'usual'];
  const Row = isGrid ? GridRow : ListDay;
  const tools: LogbookTools = {
    ...wording,
    logbook,
    dayWidth,
    today: dayOf(now),
    timeZone,
    partNames: Object.fromEntries(DAY_PARTS.map((part) => [part, partName(wording, part)])) as Record<
      DayPart,
      string
    >,
    openNote: ({ id }) => openEditor({ noteId: id }),
    openCell(cell: LogbookCell) {
      if (cell.state === 'filled') showEntries(cell.day, cell.part);
      else openEditor({ day: cell.day, minuteOfDay: startingMinute(cell, useNow.getState()) });
    },
  };

  const sourceSwitch = other && (
    <View className="gap-0.5">
      <SourceSwitch source={source} />
      {records.lows.length > 0 && (
        <Caption className="text-center">{wording.t('review.logbook.bothSources')}</Caption>
      )}
    </View>
  );
  const key = <Key records={shown} isGrid={isGrid} />;
  const fillsScreen = isGrid && !columns.isWide;
  const hasNames = cellRoom >= NAMED_COLUMN_WIDTH;
  return (
    <SummaryAndList
      columns={columns}
      summary={
        !fillsScreen && (
          <>
            {sourceSwitch}
            {series.mgdl.length > 0 && <PartMeans parts={parts} />}
            {key}
          </>
        )
      }
      above={
        isGrid && (
          <>
            {fillsScreen && other && <View className="px-2 pb-1">{sourceSwitch}</View>}
            <ColumnHeads parts={parts} dayWidth={dayWidth} hasNames={hasNames} />
          </>
        )
      }
      below={fillsScreen && key}
      firstRows={isGrid ? 10 : 1}
      items={logbook.days}
      keyOf={(day) => String(day)}
      row={(item) => <Row day={item} tools={tools} />}
    />
  );
}

export function LogbookScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PeriodPage title={t('review.logbook.title')} query={usePeriodRecords()}>
      {(records) => <Logbook records={records} />}
    </PeriodPage>
  );
}
