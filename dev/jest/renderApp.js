import { act, cleanup, configure, render } from '@testing-library/react-native';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { App } from '../../App';
import { createEmulatorBackend } from '../emulatorBackend';
import { createMemoryServices } from '../memoryServices';

configure({ asyncUtilTimeout: 20000 });

const backends = [];
let consoleError;

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});

afterEach(async () => {
  cleanup();
  await Promise.all(backends.splice(0).map((backend) => backend.dispose()));
  const errors = consoleError.mock.calls;
  consoleError.mockRestore();
  expect(errors).toEqual([]);
});

/**
 * Renders the whole app on the emulators, signed in as `user` if given. The other options are
 * those of createMemoryServices.
 */
export async function renderApp({ user, ...deviceOptions } = {}) {
  const backend = createEmulatorBackend();
  backends.push(backend);
  if (user) await signInWithEmailAndPassword(backend.clients.auth, user.email, user.password);
  const services = { ...createMemoryServices(deviceOptions), ...backend };
  render(<App services={services} />);
  await act(async () => {});
  return { services };
}
