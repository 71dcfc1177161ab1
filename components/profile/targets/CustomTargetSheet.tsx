import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Context } from '@/lib/domain/entry';
import {
  CUSTOM_LIMITS_MGDL,
  readTypedTarget,
  TARGET_ENDS,
  type TargetEnd,
} from '@/lib/domain/profile/customTarget';
import { type Target, under } from '@/lib/domain/targets';
import { useFormat } from '@/lib/hooks/core/contexts';
import { useSetCustomTarget } from '@/lib/hooks/profile/targets';
import { Button } from '../../ui/Button';
import { LabelledInput } from '../../ui/Input';
import { Problem } from '../../ui/Problem';
import { Sheet } from '../../ui/Sheet';
import { Caption } from '../../ui/Text';

const EXAMPLE_MGDL = 95;

interface Props {
  context: Context;
  stored?: Target;
  onClose(): void;
}

export function CustomTargetSheet({ context, stored, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const saving = useSetCustomTarget(context);
  const shown = (end: TargetEnd): string =>
    stored && !(stored.isUnder && end === 'lowMgdl') ? format.glucose(stored[end]) : '';
  const [typed, setTyped] = useState({ lowMgdl: shown('lowMgdl'), highMgdl: shown('highMgdl') });
  const [wasRefused, setWasRefused] = useState(false);
  const { target, problems } = readTypedTarget(typed, format.glucoseUnit, stored);
  const limits = {
    min: format.glucose(CUSTOM_LIMITS_MGDL.min),
    max: format.glucoseWithUnit(CUSTOM_LIMITS_MGDL.max),
  };
  const store = (value: Target | null): void => saving.mutate(value, { onSuccess: () => onClose() });

  function problemAt(end: TargetEnd): string | null {
    const problem = problems[end];
    if (!wasRefused || !problem) return null;
    return t(
      problem === 'notAboveFloor' ? 'charts.target.notAboveFloor' : `profile.targets.${problem}`,
      limits,
    );
  }

  return (
    <Sheet title={format.contextName(context)} onClose={onClose}>
      <Caption>{t('charts.target.upperAlone', { example: format.target(under(EXAMPLE_MGDL)) })}</Caption>
      {TARGET_ENDS.map((end) => (
        <LabelledInput
          key={end}
          label={t(`profile.targets.${end}`, { unit: format.glucoseUnitName })}
          keyboardType="decimal-pad"
          autoFocus={!stored && end === 'lowMgdl'}
          value={typed[end]}
          onChangeText={(text) => setTyped({ ...typed, [end]: text })}
          problem={problemAt(end)}
        />
      ))}
      {saving.isError && <Problem text={t('common.notSaved', { cause: format.failure(saving.error) })} />}
      <Button
        label={t('profile.targets.save')}
        onPress={() => (target ? store(target) : setWasRefused(true))}
      />
      {stored && <Button look="quiet" label={t('profile.targets.remove')} onPress={() => store(null)} />}
    </Sheet>
  );
}
