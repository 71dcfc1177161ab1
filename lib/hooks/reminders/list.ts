import { useTranslation } from 'react-i18next';
import { deleteReminder, saveReminder } from '../../actions/reminders/edit';
import { blankDraft, type ReminderDraft } from '../../domain/reminders/draft';
import type { Records, Reminder } from '../../domain/reminders/reminder';
import { MAX_REQUESTS } from '../../domain/reminders/requestLimit';
import { haptics } from '../../platform/haptics';
import { reminderRecords } from '../../storage/reminders';
import { useDiary, useFormat } from '../core/contexts';
import { type Live, useLiveQuery } from '../core/live';
import { showNotice } from '../core/notices';
import { useAskToRing } from './permission';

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
  /** These two resolve to what went wrong, for the form to show, or to null. */
  save(reminder: Reminder): Promise<string | null>;
  remove(reminder: Reminder): Promise<string | null>;
  /** For where no form is open: a problem goes to the snackbar. */
  change(reminder: Reminder): void;
}

export function useReminderEditing(): ReminderEditing {
  const { t } = useTranslation();
  const diary = useDiary();
  const format = useFormat();
  const askToRing = useAskToRing();

  async function save(reminder: Reminder): Promise<string | null> {
    const problem = await saveReminder(diary, reminder).then(
      (refusal) => refusal && t(`reminders.refusal.${refusal}`, { max: MAX_REQUESTS }),
      (error: unknown) => t('common.notSaved', { cause: format.failure(error) }),
    );
    if (problem) haptics.refused();
    else if (reminder.enabled) askToRing();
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
