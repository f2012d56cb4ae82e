import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as Network from 'expo-network';
import { AppState } from 'react-native';

import { shareService } from './shareService';

function subscribeToNetwork(listener) {
  const reportState = (state) => listener(state.isConnected !== false);
  const readState = () => Network.getNetworkStateAsync().then(reportState);
  readState();
  const subscription = Network.addNetworkStateListener(reportState);
  // Android reports a background network restriction as offline, and emits no event when it ends.
  const unsubscribeFromResume = subscribeToResume(readState);
  return () => {
    subscription.remove();
    unsubscribeFromResume();
  };
}

function subscribeToResume(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

function subscribeToLinks(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

/** The phone's own capabilities, behind the interfaces that the store and the screens call. */
export const deviceServices = {
  storage: AsyncStorage,
  network: { subscribe: subscribeToNetwork },
  appState: { subscribeToResume },
  clock: { getNow: () => Date.now() },
  ids: { createId: randomUUID },
  links: {
    createInviteUrl: (code) => Linking.createURL(`join/${code}`),
    getInitialUrl: Linking.getInitialURL,
    subscribe: subscribeToLinks,
  },
  share: shareService,
  clipboard: { copyText: Clipboard.setStringAsync, readText: Clipboard.getStringAsync },
  haptics: {
    playSelection: () => Haptics.selectionAsync(),
    playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    playWarning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  },
};
