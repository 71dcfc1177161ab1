import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MealsScreen } from '@/components/review/MealsScreen';
import { dayParam } from '@/lib/domain/diary/params';
import { mealChoiceParam } from '@/lib/domain/review/mealChoice';

export default function MealsRoute(): ReactElement {
  const params = useLocalSearchParams();
  const [firstDay, lastDay] = [dayParam(params.from), dayParam(params.to)];
  const days = firstDay !== null && lastDay !== null ? { firstDay, lastDay } : null;
  return <MealsScreen start={mealChoiceParam(params)} days={days} />;
}
