import { seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { dragSlider, holdSlider } from '../support/ageSlider';
import { getAnswer, readAnswer } from '../support/answers';
import { parseDigits } from '../support/controls';
import { getSignal, expectSliderAge } from '../support/dashboard';
import { PHONE_SIZES, setPhoneSize } from '../support/browser';
import { expect, getField, getVisibleText, openTab, pressButton, test } from '../support/phone';
import { chooseAction } from '../support/scenarios';

const EARLIEST = 'Earliest you could both retire';
const SPENDING = 'Most you could spend';
const NOT_GREEN = 'Tight|Runs short';

async function openCouple(openPhone, annualSpending) {
  const scenario = { name: 'Both at 62', annualSpending };
  const { owner } = await seedCouple({ ...DANA, scenario, scenarios: [] }, LUIS);
  return openPhone({ user: owner });
}

test('the earliest year is on track, and one year sooner is not', async ({ openPhone }) => {
  const page = await openCouple(openPhone, 110_000);
  const year = Number((await readAnswer(page, EARLIEST)).slice(0, 4));
  const [danaAge, luisAge] = [year - 1973, year - 1975];

  await pressButton(page, `Try “Retire in ${year}” as a scenario`);

  await expect(page.getByRole('button', { name: `Scenario: Retire in ${year}` })).toBeVisible();
  await expectSliderAge(page, 'Dana', danaAge);
  await expectSliderAge(page, 'Luis', luisAge);
  await expect(getSignal(page, 'On track')).toBeVisible();

  await dragSlider(page, { role: 'owner', fromAge: danaAge, toAge: danaAge - 1 });
  await dragSlider(page, { role: 'spouse', fromAge: luisAge, toAge: luisAge - 1 });
  await expectSliderAge(page, 'Dana', danaAge - 1);
  await expectSliderAge(page, 'Luis', luisAge - 1);
  await expect(getSignal(page, NOT_GREEN)).toBeVisible();
});

test('the most spending is on track, and $500 more is not', async ({ openPhone }) => {
  const page = await openCouple(openPhone, 96_000);
  const amount = parseDigits(await readAnswer(page, SPENDING));
  const name = `Spend $${amount.toLocaleString('en-US')} a year`;

  await getAnswer(page, SPENDING).click();
  await pressButton(page, 'Try this');
  await expect(page.getByRole('button', { name: `Scenario: ${name}` })).toBeVisible();
  await expect(getSignal(page, 'On track')).toBeVisible();

  await openTab(page, 'Scenarios');
  await chooseAction(page, name, 'Edit');
  await getField(page, 'Yearly spending in retirement').fill(String(amount + 500));
  await pressButton(page, /^Save/);
  await openTab(page, 'Plan');
  await expect(getSignal(page, NOT_GREEN)).toBeVisible();
  expect(await readAnswer(page, 'Spend less')).toBe('$500, less a year');
});

test('working longer puts a short plan on track, and a year less does not', async ({
  openPhone,
}) => {
  const scenario = { name: 'My plan', annualSpending: 70_000 };
  const page = await openPhone({ user: await seedPlan({ ...PRIYA, scenario }) });
  const age = 65 + parseDigits(await readAnswer(page, 'Work longer'));

  await pressButton(page, /^Try “Work/);
  await expectSliderAge(page, 'Priya', age);
  await expect(getSignal(page, 'On track')).toBeVisible();
  await expect(getVisibleText(page, 'To get on track')).toBeHidden();

  await dragSlider(page, { fromAge: age, toAge: age - 1 });
  expect(await readAnswer(page, 'Work longer')).toBe('1 more year');
});

test('a drag withholds the answers without moving the layout', async ({ openPhone }) => {
  const page = await openCouple(openPhone, 96_000);
  const amountAt62 = parseDigits(await readAnswer(page, SPENDING));
  const measureHeight = async () => {
    const first = await getVisibleText(page, 'Key figures').boundingBox();
    const last = await getVisibleText(page, 'Explore your plan').boundingBox();
    return last.y - first.y;
  };
  const settledHeight = await measureHeight();

  await holdSlider(page, { fromAge: 62, toAge: 66 });
  await expect(page.getByRole('button', { name: `${SPENDING}, Working it out…` })).toBeVisible();
  expect(await measureHeight()).toBeCloseTo(settledHeight, 0);
  await page.mouse.up();

  expect(parseDigits(await readAnswer(page, SPENDING))).toBeGreaterThan(amountAt62);
});

test('the partner preview shows the answers that both can see', async ({ openPhone }) => {
  const accounts = [{ name: 'Inheritance', type: 'taxable', balance: 2_000_000 }];
  const openAccounts = LUIS.accounts.filter(({ visibility }) => visibility === 'full');
  const { owner, spouse } = await seedCouple(
    { ...DANA, accounts },
    { ...LUIS, accounts: openAccounts },
  );
  const partnerAnswer = await readAnswer(await openPhone({ user: spouse }), SPENDING);
  const page = await openPhone({ user: owner });
  expect(await readAnswer(page, SPENDING)).not.toBe(partnerAnswer);

  await pressButton(page, 'See what Luis sees');

  await expect(page.getByRole('button', { name: 'Exit preview' })).toBeVisible();
  expect(await readAnswer(page, SPENDING)).toBe(partnerAnswer);
});

test('a square of the age map sets the sliders and predicts the signal', async ({ openPhone }) => {
  const page = await openCouple(openPhone, 126_000);
  await pressButton(page, /^Retirement-age map/);
  const cells = page.getByRole('button', { name: /^Dana \d+, Luis \d+:/ });
  await expect(cells).toHaveCount(49);
  const cell = page.getByRole('button', { name: /^Dana 59, Luis 60: Runs short/ });
  const [reason] = (await cell.getAttribute('aria-label')).match(/Runs out in \d+/);

  await cell.click();
  await expect(cells.last()).toHaveAccessibleName(/^Dana 65, Luis 59:/);
  await pressButton(page, 'Center the map here');
  await expect(cells.last()).toHaveAccessibleName(/^Dana 62, Luis 57:/);
  await pressButton(page, 'Back');

  await expectSliderAge(page, 'Dana', 59);
  await expectSliderAge(page, 'Luis', 60);
  await expect(getSignal(page, 'Runs short')).toHaveAccessibleName(new RegExp(reason));
});

test('a square of the age map is a 44 pt target on the smallest phone', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedPlan({ ...DANA, partner: LUIS.person }) });
  await setPhoneSize(page, PHONE_SIZES.small);
  await pressButton(page, /^Retirement-age map/);
  const cells = page.getByRole('button', { name: /^Dana \d+, Luis \d+: / });

  await expect(cells).toHaveCount(5 * 7);
  const { width, height } = await cells.first().boundingBox();
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
});
