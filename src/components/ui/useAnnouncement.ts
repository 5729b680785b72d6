import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes a screen reader speak each new `message`. `aria-live` has no effect on iOS. */
export function useAnnouncement(message: string): void {
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
}
