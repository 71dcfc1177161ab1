import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DayScreen } from '@/components/review/DayScreen';
import { dayParam } from '@/lib/domain/diary/params';
import { momentParam } from '@/lib/domain/review/leadUp';

export default function DayRoute(): ReactElement {
  const params = useLocalSearchParams();
  return <DayScreen startDay={dayParam(params.day)} overnightFrom={momentParam(params)} />;
}
