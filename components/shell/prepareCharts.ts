import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useRef } from 'react';

/** By then the editor is ready, and someone who came to log has tapped Add entry. */
const AT_REST_MS = 1500;

/** Mounts the Charts tab out of sight, once, when the Diary is in front and nothing is being typed. */
export function usePreparedCharts({ state, navigation }: BottomTabBarProps): void {
  const isAtDiary = useIsFocused() && state.routes[state.index]?.name === 'index';
  const isPrepared = useRef(false);
  useEffect(() => {
    if (!isAtDiary || isPrepared.current) return;
    const timer = setTimeout(() => {
      isPrepared.current = true;
      navigation.preload('charts');
    }, AT_REST_MS);
    return () => clearTimeout(timer);
  }, [isAtDiary, navigation]);
}
