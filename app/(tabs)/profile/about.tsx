import type { ReactElement } from 'react';
import { About } from '@/components/profile/About';
import { ProfileDetail } from '@/components/profile/ProfileDetail';

export default function ProfileAboutRoute(): ReactElement {
  return (
    <ProfileDetail page="about">
      <About />
    </ProfileDetail>
  );
}
