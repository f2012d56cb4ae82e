import { expect, getVisibleText, openTab, pressButton } from './phone';

/** Retired at 61 and 60 in New York. Bracket fill and the Roth ladder cross the subsidy cliff. */
export const EARLY_RETIREES = {
  household: { stateCode: 'NY' },
  person: {
    displayLabel: 'Ruth',
    birthDate: '1966-03-10',
    retireAge: 61,
    isRetired: true,
    ssPiaMonthly: 2900,
  },
  partner: {
    displayLabel: 'Omar',
    birthDate: '1967-02-20',
    retireAge: 60,
    isRetired: true,
    ssPiaMonthly: 1100,
  },
  scenario: { name: 'Retired now', annualSpending: 88000 },
  accounts: [
    { name: 'Old 401(k)', type: 'k401', balance: 900000 },
    { name: 'Rollover IRA', type: 'tradIra', balance: 300000, holder: 'partner' },
    { name: 'Brokerage', type: 'taxable', balance: 600000, costBasis: 420000, holder: 'joint' },
  ],
  cashFlows: [{ name: 'School pension', type: 'pension', annualAmount: 12000, startYear: 2027 }],
};

export async function openIncomeTab(openPhone, user) {
  const page = await openPhone({ user });
  await openTab(page, 'Income');
  return page;
}

export async function openAnnualTable(page) {
  await pressButton(page, 'See the annual table');
  await expect(getVisibleText(page, 'Tap a figure to see why')).toBeVisible();
}

/** Returns a cell of the annual table. Only the rows near the viewport exist. */
export function getCell(page, column, year) {
  return page.getByRole('button', { name: `${column} in ${year},` });
}
