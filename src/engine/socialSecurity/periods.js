import {
  calculateOwnBenefit,
  calculateSpousalBenefit,
  calculateSurvivorBenefit,
  getSpousalStartMonth,
} from './formulas';

function createPersonPeriods(claimant, partner, { endMonth, partnerDeath }) {
  const spousalStartMonth = partner ? getSpousalStartMonth(claimant, partner) : Infinity;
  const survivorBenefit = partnerDeath
    ? calculateSurvivorBenefit(claimant, partner, partnerDeath)
    : { startMonth: Infinity, monthly: 0 };
  const startMonths = [
    claimant.claimMonth,
    claimant.fullRetirementMonth,
    spousalStartMonth,
    survivorBenefit.startMonth,
  ]
    .filter((month) => month >= claimant.claimMonth && month < endMonth)
    .sort((first, second) => first - second);

  return startMonths.map((startMonth, index) => {
    const own = calculateOwnBenefit(claimant, startMonth);
    const isSurvivor = startMonth >= survivorBenefit.startMonth;
    const hasSpousal = !isSurvivor && startMonth >= spousalStartMonth;
    return {
      startMonth,
      endMonth: startMonths[index + 1] ?? endMonth,
      own,
      spousal: hasSpousal ? calculateSpousalBenefit(claimant, partner, startMonth) : 0,
      survivor: isSurvivor ? Math.max(0, survivorBenefit.monthly - own) : 0,
    };
  });
}

/**
 * Splits each claimant's benefits into periods `[startMonth, endMonth)` of constant monthly
 * amounts. `deaths[i]` is null or `{ deathMonth, firstPayableMonth }`, where `firstPayableMonth`
 * is the first month in which the partner is paid instead of person `i`.
 */
export function createBenefitPeriods(claimants, deaths) {
  return claimants.map((claimant, index) =>
    createPersonPeriods(claimant, claimants[1 - index], {
      endMonth: deaths[index]?.firstPayableMonth ?? Infinity,
      partnerDeath: deaths[1 - index],
    }),
  );
}

/** Sums one person's `periods` over the months `[fromMonth, toMonth)`. */
export function sumBenefits(periods, fromMonth, toMonth) {
  let own = 0;
  let spousal = 0;
  let survivor = 0;
  let monthCount = 0;
  let spousalMonthCount = 0;
  for (let index = 0; index < periods.length; index += 1) {
    const period = periods[index];
    if (period.startMonth >= toMonth) break;
    if (period.endMonth <= fromMonth) continue;
    const count = Math.min(period.endMonth, toMonth) - Math.max(period.startMonth, fromMonth);
    own += period.own * count;
    spousal += period.spousal * count;
    survivor += period.survivor * count;
    monthCount += count;
    if (period.spousal > 0) spousalMonthCount += count;
  }
  const total = own + spousal + survivor;
  return { own, spousal, survivor, withheld: 0, total, monthCount, spousalMonthCount };
}
