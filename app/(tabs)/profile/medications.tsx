import type { ReactElement } from 'react';
import { MedicationList } from '@/components/profile/MedicationList';
import { ProfileDetail } from '@/components/profile/ProfileDetail';

export default function ProfileMedicationsRoute(): ReactElement {
  return (
    <ProfileDetail page="medications">
      <MedicationList />
    </ProfileDetail>
  );
}
