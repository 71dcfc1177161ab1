import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DaysScreen } from '@/components/review/DaysScreen';
import { slotParam } from '@/lib/domain/review/timeSlot';

export default function DaysRoute(): ReactElement {
  return <DaysScreen start={slotParam(useLocalSearchParams())} />;
}
