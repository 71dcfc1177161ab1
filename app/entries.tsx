import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DiaryScreen } from '@/components/diary/DiaryScreen';
import { dayParam } from '@/lib/domain/diary/params';
import { useToday } from '@/lib/hooks/core/now';

export default function EntriesRoute(): ReactElement {
  const today = useToday();
  return <DiaryScreen startDay={dayParam(useLocalSearchParams().day) ?? today} />;
}
