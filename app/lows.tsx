import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LowsScreen } from '@/components/review/LowsScreen';
import { partParam } from '@/lib/domain/review/timeSlot';

export default function LowsRoute(): ReactElement {
  const { part, repeat } = useLocalSearchParams();
  return <LowsScreen startPart={partParam(part)} repeat={typeof repeat === 'string' ? repeat : null} />;
}
