import type { ReactElement } from 'react';
import { ProfileDetail } from '@/components/profile/ProfileDetail';
import { TargetsPage } from '@/components/profile/targets/TargetsPage';

export default function ProfileTargetsRoute(): ReactElement {
  return (
    <ProfileDetail page="targets">
      <TargetsPage />
    </ProfileDetail>
  );
}
