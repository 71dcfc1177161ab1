import type { ReactElement } from 'react';
import { ProfileDetail } from '@/components/profile/ProfileDetail';
import { ReminderList } from '@/components/reminders/ReminderList';

export default function ProfileRemindersRoute(): ReactElement {
  return (
    <ProfileDetail page="reminders">
      <ReminderList />
    </ProfileDetail>
  );
}
