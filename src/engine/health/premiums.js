import health from '../data/health.json';

const { ageCurve, benchmarkPremium, medicarePartB } = health;

function getAgeFactor(age) {
  const index = Math.min(Math.max(0, age - ageCurve.firstAge), ageCurve.factors.length - 1);
  return ageCurve.factors[index];
}

const MONTHLY_PREMIUM_PER_FACTOR = benchmarkPremium.monthly / getAgeFactor(benchmarkPremium.age);

/** Returns one person's national benchmark premium at `age`. */
export function getDefaultMonthlyPremium(rules, age) {
  return MONTHLY_PREMIUM_PER_FACTOR * getAgeFactor(age) * rules.indexFactor;
}

/** Returns one person's monthly Part B premium with IRMAA. `magi` is that of two years before. */
export function calculateMedicarePremium(rules, magi) {
  let monthly = medicarePartB.standardMonthly;
  for (let index = 0; index < medicarePartB.tiers.length; index += 1) {
    const tier = medicarePartB.tiers[index];
    const threshold = tier.threshold[rules.filingStatus] * rules.indexFactor;
    if (tier.includesThreshold ? magi < threshold : magi <= threshold) break;
    monthly = tier.monthly;
  }
  return monthly * rules.indexFactor;
}
