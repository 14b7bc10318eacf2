import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** VoiceOver has no live regions. Android and browsers read those, so they need no call. */
export function announce(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

/** For a view with the alert role, which only a browser reads out by itself. */
export function useAlert(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
