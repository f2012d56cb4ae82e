import { HttpsError } from 'firebase-functions/https';
import { REFUSAL_REASONS } from '../../shared/refusalReasons.js';

const ERROR_CODES = {
  [REFUSAL_REASONS.invalidInput]: 'invalid-argument',
  [REFUSAL_REASONS.inviteUnknown]: 'not-found',
  [REFUSAL_REASONS.scenarioUnknown]: 'not-found',
  [REFUSAL_REASONS.notPlanOwner]: 'permission-denied',
  [REFUSAL_REASONS.notScenarioCreator]: 'permission-denied',
};

/** Creates the error for a call that a retry cannot fix. The app maps `reason` to its own text. */
export function createRefusal(reason, details = {}) {
  const code = ERROR_CODES[reason] ?? 'failed-precondition';
  return new HttpsError(code, `The call was refused with reason "${reason}".`, {
    reason,
    ...details,
  });
}
