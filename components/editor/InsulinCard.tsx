import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type DoseField, NO_AMOUNT, originalsOf, valueOf, withMedication } from '@/lib/domain/editor/draft';
import { isolate, type Wording } from '@/lib/domain/format';
import { useMedications } from '@/lib/hooks/core/contexts';
import { dispatch, editDraft, useDraft, useEditor } from '@/lib/hooks/editor/store';
import { Button, IconButton } from '../ui/Button';
import { LastDoses } from '../ui/LastDoses';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { AmountRow } from './AmountRow';
import { FieldCard } from './FieldCard';
import { TwoLineChip } from './TwoLineChip';

type DoseProps = Pick<Wording, 't'> & { field: DoseField };

function MedicationChoice({ t, field }: DoseProps): ReactElement {
  const chosenId = useDraft((draft) => draft.medicationIds[field]);
  const storedId = useDraft((draft) => originalsOf(draft)[field === 'insulin' ? 0 : 1]?.medicationId);
  const offered = useMedications().filter(
    ({ id, archived }) => !archived || id === chosenId || id === storedId,
  );
  const add = {
    label: t('profile.medications.add'),
    onPress: () => dispatch({ type: 'question', question: { kind: 'medication', field } }),
  };
  if (offered.length === 0) return <Button look="quiet" icon="add" {...add} className="-ml-1 self-start" />;

  return (
    <View role="radiogroup" aria-label={t('editor.medication')} className="flex-row flex-wrap gap-1 pb-0.5">
      {offered.map(({ id, name, kind }) => (
        <TwoLineChip
          key={id}
          role="radio"
          name={name}
          detail={t(`common.kind.${kind}`).toLowerCase()}
          isChosen={id === chosenId}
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
  const hasSecond = useDraft((draft) => draft.hasSecondInsulin);
  // Of two doses, the one that is not being typed shows only its insulin's name, which keeps the note in view.
  const shownId = useEditor(({ draft, activeField }) =>
    hasSecond && activeField !== field ? draft.medicationIds[field] : null,
  );
  const shownName = useMedications().find(({ id }) => id === shownId)?.name;

  function clear(): void {
    editDraft(field, (draft) => ({
      ...withMedication(draft, field, null),
      [field]: NO_AMOUNT,
      hasSecondInsulin: draft.hasSecondInsulin && !isSecond,
    }));
  }

  return (
    <>
      <AmountRow
        field={field}
        label={t('common.insulin')}
        name={isSecond ? t('editor.secondInsulin') : undefined}
        unit={shownName ? `${unit} · ${isolate(shownName)}` : unit}
      >
        {isStarted && !hasSecond && (
          <Pressable
            role="button"
            aria-label={t('editor.addSecondInsulin')}
            onPress={() => editDraft('secondInsulin', () => ({ hasSecondInsulin: true }))}
            className="min-h-tap justify-center active:opacity-70"
          >
            <Text size="small" bold tone="accent">
              + {t('editor.another')}
            </Text>
          </Pressable>
        )}
        {(isStarted || isSecond) && (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t(isSecond ? 'editor.removeSecondDose' : 'editor.clearDose')}
            onPress={clear}
          />
        )}
      </AmountRow>
      {!shownName && <MedicationChoice t={t} field={field} />}
    </>
  );
}

export function InsulinCard({ t }: Wording): ReactElement {
  const hasSecond = useDraft((draft) => draft.hasSecondInsulin);
  return (
    <>
      <FieldCard field="insulin">
        <Dose t={t} field="insulin" />
        <LastDoses />
      </FieldCard>
      {hasSecond && (
        <FieldCard field="secondInsulin">
          <Dose t={t} field="secondInsulin" />
        </FieldCard>
      )}
    </>
  );
}
