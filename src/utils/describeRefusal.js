import { i18n } from '../i18n';

/** Returns the user-facing sentence for a refusal from the store or a callable. */
export function describeRefusal({ reason, details }) {
  const key = details?.decisionTitle ? 'scenarioHasNamedDecision' : reason;
  return i18n.t([`sync:reason.${key}`, 'sync:reason.denied'], { replace: details });
}
