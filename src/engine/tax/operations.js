// Operations that the federal and state calculations share. Each records its own step.

/** Returns `amount` less `deduction`. The result may be negative. */
export function applyDeduction(amount, code, deduction, recorder) {
  recorder?.addLine(code, -deduction);
  return amount - deduction;
}

/** Returns `amount` less the exemptions per filer and per filer aged 65 or older. */
export function applyExemptions(amount, figures, summary, recorder) {
  const personalExemptions = figures.personalExemption * summary.filerCount;
  const ageExemptions = figures.ageExemption * summary.seniorCount;
  recorder?.addLine('personalExemption', -personalExemptions);
  recorder?.addLine('ageExemption', -ageExemptions);
  return amount - personalExemptions - ageExemptions;
}

/** Returns the taxable income, `amount` floored at 0, and ends the income section. */
export function finalizeTaxableIncome(amount, recorder) {
  const taxableIncome = amount > 0 ? amount : 0;
  if (recorder) {
    recorder.addLine('unusedDeductions', taxableIncome - amount);
    recorder.addSubtotal('taxableIncome', taxableIncome);
    recorder.startTaxSection();
  }
  return taxableIncome;
}

/** Returns `rate` (a fraction) of `base`, or 0 if `base` is negative. */
export function applyRate(code, rate, base, recorder) {
  if (base <= 0) return 0;
  recorder?.addLine(code, rate * base, { rate, base });
  return rate * base;
}

/** Returns `tax` less a non-refundable `credit`. */
export function applyCredit(tax, code, credit, recorder) {
  const appliedCredit = credit < tax ? credit : tax;
  recorder?.addLine(code, -appliedCredit);
  return tax - appliedCredit;
}

/** Returns how many whole or partial steps of `stepSize` lie between `threshold` and `amount`. */
export function countPhaseOutSteps(amount, threshold, stepSize) {
  return amount > threshold ? Math.ceil((amount - threshold) / stepSize) : 0;
}
