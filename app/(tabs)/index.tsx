import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { DiaryScreen } from '@/components/diary/DiaryScreen';
import { dayParam } from '@/lib/domain/diary/params';

export default function DiaryRoute(): ReactElement {
  const { day } = useLocalSearchParams();
  const navigation = useNavigation<{ setParams(params: object): void }>();
  return <DiaryScreen askedDay={dayParam(day)} onAnswered={() => navigation.setParams({ day: undefined })} />;
}
