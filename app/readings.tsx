import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReadingsScreen } from '@/components/review/ReadingsScreen';
import { targetRowParam } from '@/lib/domain/review/targetReadings';

export default function ReadingsRoute(): ReactElement {
  return <ReadingsScreen start={targetRowParam(useLocalSearchParams())} />;
}
