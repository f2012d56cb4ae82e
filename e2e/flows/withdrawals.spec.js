import { seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, moveToState, PRIYA } from '../../dev/seed/samples';
import { dragSlider } from '../support/ageSlider';
import { pressRadio, parseDigits } from '../support/controls';
import { getCurve } from '../support/dashboard';
import { expect, getField, getVisibleText, openTab, pressButton, test } from '../support/phone';
import { EARLY_RETIREES, getCell, openAnnualTable, openIncomeTab } from '../support/withdrawals';

async function readCell(page, column, year) {
  return parseDigits(await getCell(page, column, year).innerText());
}

function getStrategyFigure(page, strategy, label) {
  return page.getByRole('group', { name: strategy }).getByRole('button', { name: label });
}

test('acceptance check 2: a $100,000 Roth at 5% ends its first year at $105,000', async ({
  openPhone,
}) => {
  const accounts = [{ name: 'Roth', type: 'rothIra', balance: 100000, returnPct: 5 }];
  const page = await openIncomeTab(
    openPhone,
    await seedPlan({ ...PRIYA, accounts, cashFlows: [] }),
  );
  await openAnnualTable(page);

  await expect(getCell(page, 'Ending balance', 2027)).toHaveText('$105,000');
  await expect(getCell(page, 'Roth IRA', 2027)).toHaveAccessibleName('Roth IRA in 2027, $0');
});

test('acceptance check 8: state tax in Texas is $0 in every year', async ({ openPhone }) => {
  const page = await openIncomeTab(openPhone, await seedPlan(moveToState(PRIYA, 'TX')));
  await openAnnualTable(page);

  // Priya turns 95 in 2063. Each scroll mounts the following rows.
  for (let year = 2027; year <= 2063; year += 1) {
    const cell = getCell(page, 'State tax', year);
    await cell.scrollIntoViewIfNeeded();
    await expect(cell).toHaveAccessibleName(`State tax in ${year}, $0`);
  }
  await expect(getCell(page, 'State tax', 2064)).toHaveCount(0);
  await expect(getCell(page, 'State tax', 2027)).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Explain State tax' })).toBeInViewport();
  await expect(page.getByRole('button', { name: '2063, Priya 95' })).toBeInViewport();
});

test('acceptance check 9: the table of a plan in Oregon has no state tax estimate', async ({
  openPhone,
}) => {
  const page = await openIncomeTab(openPhone, await seedPlan(moveToState(PRIYA, 'OR')));
  await openAnnualTable(page);

  await expect(getVisibleText(page, 'State tax not estimated')).toBeInViewport();
  await expect(getCell(page, 'State tax', 2027)).toHaveText('Not estimated');
});

test('the Income tab reflects a slider released while it was hidden', async ({ openPhone }) => {
  const page = await openIncomeTab(openPhone, await seedPlan(PRIYA));
  const strategies = page.getByRole('radiogroup', { name: 'Withdrawal strategy' });
  const textAt65 = await strategies.textContent();

  await openTab(page, 'Plan');
  await dragSlider(page, { fromAge: 65, toAge: 70 });
  await openTab(page, 'Income');

  await expect(strategies).not.toHaveText(textAt65);
});

test('changing the state changes the curve and the table', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedPlan(moveToState(EARLY_RETIREES, 'TX')) });
  const curve = getCurve(page);
  const texasPath = await curve.getAttribute('d');
  await openTab(page, 'Income');
  await openAnnualTable(page);
  const texasBalance = await readCell(page, 'Ending balance', 2027);

  await openTab(page, 'More');
  await pressButton(page, /^Assumptions/);
  await pressButton(page, 'State you live in');
  await getField(page, 'Search by name or code').fill('Massachusetts');
  await pressRadio(page, 'Massachusetts');
  await pressButton(page, /^Save/);

  await openTab(page, 'Income');
  await expect(getCell(page, 'State tax', 2027)).toHaveText(/^\$[1-9]/);
  expect(await readCell(page, 'Ending balance', 2027)).toBeLessThan(texasBalance);
  await openTab(page, 'Plan');
  await expect(curve).not.toHaveAttribute('d', texasPath);
});

test('a state tax cell explains whose income was excluded, and links to the FAQ', async ({
  openPhone,
}) => {
  const page = await openIncomeTab(openPhone, await seedPlan(EARLY_RETIREES));
  await openAnnualTable(page);
  const cell = getCell(page, 'State tax', 2027);
  const cellText = await cell.innerText();
  await cell.click();

  const sheet = page.getByRole('dialog', { name: 'New York tax in 2027' });
  await expect(sheet.getByLabel('minus, Ruth’s retirement exclusion, $12,000')).toBeVisible();
  await expect(sheet.getByLabel(`equals, State tax, ${cellText}`)).toBeAttached();
  await pressButton(page, 'Which states’ taxes are estimated?');
  await expect(sheet).toHaveCount(0);
  await expect(page.getByRole('heading', { name: /^Which states’ taxes/ })).toBeVisible();
});

test('keeping the subsidy lowers the health cost, reaches another phone and can be undone', async ({
  openPhone,
}) => {
  const user = await seedPlan(EARLY_RETIREES);
  const page = await openIncomeTab(openPhone, user);
  const healthCost = getStrategyFigure(page, 'Roth ladder', /^Health cost/);
  const readHealthCost = async () => parseDigits(await healthCost.getAttribute('aria-label'));
  const unsubsidizedCost = await readHealthCost();
  await expect(page.getByRole('button', { name: /^At stake with Roth ladder, \$/ })).toBeVisible();

  await page.getByRole('switch', { name: 'Keep the subsidy' }).click();
  await expect.poll(readHealthCost).toBeLessThan(unsubsidizedCost);

  const otherPage = await openIncomeTab(openPhone, user);
  await otherPage.getByRole('switch', { name: 'Keep the subsidy', checked: true }).click();
  await expect.poll(readHealthCost).toBe(unsubsidizedCost);
});

test('choosing a strategy on the partner’s scenario saves a copy', async ({ openPhone }) => {
  const { spouse } = await seedCouple(DANA, LUIS);
  const page = await openIncomeTab(openPhone, spouse);

  await pressRadio(page, 'Roth ladder');

  await expect(getVisibleText(page, 'so we saved your own copy')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Roth ladder' })).toBeChecked();
  await pressButton(page, 'Scenario: Both at 62 (my copy)');
  await pressRadio(page, /^Both at 62(?! \(my)/);
  await expect(page.getByRole('radio', { name: 'Conventional' })).toBeChecked();
});

test('the headers and the cells of the table scroll sideways together', async ({ openPhone }) => {
  const page = await openIncomeTab(openPhone, await seedPlan(EARLY_RETIREES));
  await openAnnualTable(page);
  const getHeader = (column) => page.getByRole('button', { name: `Explain ${column}` });

  await pressButton(page, 'Swipe for taxes and balance');
  await expect(getHeader('Ending balance')).toBeInViewport({ ratio: 0.99 });

  await getHeader('401(k) and IRA').scrollIntoViewIfNeeded();
  await expect(getCell(page, '401(k) and IRA', 2027)).toBeInViewport({ ratio: 0.99 });
});

test('the table below the strategies keeps its headers in view', async ({ openPhone }) => {
  const page = await openIncomeTab(openPhone, await seedPlan(EARLY_RETIREES));
  await getVisibleText(page, 'Three ways to draw').hover();

  await page.mouse.wheel(0, 10000);

  await expect(page.getByRole('button', { name: '2062, Ruth 96, Omar 95' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Explain 401(k) and IRA' })).toBeInViewport();
});
