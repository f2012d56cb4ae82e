import { createBackendServices } from '../src/services/backendServices';
import { createEmulatorClients, disposeClients } from './emulatorClients';

/** Creates the app's auth, plan and callable services on the local emulators. */
export function createEmulatorBackend(options) {
  const clients = createEmulatorClients(options);
  return { ...createBackendServices(clients), clients, dispose: () => disposeClients(clients) };
}
