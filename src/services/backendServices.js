import { createAuthService } from './authService';
import { createCallableService } from './callableService';
import { createPlanService } from './planService';

/** Creates the services that talk to Firebase, from the SDK instances. */
export function createBackendServices({ auth, firestore, functions }) {
  return {
    auth: createAuthService(auth),
    plan: createPlanService(firestore),
    callables: createCallableService(functions),
  };
}
