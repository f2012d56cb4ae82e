import { applyBrackets, findTier } from '../brackets';
import { sumRetirementIncome } from '../income';
import { applyCredit, applyDeduction, finalizeTaxableIncome } from '../operations';

/** Each person has their own cap from age 59½; an unused amount does not pass to the spouse. */
function calculateRetirementExclusion(figures, people, recorder) {
  const limit = figures.retirementExclusion;
  let totalExclusion = 0;
  for (let personIndex = 0; personIndex < people.length; personIndex += 1) {
    const person = people[personIndex];
    const exclusion = person.isRetirementAge ? Math.min(limit, sumRetirementIncome(person)) : 0;
    recorder?.addLine('newYorkExclusion', -exclusion, { personIndex, limit });
    totalExclusion += exclusion;
  }
  return totalExclusion;
}

/** Taxable income selects the tier, and New York AGI phases its increment in. */
function calculateRecapture(figures, newYorkIncome, taxableIncome, recorder) {
  const tiers = figures.recaptureTiers;
  const limit = tiers[0].start;
  if (newYorkIncome <= limit) return 0;

  let index = 0;
  while (index < tiers.length - 1 && taxableIncome > tiers[index + 1].start) index += 1;
  const { start, base, increment } = tiers[index];
  const phaseInShare = Math.min(1, (newYorkIncome - start) / figures.recapturePhaseInRange);
  const recapture = base + increment * phaseInShare;
  recorder?.addLine('recapture', recapture, { limit });
  return recapture;
}

export function calculateNewYorkTax({ state: figures }, taxReturn, recorder) {
  const { income, stateIncome, adjustedGrossIncome } = taxReturn;
  const newYorkIncome =
    stateIncome - calculateRetirementExclusion(figures, income.people, recorder);
  const netIncome = applyDeduction(
    newYorkIncome,
    'standardDeduction',
    figures.standardDeduction,
    recorder,
  );
  const taxableIncome = finalizeTaxableIncome(netIncome, recorder);

  const tax =
    applyBrackets(figures.brackets, taxableIncome, recorder) +
    calculateRecapture(figures, newYorkIncome, taxableIncome, recorder);
  const creditTier = findTier(figures.householdCreditTiers, adjustedGrossIncome);
  return creditTier ? applyCredit(tax, 'householdCredit', creditTier.credit, recorder) : tax;
}
