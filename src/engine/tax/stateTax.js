import { recordContributions, recordGrossIncome } from './income';

/** Returns income without Social Security, less the contributions that the state deducts. */
function calculateStateIncome(figures, income, summary, recorder) {
  const isDeductible = figures.deductibleContributions;
  if (recorder) {
    recordGrossIncome(income, summary, recorder);
    income.people.forEach((person, personIndex) => {
      recorder.addLine('socialSecurityExclusion', -person.socialSecurity, { personIndex });
    });
    recordContributions(income, isDeductible, recorder);
  }
  return (
    summary.baseIncome +
    (isDeductible.k401 ? 0 : summary.pretaxContribution) +
    (isDeductible.ira ? 0 : summary.iraContribution) +
    (isDeductible.hsa ? 0 : summary.hsaContribution)
  );
}

/** Returns the state income tax in dollars, or null where it is not estimated. */
export function calculateStateTax(rules, income, summary, adjustedGrossIncome, recorder) {
  if (!rules.isStateTaxEstimated) return null;

  let stateTax = 0;
  if (rules.state) {
    const stateIncome = calculateStateIncome(rules.state, income, summary, recorder);
    const taxReturn = { income, summary, stateIncome, adjustedGrossIncome };
    stateTax = rules.calculateStateTax(rules, taxReturn, recorder);
  } else {
    recorder?.startTaxSection();
    recorder?.addZeroLine('noIncomeTax');
  }
  recorder?.addTotal('stateTax', stateTax);
  return stateTax;
}
