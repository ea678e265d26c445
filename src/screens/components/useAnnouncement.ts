import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak message whenever it changes; iOS has no live regions. A hidden screen
 * is still mounted, and stays silent. A toast belongs to no screen.
 */
export function useAnnouncement(message: string | null): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
