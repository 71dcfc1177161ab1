import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MealsScreen } from '@/components/review/MealsScreen';
import { mealChoiceParam } from '@/lib/domain/review/mealChoice';

export default function MealsRoute(): ReactElement {
  return <MealsScreen start={mealChoiceParam(useLocalSearchParams())} />;
}
