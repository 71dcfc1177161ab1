import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { INSULIN_KINDS, type Medication, MEDICATION_NAME_MAX } from '@/lib/domain/medication';
import { type MedicationForm, nameProblem } from '@/lib/domain/profile/medicationForm';
import type { KnownInsulin } from '@/lib/domain/profile/medicationNames';
import { useFormat, useMedications } from '@/lib/hooks/core/contexts';
import { useInsulinsLike, useSaveMedication } from '@/lib/hooks/profile/medications';
import { Button } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { LabelledInput } from '../ui/Input';
import { Problem } from '../ui/Problem';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  /** The one to change. Without it, the sheet adds one. */
  medication?: Medication;
  startName?: string;
  onType?(name: string): void;
  onSaved(medication: Medication): void;
  onClose(): void;
}

export function MedicationSheet({
  medication,
  startName = '',
  onType,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const medications = useMedications();
  const saving = useSaveMedication();
  const [form, setForm] = useState<MedicationForm>(
    medication ?? { name: startName, kind: null, rxcui: null },
  );
  const [lookUp, setLookUp] = useState('');
  const matches = useInsulinsLike(lookUp);
  const [picked, setPicked] = useState<KnownInsulin | null>(null);
  const [wasRefused, setWasRefused] = useState(false);
  const problem = nameProblem(form, medications);
  const isPremixed = picked?.kind === null;

  function type(name: string): void {
    // A kind that came with a picked name must not pass to another insulin.
    setForm({ ...form, name, kind: form.kind === picked?.kind ? null : form.kind, rxcui: null });
    onType?.(name);
    setLookUp(name);
    setPicked(null);
  }

  function pick(insulin: KnownInsulin): void {
    setForm({ ...form, ...insulin });
    onType?.(insulin.name);
    setLookUp('');
    setPicked(insulin);
    Keyboard.dismiss();
  }

  function save(): void {
    if (saving.isPending) return;
    const { kind } = form;
    setWasRefused(problem !== null || kind === null);
    if (problem === null && kind !== null)
      saving.mutate({ ...form, kind }, { onSuccess: (saved) => onSaved(saved) });
  }

  return (
    <Sheet title={t(`profile.medications.${medication ? 'edit' : 'add'}`)} onClose={onClose}>
      <LabelledInput
        label={t('profile.medications.name')}
        value={form.name}
        onChangeText={type}
        autoFocus={!medication}
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="done"
        problem={
          wasRefused && problem ? t(`profile.medications.${problem}`, { max: MEDICATION_NAME_MAX }) : null
        }
      />
      {matches.length > 0 && (
        <View role="group" aria-label={t('profile.medications.matches')} className="flex-row flex-wrap gap-1">
          {matches.map((insulin) => (
            <Chip
              key={insulin.name}
              icon="search"
              label={`${insulin.name} · ${t(insulin.kind ? `common.kind.${insulin.kind}` : 'profile.medications.premixed')}`}
              onPress={() => pick(insulin)}
            />
          ))}
        </View>
      )}
      <ChipGroup
        label={t('profile.medications.kind')}
        options={INSULIN_KINDS.map((kind) => ({ value: kind, label: t(`common.kind.${kind}`) }))}
        value={form.kind}
        onChange={(kind) => setForm({ ...form, kind })}
      />
      {wasRefused && form.kind === null && <Problem text={t('profile.medications.kindMissing')} />}
      <Text size="small" tone="muted">
        {t(`profile.medications.${isPremixed ? 'premixedHelp' : medication ? 'editHelp' : 'kindHelp'}`)}
      </Text>
      {saving.isError && <Problem text={t('common.notSaved', { cause: format.failure(saving.error) })} />}
      <Button label={t('profile.medications.save')} onPress={save} />
    </Sheet>
  );
}
