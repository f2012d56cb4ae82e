import { HOUSEHOLD_DEFAULTS, SCENARIO_DEFAULTS } from '../../../functions/shared/limits.js';

/** Merges the household's and the scenario's settings, with a default for each absent field. */
export function resolveAssumptions({ household, scenario, people }) {
  return {
    stateCode: household.stateCode,
    filingStatus: people.length > 1 ? 'mfj' : (household.filingStatus ?? 'single'),
    inflationPct: household.inflationPct ?? HOUSEHOLD_DEFAULTS.inflationPct,
    defaultReturnPct: household.defaultReturnPct ?? HOUSEHOLD_DEFAULTS.defaultReturnPct,
    survivorSpendingPct: household.survivorSpendingPct ?? HOUSEHOLD_DEFAULTS.survivorSpendingPct,
    benchmarkPremiumMonthly: household.benchmarkPremiumMonthly ?? null,
    hasPartnerHealthCoverage: Boolean(household.hasPartnerHealthCoverage),
    annualSpending: scenario.annualSpending,
    strategy: scenario.strategy ?? SCENARIO_DEFAULTS.strategy,
    returnOverridePct: scenario.returnOverridePct ?? null,
    keepsSubsidy: Boolean(scenario.keepsSubsidy),
  };
}
