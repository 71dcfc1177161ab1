import { index } from 'd3-array';
import type { ReactElement } from 'react';
import { dateOrderOf } from '@/lib/domain/csv/dateOrder';
import { DATE_ORDERS } from '@/lib/domain/csv/dates';
import { type InsulinChoice, insulinKey, insulinOptions, newInsulinNames } from '@/lib/domain/csv/insulins';
import type { InsulinLabel } from '@/lib/domain/csv/layouts/layout';
import { daysName } from '@/lib/domain/charts/wording';
import { isolate } from '@/lib/domain/format';
import { useMedications, useWording } from '@/lib/hooks/core/contexts';
import { chooseInsulin, type ReadFile, startPreview } from '@/lib/hooks/csv/import';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';

/** Each order is offered with the dates that it would give, which people know better than their file's format. */
export function DateOrderQuestion({ read }: { read: ReadFile }): ReactElement {
  const { t, format } = useWording();
  const options = DATE_ORDERS.map((value) => {
    const { span } = read.contents.dates[value];
    const dates = span ? daysName(format, span) : t('csv.preview.noDates');
    return { value, label: t(`csv.preview.${value}`, { span: dates }) };
  });
  return (
    <Card>
      <ChipGroup
        label={t('csv.preview.dateOrder')}
        options={options}
        value={dateOrderOf(read.contents.dates, read.answers.dateOrder)}
        onChange={(dateOrder) => startPreview(read, { dateOrder })}
      />
    </Card>
  );
}

const keyOf = (choice: InsulinChoice): string => (choice ? insulinKey(choice) : '');

export function InsulinQuestions({ read }: { read: ReadFile }): ReactElement {
  const { t, format } = useWording();
  const medications = useMedications();
  const newNames = newInsulinNames(t);

  function titleOf({ name, kind, doses }: InsulinLabel & { doses: number }): string {
    const number = format.count(doses);
    return name || !kind
      ? t('csv.preview.namedDoses', { name: isolate(name), number })
      : t(`csv.preview.${kind}Doses`, { number });
  }

  function nameOf(choice: InsulinChoice): string {
    if (!choice) return t('csv.preview.leaveOut');
    const exists = medications.some((one) => insulinKey(one) === insulinKey(choice));
    const kind = t(`common.kind.${choice.kind}`).toLowerCase();
    const name = isolate(choice.name);
    const full = choice.name === newNames[choice.kind] ? name : t('csv.preview.insulin', { name, kind });
    return exists ? full : t('csv.preview.newInsulin', { name: full });
  }

  return (
    <Card title={t('csv.preview.whichInsulin')}>
      {Array.from(read.contents.insulins, ([key, label]) => {
        const choices = index([...insulinOptions(label, medications, newNames), null], keyOf);
        const chosen = read.answers.insulins[key];
        return (
          <ChipGroup
            key={key}
            label={titleOf(label)}
            options={Array.from(choices, ([value, choice]) => ({ value, label: nameOf(choice) }))}
            value={chosen === undefined ? null : keyOf(chosen)}
            onChange={(value) => chooseInsulin(key, choices.get(value)!)}
          />
        );
      })}
    </Card>
  );
}
