import { act, cleanup, configure, render } from '@testing-library/react-native';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { App } from '../../App';
import { createEmulatorBackend } from '../emulatorBackend';
import { createMemoryServices } from '../memoryServices';

// Real listeners and timers update state outside act(), and the SDK logs each reconnection.
const EXPECTED_LOG_PATTERN = /not wrapped in act|@firebase\/firestore/;

configure({ asyncUtilTimeout: 30000 });

const backends = [];
const loggedErrors = [];

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...values) => {
    if (!EXPECTED_LOG_PATTERN.test(values[0])) loggedErrors.push(values);
  });
});

afterEach(async () => {
  cleanup();
  await Promise.all(backends.splice(0).map((backend) => backend.dispose()));
  expect(loggedErrors.splice(0)).toEqual([]);
});

/**
 * Renders the whole app on the emulators, signed in as `user` if given. `overrides` replaces
 * services, and the other options are those of createMemoryServices.
 */
export async function renderApp({ user, overrides, ...deviceOptions } = {}) {
  const backend = createEmulatorBackend();
  backends.push(backend);
  if (user) await signInWithEmailAndPassword(backend.clients.auth, user.email, user.password);
  const services = { ...createMemoryServices(deviceOptions), ...backend, ...overrides };
  render(<App services={services} />);
  await act(async () => {});
  return { services };
}
