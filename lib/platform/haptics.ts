import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

function cue(android: Haptics.AndroidHaptics, ios: () => Promise<void>): () => void {
  return () => {
    const play = Platform.select({ android: () => Haptics.performAndroidHapticsAsync(android), ios });
    // Older Android versions lack some of these, which is not worth reporting.
    play?.().catch(() => {});
  };
}

const { AndroidHaptics, ImpactFeedbackStyle, NotificationFeedbackType } = Haptics;

export const haptics = {
  key: cue(AndroidHaptics.Keyboard_Tap, () => Haptics.impactAsync(ImpactFeedbackStyle.Light)),
  tick: cue(AndroidHaptics.Clock_Tick, () => Haptics.selectionAsync()),
  saved: cue(AndroidHaptics.Confirm, () => Haptics.notificationAsync(NotificationFeedbackType.Success)),
  refused: cue(AndroidHaptics.Reject, () => Haptics.notificationAsync(NotificationFeedbackType.Error)),
  deleted: cue(AndroidHaptics.Long_Press, () => Haptics.impactAsync(ImpactFeedbackStyle.Medium)),
};
