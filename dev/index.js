import { registerRootComponent } from 'expo';
import { browserLocalPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { Platform } from 'react-native';

import { App } from '../App';
import { NativeDatePicker } from '../src/components/platform/NativeDatePicker';
import { createAuthPersistence } from '../src/config/authPersistence';
import { deviceServices } from '../src/services/deviceServices';
import { createEmulatorBackend } from './emulatorBackend';
import { browserControls, browserServices } from './standIns/browserServices';
import { TestLoginMenu } from './TestLoginMenu';

const APP_NAME = 'twoward-dev';
// An Android emulator reaches the computer's loopback address at 10.0.2.2.
const LOOPBACK_HOST = Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1';

function setUpBrowser() {
  const backend = createEmulatorBackend({
    appName: APP_NAME,
    persistence: browserLocalPersistence,
  });
  globalThis.devControls = {
    ...browserControls,
    disconnect: backend.dispose,
    signIn: async ({ email, password }) => {
      await signInWithEmailAndPassword(backend.clients.auth, email, password);
    },
  };
  return {
    services: { ...deviceServices, ...backend, ...browserServices },
    hasTestLogins: !localStorage.getItem('dev.hidesTestLogins'),
  };
}

function setUpPhone() {
  const backend = createEmulatorBackend({
    appName: APP_NAME,
    persistence: createAuthPersistence(deviceServices.storage),
    host: process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST,
  });
  return {
    services: { ...deviceServices, ...backend, DatePicker: NativeDatePicker },
    hasTestLogins: true,
  };
}

const { services, hasTestLogins } = Platform.OS === 'web' ? setUpBrowser() : setUpPhone();

registerRootComponent(() => <App services={services}>{hasTestLogins && <TestLoginMenu />}</App>);
