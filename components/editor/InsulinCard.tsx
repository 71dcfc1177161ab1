import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type DoseField, NO_AMOUNT, originalsOf, valueOf, withMedication } from '@/lib/domain/editor/draft';
import { isolate, type Wording } from '@/lib/domain/format';
import { useMedications } from '@/lib/hooks/core/contexts';
import { dispatch, editDraft, useDraft } from '@/lib/hooks/editor/store';
import { Button, IconButton } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { LastDoses } from '../ui/LastDoses';
import { AmountRow } from './AmountRow';
import { FieldCard } from './FieldCard';

type DoseProps = Pick<Wording, 't'> & { field: DoseField };

function MedicationChoice({ t, field }: DoseProps): ReactElement {
  const chosenId = useDraft((draft) => draft.medicationIds[field]);
  const storedId = useDraft((draft) => originalsOf(draft)[field === 'insulin' ? 0 : 1]?.medicationId);
  const offered = useMedications().filter(
    ({ id, archived }) => !archived || id === chosenId || id === storedId,
  );
  const add = {
    label: t('editor.newMedication'),
    onPress: () => dispatch({ type: 'question', question: { kind: 'medication', field } }),
  };
  if (offered.length === 0) return <Button look="quiet" icon="add" {...add} className="-ml-1 self-start" />;

  return (
    <View role="radiogroup" aria-label={t('editor.medication')} className="flex-row flex-wrap gap-1 pb-0.5">
      {offered.map(({ id, name, kind }) => (
        <Chip
          key={id}
          role="radio"
          label={`${isolate(name)} · ${t(`common.kind.${kind}`).toLowerCase()}`}
          selected={id === chosenId}
          onPress={() => editDraft(field, (draft) => withMedication(draft, field, id))}
        />
      ))}
      <IconButton icon="add" tone="ink" {...add} className="self-center border border-edge" />
    </View>
  );
}

function Dose({ t, field }: DoseProps): ReactElement {
  const isSecond = field === 'secondInsulin';
  const unit = t('common.insulinUnits', { count: useDraft((draft) => valueOf(draft, field)) || 0 });
  const isStarted = useDraft((draft) => draft[field].text !== '' || draft.medicationIds[field] !== null);

  function clear(): void {
    editDraft(field, (draft) => ({
      ...withMedication(draft, field, null),
      [field]: NO_AMOUNT,
      hasSecondInsulin: draft.hasSecondInsulin && !isSecond,
    }));
  }

  return (
    <>
      <AmountRow field={field} label={t(isSecond ? 'editor.secondInsulin' : 'common.insulin')} unit={unit}>
        {(isStarted || isSecond) && (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t(isSecond ? 'editor.removeSecondDose' : 'editor.clearDose')}
            onPress={clear}
          />
        )}
      </AmountRow>
      <MedicationChoice t={t} field={field} />
    </>
  );
}

export function InsulinCard({ t }: Wording): ReactElement {
  const hasSecond = useDraft((draft) => draft.hasSecondInsulin);
  const hasFirst = useDraft((draft) => draft.medicationIds.insulin !== null);
  return (
    <>
      <FieldCard field="insulin">
        <Dose t={t} field="insulin" />
        <LastDoses />
        {hasFirst && !hasSecond && (
          <Button
            look="quiet"
            icon="add"
            label={t('editor.addSecondInsulin')}
            onPress={() => editDraft('secondInsulin', () => ({ hasSecondInsulin: true }))}
            className="-my-0.5 -ml-1 self-start"
          />
        )}
      </FieldCard>
      {hasSecond && (
        <FieldCard field="secondInsulin">
          <Dose t={t} field="secondInsulin" />
        </FieldCard>
      )}
    </>
  );
}
