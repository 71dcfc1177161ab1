import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DayPartScreen } from '@/components/diary/DayPartScreen';
import { DiaryScreen } from '@/components/diary/DiaryScreen';
import { DAY_PARTS } from '@/lib/domain/dayParts';
import { dayParam } from '@/lib/domain/diary/params';
import { useToday } from '@/lib/hooks/core/now';

export default function EntriesRoute(): ReactElement {
  const params = useLocalSearchParams();
  const today = useToday();
  const day = dayParam(params.day) ?? today;
  const part = DAY_PARTS.find((name) => name === params.part);
  return part ? <DayPartScreen day={day} part={part} /> : <DiaryScreen startDay={day} />;
}
