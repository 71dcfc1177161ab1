import { AccessibilityInfo, type HostInstance, Platform } from 'react-native';

/** A browser cannot tell, and react-native-web always answers yes. */
export async function isScreenReaderOn(): Promise<boolean> {
  return Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();
}

/** Does nothing in a browser, where live regions are read out instead. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** Does nothing in a browser, where a screen reader follows the keyboard's focus. */
export function moveReaderFocus(view: HostInstance | null | undefined): void {
  if (view && Platform.OS !== 'web') AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
