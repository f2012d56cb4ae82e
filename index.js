import { registerRootComponent } from 'expo';

import { App } from './App';
import { NativeDatePicker } from './src/components/platform/NativeDatePicker';
import { createAuthPersistence } from './src/config/authPersistence';
import { createFirebaseClients } from './src/config/firebase';
import { readFirebaseOptions } from './src/config/firebaseOptions';
import { createBackendServices } from './src/services/backendServices';
import { deviceServices } from './src/services/deviceServices';

const clients = createFirebaseClients({
  options: readFirebaseOptions(),
  persistence: createAuthPersistence(deviceServices.storage),
});

const services = {
  ...deviceServices,
  ...createBackendServices(clients),
  DatePicker: NativeDatePicker,
};

registerRootComponent(() => <App services={services} />);
