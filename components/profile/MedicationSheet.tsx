import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { isolate } from '@/lib/domain/format';
import { INSULIN_KINDS, type Medication, MEDICATION_NAME_MAX } from '@/lib/domain/medication';
import { type MedicationForm, nameProblem, tidyName } from '@/lib/domain/profile/medicationForm';
import type { KnownInsulin } from '@/lib/domain/profile/medicationNames';
import { isNotInsulin } from '@/lib/domain/profile/notInsulin';
import { useFormat, useMedications } from '@/lib/hooks/core/contexts';
import { useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { useInsulinsLike, useSaveMedication } from '@/lib/hooks/profile/medications';
import { Button } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { LabelledInput } from '../ui/Input';
import { Problem } from '../ui/Problem';
import { Sheet } from '../ui/Sheet';
import { Caption, Text } from '../ui/Text';

interface Props {
  /** The one to change. Without it, the sheet adds one. */
  medication?: Medication;
  startName?: string;
  onType?(name: string): void;
  onSaved(medication: Medication): void;
  onClose(): void;
}

/** A tablet that is saved as an insulin would count in the insulin totals, and in the doctor's report. */
function NotInsulin({ name, onClose }: { name: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();

  function startNote(): void {
    onClose();
    openEditor({ startAt: 'note', notes: [name] });
  }

  return (
    <View role="status" aria-live="polite" className="gap-1 rounded-md bg-well p-2">
      <Text bold>{t('profile.medications.notInsulin', { name: isolate(name) })}</Text>
      <Text size="small">{t('profile.medications.notInsulinHelp')}</Text>
      <Button icon="document-text-outline" label={t('profile.medications.logAsNote')} onPress={startNote} />
    </View>
  );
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
  const isOtherDrug = isNotInsulin(form.name);
  const isPremixed = picked?.kind === null;

  function type(name: string): void {
    // The kind that came with a picked name may be wrong for the new name.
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
      saving.mutate({ ...form, kind }, { onSuccess: (saved) => saved && onSaved(saved) });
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
      {isOtherDrug && <NotInsulin name={tidyName(form.name)} onClose={onClose} />}
      {matches.length > 0 && !isOtherDrug && (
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
      <Caption>
        {t(`profile.medications.${isPremixed ? 'premixedHelp' : medication ? 'editHelp' : 'kindHelp'}`)}
      </Caption>
      {saving.isError && <Problem text={t('common.notSaved', { cause: format.failure(saving.error) })} />}
      <Button
        look={isOtherDrug ? 'outline' : 'primary'}
        label={t('profile.medications.save')}
        onPress={save}
      />
    </Sheet>
  );
}
