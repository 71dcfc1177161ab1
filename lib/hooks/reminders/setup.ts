import type { FollowUp, HandReading, Reminder } from '../../domain/reminders/reminder';
import type { Sql } from '../../storage/database';
import { recentHandReadings } from '../../storage/reminderRecords';
import { allFollowUps, allReminders, eventTimes, FIRST_OFFER_EVENT } from '../../storage/reminders';
import { useDiary } from '../core/contexts';
import { useLiveQuery } from '../core/live';

// The Diary's reminder rows share these two queries, and only the second runs again after a Save.

interface Setup {
  reminders: Reminder[];
  followUps: FollowUp[];
  /** The user has never had a reminder, nor declined a first one. */
  isNewcomer: boolean;
}

async function readSetup(sql: Sql): Promise<Setup> {
  const [reminders, followUps] = await Promise.all([allReminders(sql), allFollowUps(sql)]);
  const isNewcomer = reminders.length === 0 && (await eventTimes(sql, FIRST_OFFER_EVENT)).length === 0;
  return { reminders, followUps, isNewcomer };
}

export function useReminderSetup(): Setup | undefined {
  return useLiveQuery({ key: ['reminderSetup'], topics: ['reminders'], read: readSetup }).data;
}

/** What `select` makes of the recent readings. A Save that leaves that equal renders nothing. */
export function useFromHandReadings<Result>(select: (readings: HandReading[]) => Result): Result | undefined {
  const { clock } = useDiary();
  return useLiveQuery({
    key: ['handReadings'],
    topics: ['entries', 'reminders'],
    read: (sql) => recentHandReadings(sql, clock.nowMs()),
    select,
  }).data;
}
