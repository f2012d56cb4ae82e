import contributionLimits from './data/contributionLimits.json';
import federal from './data/federal.json';
import health from './data/health.json';
import socialSecurity from './data/socialSecurity.json';
import { createHealthRules } from './health/rules';

function getSubsidyCliff(householdSize) {
  return createHealthRules({ year: health.year, householdSize, inflationPct: 0 }).subsidyCliff;
}

/**
 * Returns the bundled figures that change yearly, as published and without inflation: the `years`
 * that they apply to, `amounts` in dollars, and `percentages` (5 means 5%).
 */
export function getPublishedFigures() {
  const { standardDeduction, bracketThresholds } = federal.figures;
  const { k401, qcd } = contributionLimits;
  const { earningsTest } = socialSecurity;
  const { benchmarkPremium, medicarePartB, subsidy } = health;
  const [firstSurchargeTier] = medicarePartB.tiers;

  return {
    years: {
      taxYear: federal.taxYear,
      limitYear: k401.taxYear,
      healthYear: health.year,
      benefitYear: socialSecurity.year,
    },
    amounts: {
      singleDeduction: standardDeduction.value.single,
      jointDeduction: standardDeduction.value.mfj,
      singleBracketTop: bracketThresholds.value.single[2],
      jointBracketTop: bracketThresholds.value.mfj[2],
      ...k401.value,
      qcdLimit: qcd.value,
      earningsLimit: earningsTest.beforeFullRetirementYear.limit,
      finalYearEarningsLimit: earningsTest.inFullRetirementYear.limit,
      benchmarkPremium: benchmarkPremium.monthly,
      singleCliff: getSubsidyCliff(1),
      coupleCliff: getSubsidyCliff(2),
      medicarePremium: medicarePartB.standardMonthly,
      singleSurchargeIncome: firstSurchargeTier.threshold.single,
      jointSurchargeIncome: firstSurchargeTier.threshold.mfj,
    },
    percentages: {
      lowestPremiumShare: subsidy.bands[0].initialPct,
      highestPremiumShare: subsidy.bands.at(-1).finalPct,
    },
  };
}
