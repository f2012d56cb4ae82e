import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` on iOS, which ignores `aria-live`. Android needs that prop on the view. */
export function announceOnIos(message) {
  if (Platform.OS !== 'ios') return;
  // Without `queue`, the next focus change interrupts the message.
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Calls `announceOnIos` for each new truthy `message`, unless the enclosing screen is hidden. */
export function useAnnouncement(message) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message && navigation?.isFocused() !== false) announceOnIos(message);
  }, [message, navigation]);
}
