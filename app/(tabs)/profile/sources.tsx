import type { ReactElement } from 'react';
import { ProfileDetail } from '@/components/profile/ProfileDetail';
import { SourceList } from '@/components/profile/SourceList';

export default function ProfileSourcesRoute(): ReactElement {
  return (
    <ProfileDetail page="sources">
      <SourceList />
    </ProfileDetail>
  );
}
