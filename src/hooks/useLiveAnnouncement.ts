import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each change of `text` to VoiceOver, which ignores the `aria-live` that TalkBack reads. */
export function useLiveAnnouncement(text: string): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text !== previousText.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
    previousText.current = text;
  }, [text]);
}
