import health from '../data/health.json';
import { calculateIndexFactor } from '../indexing';

const { povertyLine: guidelines, subsidy, medicaid } = health;

/** Returns the health figures of `year`, in that year's dollars. */
export function createHealthRules({ year, stateCode, householdSize, filingStatus, inflationPct }) {
  const indexFactor = calculateIndexFactor(health.year, year, inflationPct);
  const { firstPerson, additionalPerson } = guidelines.byState[stateCode] ?? guidelines.contiguous;
  const povertyLine = (firstPerson + additionalPerson * (householdSize - 1)) * indexFactor;
  const hasMedicaidExpansion = !medicaid.nonExpansionStates.includes(stateCode);
  const floorPct = hasMedicaidExpansion ? medicaid.incomeLimitPct : subsidy.minimumIncomePct;
  return {
    filingStatus,
    indexFactor,
    povertyLine,
    hasMedicaidExpansion,
    subsidyFloor: povertyLine * (floorPct / 100),
    subsidyCliff: povertyLine * (subsidy.maximumIncomePct / 100),
  };
}
