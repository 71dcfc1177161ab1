import { keepPreviousData } from '@tanstack/react-query';
import type { LastLine } from '../../domain/diary/lastLogged';
import { aheadAfterMs } from '../../domain/diary/latest';
import { lastDoseOfEachKind, type WholeDose } from '../../domain/doses';
import { newestDoses } from '../../storage/doses';
import { LAST_LOGGED_DAYS, lastLoggedLine } from '../../storage/noteLines';
import { type Live, useLiveQuery } from '../core/live';
import { useNow } from '../core/now';
import { useNoteReminderTexts } from '../reminders/noteTexts';

export function useLastDoses(): Live<WholeDose[]> {
  const untilMs = useNow(({ atMs }) => aheadAfterMs(atMs));
  return useLiveQuery({
    key: ['lastDoses', untilMs],
    topics: ['entries', 'medications'],
    read: async (sql) => lastDoseOfEachKind(await newestDoses(sql, untilMs)),
    placeholderData: keepPreviousData,
  });
}

/** When each note reminder's text was last logged. */
export function useLastLines(): Live<LastLine[]> {
  const untilMs = useNow(({ atMs }) => aheadAfterMs(atMs));
  const texts = useNoteReminderTexts();
  return useLiveQuery({
    key: ['lastLines', texts, untilMs],
    topics: texts.length > 0 ? ['entries'] : [],
    read: (sql) =>
      Promise.all(
        texts.map(async (text) => ({
          text,
          loggedAt: await lastLoggedLine(sql, text, untilMs),
          searchedDays: LAST_LOGGED_DAYS,
        })),
      ),
    placeholderData: keepPreviousData,
  });
}
