import { applyBrackets } from '../brackets';
import {
  applyCredit,
  applyDeduction,
  applyRate,
  countPhaseOutSteps,
  finalizeTaxableIncome,
} from '../operations';

function calculateExemptionCredits(figures, { summary, adjustedGrossIncome }) {
  const creditCount = summary.filerCount + summary.seniorCount;
  if (adjustedGrossIncome <= figures.creditPhaseOutThreshold)
    return figures.exemptionCredit * creditCount;

  const { stepSize, reductionPerStep } = figures.creditPhaseOut;
  const stepCount = countPhaseOutSteps(
    adjustedGrossIncome,
    figures.creditPhaseOutThreshold,
    stepSize,
  );
  const credit = Math.max(0, figures.exemptionCredit - stepCount * reductionPerStep);
  return credit * creditCount;
}

export function calculateCaliforniaTax({ state: figures }, taxReturn, recorder) {
  const { stateIncome, summary } = taxReturn;
  const { standardDeduction, surtax } = figures;
  const netIncome = applyDeduction(stateIncome, 'standardDeduction', standardDeduction, recorder);
  const taxableIncome = finalizeTaxableIncome(netIncome, recorder);

  const bracketTax = applyBrackets(figures.brackets, taxableIncome, recorder);
  const credits = calculateExemptionCredits(figures, taxReturn);
  return (
    applyCredit(bracketTax, 'exemptionCredit', credits, recorder) +
    applyRate('surtax', surtax.rate, taxableIncome - surtax.threshold, recorder) +
    applyRate(
      'earlyWithdrawalTax',
      figures.earlyWithdrawalRate,
      summary.penalizedWithdrawal,
      recorder,
    )
  );
}
