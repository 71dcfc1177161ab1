import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type DoseField, valueOf, withoutDose } from '@/lib/domain/editor/draft';
import { useMedications } from '@/lib/hooks/core/contexts';
import { activateField, editDraft, useDraft, useEditor } from '@/lib/hooks/editor/session';
import { MedicationSheet } from '../profile/MedicationSheet';
import { Button, IconButton } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { LastDoses } from '../ui/LastDoses';
import { AmountRow } from './AmountRow';
import { ChipRow } from '../ui/ChipRow';
import { FieldCard } from './FieldCard';
import { FieldProblem } from './FieldProblem';

function MedicationChoice({ field }: { field: DoseField }): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const chosenId = useDraft((draft) => draft.medicationIds[field]);
  const storedId = useDraft((draft) => draft.original?.medicationId);
  const offered = useMedications().filter(
    ({ id, archived }) => !archived || id === chosenId || id === storedId,
  );

  function choose(id: string): void {
    setIsAdding(false);
    editDraft([field], (draft) => ({ ...draft, medicationIds: { ...draft.medicationIds, [field]: id } }));
    activateField(field);
  }

  return (
    <ChipRow>
      {offered.length > 0 && (
        <View role="radiogroup" aria-label={t('editor.medication')} className="flex-row gap-1">
          {offered.map(({ id, name, kind }) => (
            <Chip
              key={id}
              role="radio"
              label={`${name} · ${t(`common.kind.${kind}`).toLowerCase()}`}
              selected={id === chosenId}
              onPress={() => choose(id)}
            />
          ))}
        </View>
      )}
      {offered.length > 0 ? (
        <IconButton
          icon="add"
          tone="ink"
          label={t('editor.newMedication')}
          onPress={() => setIsAdding(true)}
          className="self-center border border-edge"
        />
      ) : (
        <Chip icon="add" label={t('editor.newMedication')} onPress={() => setIsAdding(true)} />
      )}
      {isAdding && <MedicationSheet onSaved={({ id }) => choose(id)} onClose={() => setIsAdding(false)} />}
    </ChipRow>
  );
}

function Dose({ field }: { field: DoseField }): ReactElement {
  const { t } = useTranslation();
  const isSecond = field === 'secondInsulin';
  const unit = t('common.insulinUnits', { count: useDraft((draft) => valueOf(draft, field)) || 0 });
  const isStarted = useDraft((draft) => draft[field].text !== '' || draft.medicationIds[field] !== null);

  function clear(): void {
    editDraft([field], (draft) => withoutDose(draft, field));
    activateField('insulin');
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
      <FieldProblem place={field} />
      <MedicationChoice field={field} />
    </>
  );
}

export function InsulinCard(): ReactElement {
  const { t } = useTranslation();
  const activeField = useEditor((session) => session.activeField);
  const hasSecond = useDraft((draft) => draft.hasSecondInsulin);
  const canAddSecond = useDraft((draft) => !draft.hasSecondInsulin && draft.medicationIds.insulin !== null);

  function addSecond(): void {
    editDraft([], (draft) => ({ ...draft, hasSecondInsulin: true }));
    activateField('secondInsulin');
  }

  return (
    <>
      <FieldCard isActive={activeField === 'insulin'}>
        <Dose field="insulin" />
        <LastDoses />
        {canAddSecond && (
          <Button
            look="quiet"
            icon="add"
            label={t('editor.addSecondInsulin')}
            onPress={addSecond}
            className="-my-0.5 -ml-1 self-start"
          />
        )}
      </FieldCard>
      {hasSecond && (
        <FieldCard isActive={activeField === 'secondInsulin'}>
          <Dose field="secondInsulin" />
        </FieldCard>
      )}
    </>
  );
}
