import { create } from 'zustand';

const DEFAULT_REM_PX = 16;

// react-native-web always reports a scale of 1, so the browser's font size is measured instead.
const probe = document.body.appendChild(document.createElement('div'));
probe.style.cssText = 'position:fixed;width:1rem;visibility:hidden';
const measure = (): number => probe.getBoundingClientRect().width / DEFAULT_REM_PX;

const useMeasured = create<number>(measure);
new ResizeObserver(() => useMeasured.setState(measure(), true)).observe(probe);

export function useTextScale(): number {
  return useMeasured();
}

/** A CSS length, which react-native-web takes wherever React Native takes a number. */
export function textLength(points: number, maxScale?: number): string {
  const rems = `${points / DEFAULT_REM_PX}rem`;
  return maxScale ? `min(${rems}, ${points * maxScale}px)` : rems;
}
