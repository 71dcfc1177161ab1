import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SearchScreen } from '@/components/search/SearchScreen';
import { spanParam } from '@/lib/domain/diary/params';

export default function SearchRoute(): ReactElement {
  const params = useLocalSearchParams();
  return (
    <SearchScreen start={{ level: params.filter === 'lows' ? 'lows' : null, span: spanParam(params) }} />
  );
}
