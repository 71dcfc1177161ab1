import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CONTEXTS } from '@/lib/domain/entry';
import { formProblem, REMINDER_TEXT_MAX, type ReminderDraft, reminderOf } from '@/lib/domain/reminders/draft';
import { basalInsulins } from '@/lib/domain/reminders/insulins';
import { isTimed, MEAL_OFFSETS, type Reminder, REMINDER_TYPES } from '@/lib/domain/reminders/reminder';
import { describeQuietRule } from '@/lib/domain/reminders/wording';
import { DAY_MS, MINUTE_MS, minuteOfDay } from '@/lib/domain/time';
import { useFormat, useMedications } from '@/lib/hooks/core/contexts';
import { useReminderEditing, useUsualNotes } from '@/lib/hooks/reminders/list';
import { useTextScale } from '@/lib/platform/textScale';
import { Button } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { LabelledInput } from '../ui/Input';
import { Problem } from '../ui/Problem';
import { Segments } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';
import { Caption, Text } from '../ui/Text';
import { WallTimePicker } from '../ui/WallTimePicker';
import { WeekdayPicker } from './WeekdayPicker';

interface TextProps {
  text: string;
  minuteOfDay: number;
  problem: string | null;
  onChange(text: string): void;
}

function TextToLog({ text, minuteOfDay, problem, onChange }: TextProps): ReactElement {
  const { t } = useTranslation();
  const usual = useUsualNotes(minuteOfDay);
  return (
    <View className="gap-1">
      <LabelledInput
        label={t('reminders.form.text')}
        placeholder={t('reminders.form.textExample')}
        value={text}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="done"
        problem={problem}
      />
      {usual.length > 0 && (
        <ChipRow>
          {usual.map((line) => (
            <Chip key={line} label={line} selected={line === text} onPress={() => onChange(line)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

interface Props {
  initial: ReminderDraft;
  /** The reminder as it is stored, unless it is new. */
  saved?: Reminder;
  onClose(): void;
}

export function ReminderSheet({ initial, saved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const textScale = useTextScale();
  const medications = useMedications();
  const { save, remove } = useReminderEditing();
  const [draft, setDraft] = useState(initial);
  const [problem, setProblem] = useState<string | null>(null);
  const [wasRefused, setWasRefused] = useState(false);
  const reminder = reminderOf(draft, medications);
  const missing = formProblem(reminder, medications);
  const fieldProblem =
    wasRefused && missing ? t(`reminders.refusal.${missing}`, { max: REMINDER_TEXT_MAX }) : null;
  const insulins = basalInsulins(medications);

  function update(changes: Partial<ReminderDraft>): void {
    setDraft({ ...draft, ...changes });
    setProblem(null);
    setWasRefused(false);
  }
  const finish = (failure: string | null): void => (failure ? setProblem(failure) : onClose());

  function submit(): void {
    setWasRefused(missing !== null);
    if (missing === null) void save(reminder).then(finish);
  }

  return (
    <Sheet title={t(saved ? 'reminders.edit' : 'reminders.new')} onClose={onClose}>
      <Segments
        stacked={textScale <= 1.2}
        size="small"
        label={t('reminders.form.type')}
        options={REMINDER_TYPES.map((value) => ({ value, label: t(`reminders.kind.${value}`) }))}
        value={draft.type}
        onChange={(type) => update({ type })}
      />
      {reminder.type === 'note' && (
        <TextToLog
          text={draft.text}
          minuteOfDay={reminder.minuteOfDay}
          problem={fieldProblem}
          onChange={(text) => update({ text })}
        />
      )}
      {isTimed(reminder) ? (
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <Text bold>{t('reminders.form.time')}</Text>
          <WallTimePicker
            label={t('reminders.form.time')}
            part="time"
            wallMs={DAY_MS + reminder.minuteOfDay * MINUTE_MS}
            onChange={(wallMs) => update({ minuteOfDay: minuteOfDay({ atMs: wallMs, offsetMin: 0 }) })}
          />
        </View>
      ) : (
        <ChipGroup<number>
          label={t('reminders.form.offset')}
          options={MEAL_OFFSETS.map((value) => ({
            value,
            label: t('reminders.minutes', { minutes: value }),
          }))}
          value={draft.offsetMinutes}
          onChange={(offsetMinutes) => update({ offsetMinutes })}
        />
      )}
      <WeekdayPicker weekdays={draft.weekdays} onChange={(weekdays) => update({ weekdays })} />
      {reminder.type === 'basal' && insulins.length > 1 && (
        <ChipGroup
          label={t('reminders.form.insulin')}
          options={insulins.map(({ id, name }) => ({ value: id, label: name }))}
          value={reminder.medicationId}
          onChange={(medicationId) => update({ medicationId })}
        />
      )}
      {reminder.type === 'basal' && fieldProblem ? <Problem text={fieldProblem} /> : null}
      {isTimed(reminder) && reminder.context && (
        <ChipGroup
          label={t('reminders.form.context')}
          options={CONTEXTS.map((value) => ({ value, label: format.contextName(value) }))}
          value={reminder.context}
          onChange={(context) => update({ context })}
        />
      )}
      <Caption>{describeQuietRule(reminder, medications, t)}</Caption>
      {problem ? <Problem text={problem} /> : null}
      <View className="flex-row flex-wrap gap-1">
        {saved && (
          <Button
            look="danger"
            label={t('common.delete')}
            className="grow"
            onPress={() => void remove(saved).then(finish)}
          />
        )}
        <Button label={t('common.save')} className="grow-[3]" onPress={submit} />
      </View>
    </Sheet>
  );
}
