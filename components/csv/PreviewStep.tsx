import type { ReactElement } from 'react';
import { View } from 'react-native';
import { daysName } from '@/lib/domain/charts/wording';
import { canChooseOrder } from '@/lib/domain/csv/dateOrder';
import { describeExisting, describeLeftovers } from '@/lib/domain/csv/report';
import { entryWords, joinWords } from '@/lib/domain/diary/words';
import type { EntryValues } from '@/lib/domain/entry';
import { isolate } from '@/lib/domain/format';
import { dayOf } from '@/lib/domain/time';
import { useWording } from '@/lib/hooks/core/contexts';
import { goBack } from '@/lib/hooks/core/navigation';
import {
  markedColumns,
  openQuestion,
  type Preview,
  type ReadFile,
  showColumns,
  startImport,
} from '@/lib/hooks/csv/import';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { type Figure, Figures } from '../ui/Figures';
import { Screen } from '../ui/Screen';
import { Caption, Text } from '../ui/Text';
import { describeTimings } from './columnWords';
import { DateOrderQuestion, InsulinQuestions } from './PreviewQuestions';

function Sample({ entry, medications }: { entry: EntryValues } & Pick<Preview, 'medications'>): ReactElement {
  const { t, format } = useWording();
  const { glucose, context, carbs, insulin } = entryWords(entry, { t, format, medications });
  return (
    <View accessible>
      <Caption figures>{`${format.date(dayOf(entry), 'dayMonthYear')}, ${format.time(entry)}`}</Caption>
      <Text bold>{joinWords([glucose, context, carbs, insulin.trim()]) || t('csv.preview.diaryNote')}</Text>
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
  const { contents, table } = read;
  const { report, span, added, whole, samples, medications } = preview;
  const question = openQuestion(read)?.reason;
  if (question === 'dateOrderNeeded') {
    return (
      <Screen title={t('csv.preview.title')} onBack={goBack}>
        <DateOrderQuestion read={read} />
      </Screen>
    );
  }

  function figureOf(name: keyof typeof added, value = format.count(added[name])): Figure {
    const label = t(`csv.preview.${name}`);
    return { label, value, spoken: `${label}: ${value}` };
  }
  // Makes a misread column plain to see, such as a pump's rate taken for 288 doses a day.
  const averageDay = (['readings', 'carbs', 'doses', 'units'] as const).map((name) => {
    const average = whole[name] / contents.days.size;
    if (name === 'carbs') return figureOf(name, format.carbsWithUnit(Math.round(average)));
    return figureOf(name, format.number(Number(average.toFixed(average < 10 ? 1 : 0))));
  });
  const counts = (['readings', 'meals', 'doses', 'notes'] as const).map((name) => figureOf(name));

  const footer = span && (
    <>
      {question && (
        <Text size="small" bold className="px-1">
          {t('csv.preview.answerFirst')}
        </Text>
      )}
      <Button label={t('csv.preview.confirm')} disabled={!!question} onPress={() => startImport(read)} />
    </>
  );

  return (
    <Screen title={t('csv.preview.title')} onBack={goBack} footer={footer}>
      {canChooseOrder(contents.dates) && <DateOrderQuestion read={read} />}
      <Card testID="import-preview" title={t(`csv.sources.${contents.layout.source}`)}>
        <View>
          <Text>{span ? daysName(format, span) : t('csv.preview.nothingRead')}</Text>
          <Caption>{t('csv.preview.unit', { unit: t(`common.glucoseUnit.${report.glucoseUnit}`) })}</Caption>
        </View>
        {span && <Text bold>{t(report.imported > 0 ? 'csv.preview.new' : 'csv.preview.nothingNew')}</Text>}
        {report.imported > 0 && <Figures figures={counts} />}
        {!table.layout && (
          <Button look="outline" label={t('csv.columns.change')} onPress={() => showColumns(read)} />
        )}
      </Card>
      {span && (
        <Card testID="average-day" title={t('csv.preview.averageDay')}>
          <Figures figures={averageDay} />
        </Card>
      )}
      {!contents.isOwn && contents.insulins.size > 0 && <InsulinQuestions read={read} />}
      <Lines title={t('csv.preview.times')} lines={describeTimings({ t, format }, markedColumns(read))} />
      {samples.length > 0 && (
        <Card title={t('csv.preview.samples')}>
          {samples.map((entry, index) => (
            <Sample key={index} entry={entry} medications={medications} />
          ))}
        </Card>
      )}
      <Lines title={t('csv.preview.existing')} lines={describeExisting(t, format, report)} />
      <Lines title={t('csv.preview.leftOut')} lines={describeLeftovers(t, format, report)} />
    </Screen>
  );
}
