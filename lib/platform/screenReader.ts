import { AccessibilityInfo, Platform } from 'react-native';

/** A browser cannot tell, and react-native-web always answers yes. */
export async function isScreenReaderOn(): Promise<boolean> {
  return Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();
}

/** On the web a live region does this instead. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}
