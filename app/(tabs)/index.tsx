import type { ReactElement } from 'react';
import { DiaryScreen } from '@/components/diary/DiaryScreen';

export default function DiaryRoute(): ReactElement {
  return <DiaryScreen />;
}
