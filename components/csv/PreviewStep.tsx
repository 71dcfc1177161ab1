import type { ReactElement } from 'react';
import { View } from 'react-native';
import { canChooseOrder } from '@/lib/domain/csv/dateOrder';
import { daysName } from '@/lib/domain/charts/wording';
import { describeExisting, describeLeftovers } from '@/lib/domain/csv/report';
import { entryWords, joinWords } from '@/lib/domain/diary/words';
import type { EntryValues } from '@/lib/domain/entry';
import { isolate } from '@/lib/domain/format';
import type { Medication } from '@/lib/domain/medication';
import { hasNumbers } from '@/lib/domain/sameEntry';
import { dayOf } from '@/lib/domain/time';
import { useWording } from '@/lib/hooks/core/contexts';
import {
  markedColumns,
  openQuestion,
  type Preview,
  type ReadFile,
  showColumns,
  useImportCsv,
} from '@/lib/hooks/csv/import';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { type Figure, Figures } from '../ui/Figures';
import { Text } from '../ui/Text';
import { DateOrderQuestion, InsulinQuestions } from './PreviewQuestions';
import { StepPage } from './StepPage';
import { describeTimings } from './timingWords';

const COUNTS = ['readings', 'meals', 'doses', 'notes'] as const;

const figureOf = (label: string, value: string): Figure => ({ label, value, spoken: `${label}: ${value}` });

/** Makes a misread column plain to see, such as a pump's rate taken for 288 doses a day. */
function AverageDay({ day }: { day: Preview['averageDay'] }): ReactElement {
  const { readings, carbsGrams, doses, rapidUnits, basalUnits, otherUnits } = day;
  const { t, format } = useWording();
  const rounded = (value: number): string => format.number(Number(value.toFixed(value < 10 ? 1 : 0)));
  const figures = [
    figureOf(t('csv.preview.readings'), rounded(readings)),
    figureOf(t('csv.preview.carbs'), format.carbsWithUnit(Math.round(carbsGrams))),
    figureOf(t('csv.preview.doses'), rounded(doses)),
    figureOf(t('csv.preview.units'), rounded(rapidUnits + basalUnits + otherUnits)),
  ];
  return (
    <Card testID="average-day" title={t('csv.preview.averageDay')}>
      <Figures figures={figures} />
    </Card>
  );
}

function Sample({ entry, medications }: { entry: EntryValues; medications: Medication[] }): ReactElement {
  const { t, format } = useWording();
  const { glucose, context, carbs, insulin } = entryWords(entry, { t, format, medications });
  return (
    <View accessible>
      <Text size="small" tone="muted" figures>
        {`${format.date(dayOf(entry), 'dayMonthYear')}, ${format.time(entry)}`}
      </Text>
      <Text bold>
        {!hasNumbers(entry)
          ? t('csv.preview.diaryNote')
          : joinWords([glucose, context, carbs, insulin.trim()])}
      </Text>
      {entry.note !== '' && (
        <Text size="small" numberOfLines={3}>
          {isolate(entry.note)}
        </Text>
      )}
    </View>
  );
}

function Lines({ title, lines }: { title: string; lines: string[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Card title={title}>
      {lines.map((line) => (
        <Text key={line} size="small">
          {line}
        </Text>
      ))}
    </Card>
  );
}

/** What an import would add and leave out, and the questions that the file cannot answer. */
export function PreviewStep({ read, preview }: { read: ReadFile; preview: Preview }): ReactElement {
  const { t, format } = useWording();
  const { confirm } = useImportCsv();
  const { contents, table } = read;
  const { report, span, counts, samples, medications } = preview;
  const title = t('csv.preview.title');
  const question = openQuestion(read)?.reason;
  if (question === 'dateOrderNeeded') {
    return (
      <StepPage title={title}>
        <DateOrderQuestion read={read} />
      </StepPage>
    );
  }

  const figures = COUNTS.map((kind) => figureOf(t(`csv.preview.${kind}`), format.count(counts[kind])));

  const footer = span && (
    <>
      {question && (
        <Text size="small" bold className="px-1">
          {t('csv.preview.answerFirst')}
        </Text>
      )}
      <Button
        label={t('csv.preview.confirm')}
        disabled={question !== undefined}
        onPress={() => confirm(read)}
      />
    </>
  );

  return (
    <StepPage title={title} footer={footer}>
      {canChooseOrder(contents.dates) && <DateOrderQuestion read={read} />}
      <Card testID="import-preview" title={t(`csv.sources.${contents.layout.source}`)}>
        <View>
          <Text>{span ? daysName(format, span) : t('csv.preview.nothingRead')}</Text>
          <Text size="small" tone="muted">
            {t('csv.preview.unit', { unit: t(`common.glucoseUnit.${report.glucoseUnit}`) })}
          </Text>
        </View>
        {span && <Text bold>{t(report.imported > 0 ? 'csv.preview.new' : 'csv.preview.nothingNew')}</Text>}
        {report.imported > 0 && <Figures figures={figures} />}
        {!table.layout && (
          <Button look="outline" label={t('csv.columns.change')} onPress={() => showColumns(read)} />
        )}
      </Card>
      {span && <AverageDay day={preview.averageDay} />}
      {!contents.isOwn && contents.insulins.size > 0 && <InsulinQuestions read={read} />}
      <Lines title={t('csv.preview.times')} lines={describeTimings(t, format, markedColumns(read))} />
      {samples.length > 0 && (
        <Card title={t('csv.preview.samples')}>
          {samples.map((entry, index) => (
            <Sample key={index} entry={entry} medications={medications} />
          ))}
        </Card>
      )}
      <Lines title={t('csv.preview.existing')} lines={describeExisting(t, format, report)} />
      <Lines title={t('csv.preview.leftOut')} lines={describeLeftovers(t, format, report)} />
    </StepPage>
  );
}
