import { httpsCallable } from 'firebase/functions';

const CALL_TIMEOUT_MS = 30_000;

export function createCallableService(functions) {
  return {
    /** Resolves with the function's result. A refusal rejects with `error.details.reason`. */
    async call(name, payload = {}) {
      const response = await httpsCallable(functions, name, { timeout: CALL_TIMEOUT_MS })(payload);
      return response.data;
    },
  };
}
