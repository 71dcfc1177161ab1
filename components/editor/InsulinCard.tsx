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
import { NameChip } from './NameChip';

type DoseProps = Pick<Wording, 't'> & { field: DoseField };

function clearDose(field: DoseField): void {
  editDraft(field, (draft) => ({
    ...withMedication(draft, field, null),
    [field]: NO_AMOUNT,
    hasSecondInsulin: draft.hasSecondInsulin && field !== 'secondInsulin',
  }));
}

function MedicationChoice({ t, field, canClear }: DoseProps & { canClear: boolean }): ReactElement {
  const chosenId = useDraft((draft) => draft.medicationIds[field]);
  const storedId = useDraft((draft) => originalsOf(draft)[field === 'insulin' ? 0 : 1]?.medicationId);
  const offered = useMedications().filter(
    ({ id, archived }) => !archived || id === chosenId || id === storedId,
  );
  const add = {
    label: t('profile.medications.add'),
    onPress: () => dispatch({ type: 'question', question: { kind: 'medication', field } }),
  };
  const group = offered.length > 0 && ({ role: 'radiogroup', 'aria-label': t('editor.medication') } as const);

  return (
    <View {...group} className="flex-row flex-wrap gap-1">
      {offered.map(({ id, name, kind }) => (
        <NameChip
          key={id}
          role="radio"
          name={name}
          detail={t(`common.kind.${kind}`).toLowerCase()}
          isChosen={id === chosenId}
          onPress={() => editDraft(field, (draft) => withMedication(draft, field, id))}
        />
      ))}
      {group ? (
        <IconButton icon="add" tone="ink" {...add} className="self-center border border-edge" />
      ) : (
        <Button look="quiet" icon="add" {...add} className="-ml-1" />
      )}
      {canClear && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t(field === 'insulin' ? 'editor.clearDose' : 'editor.removeSecondDose')}
          onPress={() => clearDose(field)}
          className="ml-auto self-center"
        />
      )}
    </View>
  );
}

function Dose({ t, field, hasSecond }: DoseProps & { hasSecond: boolean }): ReactElement {
  const isSecond = field === 'secondInsulin';
  const unit = t('common.insulinUnits', { count: useDraft((draft) => valueOf(draft, field)) || 0 });
  const isStarted = useDraft((draft) => draft[field].text !== '' || draft.medicationIds[field] !== null);
  // Of two doses, one that is not being typed shows only its insulin's name, which keeps the note in view.
  const compactId = useEditor(({ draft, activeField }) =>
    hasSecond && activeField !== field ? draft.medicationIds[field] : null,
  );
  const compactName = useMedications().find(({ id }) => id === compactId)?.name;

  return (
    <View className={compactName ? '-my-1' : 'gap-0.5'}>
      <AmountRow
        field={field}
        label={t('common.insulin')}
        name={isSecond ? t('editor.secondInsulin') : undefined}
        unit={compactName ? `${unit} · ${isolate(compactName)}` : unit}
      >
        {isStarted && !hasSecond && (
          <Pressable
            role="button"
            aria-label={t('editor.addSecondInsulin')}
            onPress={() => editDraft('secondInsulin', () => ({ hasSecondInsulin: true }))}
            className="min-h-tap min-w-tap justify-center active:opacity-70"
          >
            <Text size="small" bold tone="accent">
              + {t('editor.another')}
            </Text>
          </Pressable>
        )}
      </AmountRow>
      {!compactName && <MedicationChoice t={t} field={field} canClear={isStarted || isSecond} />}
    </View>
  );
}

export function InsulinCard({ t }: Wording): ReactElement {
  const hasSecond = useDraft((draft) => draft.hasSecondInsulin);
  return (
    <>
      <FieldCard field="insulin">
        <Dose t={t} field="insulin" hasSecond={hasSecond} />
        {!hasSecond && <LastDoses />}
      </FieldCard>
      {hasSecond && (
        <FieldCard field="secondInsulin">
          <Dose t={t} field="secondInsulin" hasSecond />
        </FieldCard>
      )}
    </>
  );
}
