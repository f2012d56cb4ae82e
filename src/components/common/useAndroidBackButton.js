import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the default action of the Android back button while `onPress` is not null. */
export function useAndroidBackButton(onPress) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onPress) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
