import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { columnsOf, lackOf, MEANINGS } from '@/lib/domain/csv/meanings';
import { isolate } from '@/lib/domain/format';
import { type OpenedFile, useImportCsv } from '@/lib/hooks/csv/import';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Problem } from '../ui/Problem';
import { Divider } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { StepPage } from './StepPage';

const VALUES_SHOWN = 3;
const LONGEST_VALUE = 40;

const shortened = (text: string): string =>
  isolate(text.length > LONGEST_VALUE ? `${text.slice(0, LONGEST_VALUE)}…` : text).replace(/\s+/g, ' ');

/** What each column of an unknown table holds, for the user to confirm or correct. */
export function ColumnStep({ opened }: { opened: OpenedFile }): ReactElement {
  const { t } = useTranslation();
  const { setColumn, confirmColumns } = useImportCsv();
  const [openPlace, setOpenPlace] = useState<number | null>(null);
  const meanings = opened.answers.columns!;
  const lack = lackOf(meanings);
  const columns = columnsOf(opened.table.header, opened.table.rows).map(({ name, values }, place) => ({
    place,
    isEmpty: !name && values.length === 0,
    name: shortened(name) || t('csv.columns.unnamed', { number: place + 1 }),
    values: [...new Set(values)].slice(0, VALUES_SHOWN).map(shortened).join(' · ') || t('csv.columns.empty'),
    meaning: meanings[place]!,
  }));
  const open = openPlace === null ? undefined : columns[openPlace];

  const footer = (
    <>
      {lack && <Problem text={t(`csv.columns.${lack}`)} />}
      <Button
        label={t('csv.columns.continue')}
        disabled={lack !== null}
        onPress={() => confirmColumns(opened)}
      />
    </>
  );

  return (
    <StepPage title={t('csv.columns.title')} footer={footer}>
      <Text tone="muted" className="px-1">
        {t('csv.columns.help')}
      </Text>
      <Card flush>
        {columns
          .filter(({ isEmpty }) => !isEmpty)
          .map(({ place, name, values, meaning }, index) => (
            <Fragment key={place}>
              {index > 0 && <Divider />}
              <Pressable
                role="button"
                aria-label={`${name}: ${t(`csv.meanings.${meaning}`)}`}
                accessibilityHint={values}
                onPress={() => setOpenPlace(place)}
                className="min-h-control justify-center gap-0.5 px-3 py-1.5 active:bg-well"
              >
                <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                  <Text bold className="max-w-full">
                    {name}
                  </Text>
                  <View className="max-w-full flex-row items-center gap-0.5">
                    <Text
                      bold={meaning !== 'none'}
                      tone={meaning === 'none' ? 'muted' : 'accent'}
                      className="shrink"
                    >
                      {t(`csv.meanings.${meaning}`)}
                    </Text>
                    <Icon name="chevron-down" tone="muted" size={18} />
                  </View>
                </View>
                <Text size="small" tone="muted">
                  {values}
                </Text>
              </Pressable>
            </Fragment>
          ))}
      </Card>
      {open && (
        <Sheet title={open.name} onClose={() => setOpenPlace(null)}>
          <Text size="small" tone="muted">
            {open.values}
          </Text>
          <ChipGroup
            label={t('csv.columns.holds')}
            options={MEANINGS.map((value) => ({ value, label: t(`csv.meanings.${value}`) }))}
            value={open.meaning}
            onChange={(meaning) => {
              setColumn(opened, open.place, meaning);
              setOpenPlace(null);
            }}
          />
        </Sheet>
      )}
    </StepPage>
  );
}
