/** Returns one person's Social Security and basic Medicare tax on gross `wages`. */
export function calculateFicaTax(rules, wages) {
  const { payrollTax, payrollWageBase } = rules.federal;
  return (
    payrollTax.socialSecurityRate * Math.min(wages, payrollWageBase) +
    payrollTax.medicareRate * wages
  );
}

/** Returns the employee payroll tax in dollars a year on the gross `wages` of all `people`. */
export function calculatePayrollTax(rules, people) {
  let ficaTax = 0;
  let combinedWages = 0;
  for (let index = 0; index < people.length; index += 1) {
    ficaTax += calculateFicaTax(rules, people[index].wages);
    combinedWages += people[index].wages;
  }
  const { additionalMedicareRate, additionalMedicareThreshold } = rules.federal.payrollTax;
  return (
    ficaTax + additionalMedicareRate * Math.max(0, combinedWages - additionalMedicareThreshold)
  );
}
