/** Makes VoiceOver read a message when it appears or changes. */
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** iOS ignores `aria-live`, which does the same job on Android. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
