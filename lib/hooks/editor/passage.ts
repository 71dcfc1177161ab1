import { router, useIsFocused } from 'expo-router';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { afterPaint } from '../../platform/afterPaint';
import { goBack } from '../navigation';
import { useEditor } from './session';

type Passage = 'in' | 'out' | null;

/** Which way a browser has already moved the editor's screen, while the router has yet to catch up. */
export const useEditorPassage = create<Passage>(() => null);

let isMounted = false;
let isInFront = false;

/** A phone slides the screen on a thread of its own. A browser shows the change first, and then navigates. */
function pass(passage: Passage, navigate: () => void): void {
  if (Platform.OS !== 'web' || !isMounted) return navigate();
  useEditorPassage.setState(passage);
  afterPaint(navigate);
}

export function enterEditorScreen(): void {
  pass('in', () => router.navigate('/entry'));
}

export function leaveEditorScreen(): void {
  pass('out', () => {
    // A quick finger may have begun the next entry, or gone somewhere else.
    if (isInFront && useEditor.getState().status === 'closed') goBack();
    else useEditorPassage.setState(null);
  });
}

export function isEditorScreenMounted(): boolean {
  return isMounted;
}

export function isEditorScreenInFront(): boolean {
  return isInFront;
}

/** For the editor's own parts. */
export function useIsEditorInView(): boolean {
  const isArriving = useEditorPassage((passage) => passage === 'in');
  return useIsFocused() || isArriving;
}

/** An effect for the editor's own screen, while it is mounted. */
export function noteScreenMounted(): () => void {
  isMounted = true;
  return () => {
    isMounted = false;
    useEditorPassage.setState(null);
  };
}

/** An effect for the editor's own screen, while it is in front. */
export function noteScreenInFront(): () => void {
  isInFront = true;
  useEditorPassage.setState(null);
  return () => {
    isInFront = false;
  };
}
