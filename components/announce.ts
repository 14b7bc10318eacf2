import { AccessibilityInfo, Platform } from 'react-native';

/** VoiceOver has no live regions. Android and browsers read those, so they need no call. */
export function announce(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
