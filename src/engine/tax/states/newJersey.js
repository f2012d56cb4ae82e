import { applyBrackets, findTier } from '../brackets';
import { calculateInvestmentShare, sumRetirementIncome } from '../income';
import { applyCredit, applyExemptions, finalizeTaxableIncome } from '../operations';

function sumNetWages(people) {
  let netWages = 0;
  for (let index = 0; index < people.length; index += 1) {
    netWages += people[index].wages - people[index].pretaxContribution;
  }
  return netWages;
}

/** With `hasLowWages`, all of an eligible person's income qualifies (Worksheet D). */
function calculateQualifyingIncome(rule, income, person, hasLowWages) {
  if (person.age < rule.minimumAge) return 0;
  const retirementIncome = sumRetirementIncome(person);
  if (!hasLowWages) return retirementIncome;
  const netWages = Math.max(0, person.wages - person.pretaxContribution);
  return retirementIncome + netWages + person.otherIncome + calculateInvestmentShare(income);
}

/** The exclusion belongs to the return; its lines divide it in proportion to qualifying income. */
function recordExclusion(rule, income, hasLowWages, excludedShare, recorder) {
  income.people.forEach((person, personIndex) => {
    const amount = excludedShare * calculateQualifyingIncome(rule, income, person, hasLowWages);
    recorder.addLine('newJerseyExclusion', -amount, { personIndex, limit: rule.cap });
  });
}

function calculateRetirementExclusion(rule, { income, stateIncome }, recorder) {
  const { people } = income;
  const hasLowWages = sumNetWages(people) <= rule.wageLimit;
  let qualifyingIncome = 0;
  for (let index = 0; index < people.length; index += 1) {
    qualifyingIncome += calculateQualifyingIncome(rule, income, people[index], hasLowWages);
  }
  if (qualifyingIncome === 0) return 0;

  const tier = findTier(rule.tiers, stateIncome);
  if (!tier) {
    recorder?.addZeroLine('exclusionLost', { limit: rule.tiers[rule.tiers.length - 1].limit });
    return 0;
  }
  const base = hasLowWages ? Math.max(0, stateIncome) : qualifyingIncome;
  const exclusion = Math.min(rule.cap, tier.share * base, qualifyingIncome);
  if (recorder) recordExclusion(rule, income, hasLowWages, exclusion / qualifyingIncome, recorder);
  return exclusion;
}

export function calculateNewJerseyTax({ state: figures }, taxReturn, recorder) {
  const exclusion = calculateRetirementExclusion(figures.retirementExclusion, taxReturn, recorder);
  const newJerseyIncome = taxReturn.stateIncome - exclusion;
  const netIncome = applyExemptions(newJerseyIncome, figures, taxReturn.summary, recorder);
  const tax = applyBrackets(figures.brackets, finalizeTaxableIncome(netIncome, recorder), recorder);

  const isTaxDue = newJerseyIncome > figures.filingThreshold;
  return isTaxDue ? tax : applyCredit(tax, 'belowFilingThreshold', tax, recorder);
}
