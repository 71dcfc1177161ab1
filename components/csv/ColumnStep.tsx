import { Fragment, type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { AMOUNTS, type Meaning, MEANINGS } from '@/lib/domain/csv/columns';
import { problemOf } from '@/lib/domain/csv/proposal';
import { markColumns, type MarkedColumn, type Timing, timingOptions } from '@/lib/domain/csv/timings';
import { joinWords } from '@/lib/domain/diary/words';
import { useWording } from '@/lib/hooks/core/contexts';
import { goBack } from '@/lib/hooks/core/navigation';
import { markedColumns, type OpenedFile, showColumns, startPreview } from '@/lib/hooks/csv/import';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Problem } from '../ui/Problem';
import { Divider } from '../ui/Rows';
import { Screen } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { Caption, Text } from '../ui/Text';
import { firstValues, isAssumed, timingLabel, titleOf } from './columnWords';

const isAmount = ({ meaning }: MarkedColumn): boolean => AMOUNTS.includes(meaning!);
const lacksTime = (column: MarkedColumn): boolean => isAmount(column) && column.timing === null;

interface ColumnProps {
  column: MarkedColumn;
  columns: MarkedColumn[];
}

function ColumnRow({ column, columns, onPress }: ColumnProps & { onPress(): void }): ReactElement {
  const wording = useWording();
  const [{ t }, { meaning, timing }] = [wording, column];
  const [title, holds] = [titleOf(t, column), t(meaning ? `csv.meanings.${meaning}` : 'csv.columns.choose')];
  const tone = meaning === 'none' ? 'muted' : meaning ? 'accent' : 'low';
  const when = lacksTime(column)
    ? columns.every((one) => one.meaning) && t('csv.columns.chooseTime')
    : isAssumed(column, columns) && timingLabel(wording, timing!, column, columns);
  return (
    <Pressable
      role="button"
      aria-label={joinWords([`${title}: ${holds}`, when], '. ')}
      accessibilityHint={column.values[0]}
      onPress={onPress}
      className="min-h-control justify-center gap-0.5 px-3 py-1.5 active:bg-well"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text bold className="max-w-full">
          {title}
        </Text>
        <View className="max-w-full flex-row items-center gap-0.5">
          <Text bold={meaning !== 'none'} tone={tone} className="shrink">
            {holds}
          </Text>
          <Icon name="chevron-down" tone="muted" size={18} />
        </View>
      </View>
      <Caption>{firstValues(t, column)}</Caption>
      {when && (
        <Text size="small" bold tone={timing ? 'accent' : 'low'}>
          {when}
        </Text>
      )}
    </Pressable>
  );
}

function ColumnSheet(props: ColumnProps & { opened: OpenedFile; onClose(): void }): ReactElement {
  const { column, columns, opened, onClose } = props;
  const wording = useWording();
  const [{ t }, { answers }] = [wording, opened];
  const timings = timingOptions(column, columns);

  function setMeaning(meaning: Meaning): void {
    const meanings = answers.columns!.map((other, place) => (place === column.place ? meaning : other));
    showColumns(opened, { columns: meanings });
    if (!lacksTime(markColumns(columns, meanings, answers.timings)[column.place]!)) onClose();
  }

  function setTiming(timing: Timing): void {
    showColumns(opened, { timings: { ...answers.timings, [column.place]: timing } });
    onClose();
  }

  const whenChoice = isAmount(column) && (
    <ChipGroup
      label={t('csv.columns.when')}
      options={timings.map((value) => ({ value, label: timingLabel(wording, value, column, columns) }))}
      value={timings.find((timing) => `${timing}` === `${column.timing}`) ?? null}
      onChange={setTiming}
    />
  );
  return (
    // Keyed, so that the question of time scrolls into view when a new meaning raises it.
    <Sheet key={String(lacksTime(column))} title={titleOf(t, column)} onClose={onClose}>
      <Caption>{firstValues(t, column)}</Caption>
      {lacksTime(column) && whenChoice}
      <ChipGroup
        label={t('csv.columns.holds')}
        options={MEANINGS.map((value) => ({ value, label: t(`csv.meanings.${value}`) }))}
        value={column.meaning}
        onChange={setMeaning}
      />
      {!lacksTime(column) && whenChoice}
    </Sheet>
  );
}

/** What each column of an unknown table holds, for the user to confirm or correct. */
export function ColumnStep({ opened }: { opened: OpenedFile }): ReactElement {
  const { t } = useWording();
  const [openPlace, setOpenPlace] = useState(-1);
  const columns = useMemo(() => markedColumns(opened), [opened]);
  const [open, problem] = [columns[openPlace], problemOf(columns)];
  const listed = columns.filter(({ title, values }) => title || values.length > 0);
  const next = (
    <Button label={t('csv.columns.continue')} disabled={!!problem} onPress={() => startPreview(opened)} />
  );

  return (
    <Screen title={t('csv.columns.title')} onBack={goBack} footer={next}>
      <View className="px-1">
        {problem && <Problem text={t(`csv.refused.${problem.reason}`, { replace: problem.details })} />}
        {!problem && <Text tone="muted">{t('csv.columns.help')}</Text>}
      </View>
      <Card flush>
        {listed.map((column, index) => (
          <Fragment key={column.place}>
            {index > 0 && <Divider />}
            <ColumnRow column={column} columns={columns} onPress={() => setOpenPlace(column.place)} />
          </Fragment>
        ))}
      </Card>
      {open && (
        <ColumnSheet column={open} columns={columns} opened={opened} onClose={() => setOpenPlace(-1)} />
      )}
    </Screen>
  );
}
