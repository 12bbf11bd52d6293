import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader say `message`. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, VoiceOver interrupts what it is saying.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
