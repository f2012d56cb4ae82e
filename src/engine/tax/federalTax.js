import { applyBrackets, applyGainBrackets } from './brackets';
import { recordContributions, recordGrossIncome } from './income';
import { applyCredit, applyRate, finalizeTaxableIncome } from './operations';

const DEDUCTIBLE_CONTRIBUTIONS = { k401: true, ira: true, hsa: true };

/** Returns the part of the `socialSecurity` benefits that counts toward AGI (26 USC 86). */
export function calculateTaxableSocialSecurity(figures, baseIncome, socialSecurity) {
  if (socialSecurity === 0) return 0;
  const { lowerThreshold, lowerShare, upperThreshold, upperShare } = figures.socialSecurityTiers;
  const provisionalIncome = baseIncome + socialSecurity / 2;
  if (provisionalIncome <= lowerThreshold) return 0;
  if (provisionalIncome <= upperThreshold) {
    return lowerShare * Math.min(socialSecurity, provisionalIncome - lowerThreshold);
  }
  const lowerTierAmount = lowerShare * Math.min(socialSecurity, upperThreshold - lowerThreshold);
  const upperTierAmount = upperShare * (provisionalIncome - upperThreshold);
  return Math.min(upperShare * socialSecurity, lowerTierAmount + upperTierAmount);
}

function calculateSeniorDeduction(figures, adjustedGrossIncome) {
  const { threshold, rate } = figures.seniorPhaseOut;
  if (adjustedGrossIncome <= threshold) return figures.seniorDeduction;
  return Math.max(0, figures.seniorDeduction - rate * (adjustedGrossIncome - threshold));
}

/** Returns the sum of the standard, age and senior deductions. */
export function calculateDeductions(figures, adjustedGrossIncome, seniorCount, recorder) {
  const ageDeduction = seniorCount * figures.ageDeduction;
  const seniorDeduction =
    figures.seniorDeduction > 0
      ? seniorCount * calculateSeniorDeduction(figures, adjustedGrossIncome)
      : 0;
  if (recorder) {
    recorder.addLine('standardDeduction', -figures.standardDeduction);
    recorder.addLine('ageDeduction', -ageDeduction);
    recorder.addLine('seniorDeduction', -seniorDeduction, {
      limit: figures.seniorPhaseOut.threshold,
    });
  }
  return figures.standardDeduction + ageDeduction + seniorDeduction;
}

/** Gains stack on ordinary income, and the sum is capped at the ordinary tax on both. */
function calculateRegularTax(figures, ordinaryTaxableIncome, taxableIncome, recorder) {
  const ordinaryTax = applyBrackets(figures.brackets, ordinaryTaxableIncome, recorder);
  if (taxableIncome === ordinaryTaxableIncome) return ordinaryTax;

  const gainsTax = applyGainBrackets(
    figures.gainBrackets,
    ordinaryTaxableIncome,
    taxableIncome,
    recorder,
  );
  if (gainsTax === 0) return ordinaryTax;

  const stackedTax = ordinaryTax + gainsTax;
  const excessTax = stackedTax - applyBrackets(figures.brackets, taxableIncome, null);
  return excessTax > 0 ? applyCredit(stackedTax, 'gainsTaxCap', excessTax, recorder) : stackedTax;
}

function calculateInvestmentIncomeTax(figures, income, adjustedGrossIncome, recorder) {
  const { threshold, rate } = figures.investmentIncomeTax;
  if (adjustedGrossIncome <= threshold) return 0;
  const base = Math.min(income.longTermGains + income.interest, adjustedGrossIncome - threshold);
  return applyRate('investmentIncomeTax', rate, base, recorder);
}

/** Returns the result of `calculateTaxes` with `stateTax` still null. */
export function calculateFederalTax(figures, income, summary, recorder) {
  const { baseIncome, socialSecurity, seniorCount } = summary;
  const taxableSocialSecurity = calculateTaxableSocialSecurity(figures, baseIncome, socialSecurity);
  const adjustedGrossIncome = baseIncome + taxableSocialSecurity;
  if (recorder) {
    recordGrossIncome(income, summary, recorder);
    recordContributions(income, DEDUCTIBLE_CONTRIBUTIONS, recorder);
    recorder.addLine('untaxedSocialSecurity', taxableSocialSecurity - socialSecurity);
    recorder.addSubtotal('adjustedGrossIncome', adjustedGrossIncome);
  }

  const deductions = calculateDeductions(figures, adjustedGrossIncome, seniorCount, recorder);
  const taxableIncome = finalizeTaxableIncome(adjustedGrossIncome - deductions, recorder);
  const ordinaryTaxableIncome =
    taxableIncome > income.longTermGains ? taxableIncome - income.longTermGains : 0;
  const federalTax =
    calculateRegularTax(figures, ordinaryTaxableIncome, taxableIncome, recorder) +
    calculateInvestmentIncomeTax(figures, income, adjustedGrossIncome, recorder);
  recorder?.addTotal('federalTax', federalTax);

  return {
    baseIncome,
    adjustedGrossIncome,
    taxableSocialSecurity,
    taxableIncome,
    ordinaryTaxableIncome,
    federalTax,
    stateTax: null,
  };
}
