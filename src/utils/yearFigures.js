/** The withdrawal of a projection row from each source, in future dollars. */
export const WITHDRAWAL_FIGURES = {
  traditional: ({ withdrawals }) => withdrawals.k401 + withdrawals.tradIra,
  taxable: ({ withdrawals }) => withdrawals.taxable,
  roth: ({ withdrawals }) => withdrawals.rothIra,
  cash: ({ withdrawals }) => withdrawals.other,
  hsa: ({ withdrawals }) => withdrawals.hsa,
};

/** The annual table's figures in column order. `stateTax` is null where it is not estimated. */
export const YEAR_FIGURES = {
  ...WITHDRAWAL_FIGURES,
  socialSecurity: (row) => row.ssIncome,
  otherIncome: (row) => row.pensionIncome + row.otherIncome,
  conversion: (row) => row.rothConversion,
  federalTax: (row) => row.fedTax,
  stateTax: (row) => row.stateTax,
  penalty: (row) => row.penalty,
  healthCost: (row) => row.healthCost,
  shortfall: (row) => row.shortfall,
  netWorth: (row) => row.netWorth,
};

/** The series of the income chart from the bottom up, in future dollars before tax. */
export const INCOME_FIGURES = {
  pay: (row) => row.wages,
  socialSecurity: YEAR_FIGURES.socialSecurity,
  otherIncome: YEAR_FIGURES.otherIncome,
  traditional: YEAR_FIGURES.traditional,
  taxable: YEAR_FIGURES.taxable,
  roth: YEAR_FIGURES.roth,
  cashAndHsa: (row) => YEAR_FIGURES.cash(row) + YEAR_FIGURES.hsa(row),
};

/** Converts an `amount` of `row`'s year to `dollarMode`, which is `today` or `future`. */
export function convertAmount(amount, row, dollarMode) {
  return dollarMode === 'today' && amount !== null ? amount / row.inflationFactor : amount;
}
