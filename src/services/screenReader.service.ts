import { AccessibilityInfo, Platform } from 'react-native';

/** Browsers don't tell, and react-native-web always answers yes. */
export async function isScreenReaderOn(): Promise<boolean> {
  return Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();
}

/** Queued, so that VoiceOver doesn't cut it off with the next focus change. */
export function announce(text: string): void {
  if (Platform.OS !== 'web') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }
}
