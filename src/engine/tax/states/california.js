import { applyBrackets } from '../brackets';
import {
  applyCredit,
  applyDeduction,
  applyRate,
  countPhaseOutSteps,
  finalizeTaxableIncome,
} from '../operations';

function calculateExemptionCredits(figures, { summary, adjustedGrossIncome }) {
  const { stepSize, reductionPerStep } = figures.creditPhaseOut;
  const stepCount = countPhaseOutSteps(
    adjustedGrossIncome,
    figures.creditPhaseOutThreshold,
    stepSize,
  );
  const credit = Math.max(0, figures.exemptionCredit - stepCount * reductionPerStep);
  return credit * (summary.filerCount + summary.seniorCount);
}

function calculateEarlyWithdrawalTax(figures, people, recorder) {
  let penalizedWithdrawal = 0;
  for (let index = 0; index < people.length; index += 1) {
    penalizedWithdrawal += people[index].penalizedWithdrawal;
  }
  return applyRate(
    'earlyWithdrawalTax',
    figures.earlyWithdrawalRate,
    penalizedWithdrawal,
    recorder,
  );
}

export function calculateCaliforniaTax({ state: figures }, taxReturn, recorder) {
  const { stateIncome, income } = taxReturn;
  const { standardDeduction, surtax } = figures;
  const netIncome = applyDeduction(stateIncome, 'standardDeduction', standardDeduction, recorder);
  const taxableIncome = finalizeTaxableIncome(netIncome, recorder);

  const bracketTax = applyBrackets(figures.brackets, taxableIncome, recorder);
  const credits = calculateExemptionCredits(figures, taxReturn);
  return (
    applyCredit(bracketTax, 'exemptionCredit', credits, recorder) +
    applyRate('surtax', surtax.rate, taxableIncome - surtax.threshold, recorder) +
    calculateEarlyWithdrawalTax(figures, income.people, recorder)
  );
}
