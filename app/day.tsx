import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DayScreen } from '@/components/review/DayScreen';
import { dayParam } from '@/lib/domain/diary/params';

export default function DayRoute(): ReactElement {
  return <DayScreen startDay={dayParam(useLocalSearchParams().day)} />;
}
