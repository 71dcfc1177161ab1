import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { declineFirstReminder, deleteReminder, saveReminder } from '../../actions/reminders/edit';
import { blankDraft, type ReminderDraft, reminderOf } from '../../domain/reminders/draft';
import type { UsualCheck } from '../../domain/reminders/firstReminder';
import type { Records, Reminder } from '../../domain/reminders/reminder';
import { MAX_REQUESTS } from '../../domain/reminders/requestLimit';
import { haptics } from '../../platform/haptics';
import { usualNotes } from '../../storage/habits';
import { reminderRecords } from '../../storage/reminderRecords';
import { attempt } from '../core/attempt';
import { useDiary, useFormat } from '../core/contexts';
import { type Live, useLiveQuery } from '../core/live';
import { showNotice } from '../core/notices';
import { askToRing } from './permission';

export function useReminderRecords(): Live<Records> {
  const { clock } = useDiary();
  return useLiveQuery({
    key: ['reminderRecords'],
    topics: ['reminders', 'entries', 'medications'],
    read: (sql) => reminderRecords(sql, clock.nowMs()),
  });
}

interface ReminderEditing {
  newDraft(): ReminderDraft;
  /** `save` and `remove` resolve to the message for the form to show, or to null if all went well. */
  save(reminder: Reminder): Promise<string | null>;
  remove(reminder: Reminder): Promise<string | null>;
  /** Saves with no form open, so a problem goes to the snackbar. */
  change(reminder: Reminder): void;
}

export function useReminderEditing(): ReminderEditing {
  const { t } = useTranslation();
  const diary = useDiary();
  const format = useFormat();

  async function save(reminder: Reminder): Promise<string | null> {
    const problem = await saveReminder(diary, reminder).then(
      (refusal) => refusal && t(`reminders.refusal.${refusal}`, { max: MAX_REQUESTS }),
      (error: unknown) => t('common.notSaved', { cause: format.failure(error) }),
    );
    if (problem) haptics.refused();
    else if (reminder.enabled) askToRing(diary);
    return problem;
  }

  function change(reminder: Reminder): void {
    void save(reminder).then((problem) => problem && showNotice({ text: problem, isFailure: true }));
  }

  function offerUndo(reminder: Reminder): null {
    haptics.deleted();
    showNotice({
      text: t('reminders.deleted'),
      action: { label: t('common.undo'), run: () => change(reminder) },
    });
    return null;
  }

  return {
    newDraft: () => blankDraft(diary.newId()),
    save,
    change,
    remove: (reminder) =>
      deleteReminder(diary, reminder.id).then(
        () => offerUndo(reminder),
        (error: unknown) => t('common.notDeleted', { cause: format.failure(error) }),
      ),
  };
}

export function useFirstReminder(check: UsualCheck): { accept(): void; decline(): void } {
  const { t } = useTranslation();
  const diary = useDiary();
  const format = useFormat();
  const { newDraft, save } = useReminderEditing();

  async function accept(): Promise<void> {
    const problem = await save(reminderOf({ ...newDraft(), ...check }, []));
    const text = problem ?? t('reminders.first.set', { time: format.timeOfDay(check.minuteOfDay) });
    showNotice({ text, isFailure: problem !== null, isLong: true });
  }
  return { accept: () => void accept(), decline: () => void attempt(declineFirstReminder(diary)) };
}

/** The lines that the user keeps most, so that a note reminder can take one exactly as it is logged. */
export function useUsualNotes(minuteOfDay: number): string[] {
  const { data = [] } = useLiveQuery({
    key: ['reminderTexts', minuteOfDay],
    topics: ['entries'],
    placeholderData: keepPreviousData,
    read: (sql) => usualNotes(sql, minuteOfDay),
  });
  return data;
}
