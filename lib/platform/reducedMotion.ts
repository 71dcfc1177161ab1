import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Follows the phone's setting while the app runs, which Reanimated's own hook does not. */
export const useIsMotionReduced = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener('reduceMotionChanged', set);
  return false;
});
