import { router, useIsFocused } from 'expo-router';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { afterPaint } from '../../platform/afterPaint';

/** True while a browser shows the editor's prepared screen, and the router has yet to catch up. */
export const useIsEditorArriving = create<boolean>(() => false);

let isMounted = false;
let isInFront = false;

/** A phone slides the screen in on a thread of its own. A browser shows it first, and then navigates. */
export function enterEditorScreen(): void {
  const navigate = (): void => router.navigate('/entry');
  if (Platform.OS !== 'web' || !isMounted) return navigate();
  useIsEditorArriving.setState(true);
  afterPaint(navigate);
}

export function isEditorScreenMounted(): boolean {
  return isMounted;
}

export function isEditorScreenInFront(): boolean {
  return isInFront;
}

/** For the editor's own parts. */
export function useIsEditorInView(): boolean {
  const isArriving = useIsEditorArriving();
  return useIsFocused() || isArriving;
}

/** An effect for the editor's own screen, while it is mounted. */
export function noteScreenMounted(): () => void {
  isMounted = true;
  return () => {
    isMounted = false;
    useIsEditorArriving.setState(false);
  };
}

/** An effect for the editor's own screen, while it is in front. */
export function noteScreenInFront(): () => void {
  isInFront = true;
  useIsEditorArriving.setState(false);
  return () => {
    isInFront = false;
  };
}
