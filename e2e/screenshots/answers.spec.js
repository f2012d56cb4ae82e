import { seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { holdSlider } from '../support/ageSlider';
import { getAnswer } from '../support/answers';
import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, openTab, pressButton, test } from '../support/phone';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen III';

async function captureCards(page, name, firstLabel) {
  await expect(getAnswer(page, 'Most you could spend')).toBeVisible();
  await getVisibleText(page, firstLabel).evaluate((node) =>
    node.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, name, { fullHeight: 2300 });
}

async function openAgeMap(page) {
  await pressButton(page, /^Retirement-age map/);
  await expect(getVisibleText(page, 'Your current choice')).toBeVisible();
}

test('a couple', async ({ openPhone }) => {
  const scenario = { name: 'Both at 62', annualSpending: 126000 };
  const { owner } = await seedCouple({ ...DANA, scenario }, LUIS);
  const page = await openPhone({ user: owner });
  await captureCards(page, 'answers', 'Retirement-age map');
  await getAnswer(page, 'Earliest you could both retire').click();
  await captureScreen(page, 'answers-earliest');
  await pressButton(page, 'Done');
  await getAnswer(page, 'Social Security is cut 22%').click();
  await captureScreen(page, 'answers-what-if');
  await pressButton(page, 'Done');
  await openAgeMap(page);
  await captureScreen(page, 'answers-map');
  await pressButton(page, /^Dana 59, Luis 61:/);
  await captureScreen(page, 'answers-map-unsaved', { fullHeight: 1100 });
});

test('the age map in the partner preview', async ({ openPhone }) => {
  const { owner } = await seedCouple(DANA, LUIS);
  const page = await openPhone({ user: owner });
  await pressButton(page, 'See what Luis sees');
  await openAgeMap(page);
  await captureScreen(page, 'answers-map-preview');
});

test('the age map without accounts', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedPlan({ ...PRIYA, accounts: [] }) });
  await openTab(page, 'Scenarios');
  await pressButton(page, 'Age map');
  await captureScreen(page, 'answers-map-empty');
});

test('one person who runs short', async ({ openPhone }) => {
  const person = { ...PRIYA.person, displayLabel: LONG_NAME };
  const scenario = { name: 'My plan', annualSpending: 84000 };
  const page = await openPhone({ user: await seedPlan({ ...PRIYA, person, scenario }) });
  await captureCards(page, 'answers-fixes', 'Spend less');
  await getAnswer(page, 'Spend less').click();
  await captureScreen(page, 'answers-spend-less');
  await pressButton(page, 'Done');
  await openAgeMap(page);
  await captureScreen(page, 'answers-map-single');
});

test('a retiree without an answer', async ({ openPhone }) => {
  const person = { ...PRIYA.person, isRetired: true, retireAge: 58 };
  const accounts = [{ name: 'Savings', type: 'other', balance: 20000 }];
  const page = await openPhone({ user: await seedPlan({ ...PRIYA, person, accounts }) });
  await captureCards(page, 'answers-none', 'Most you could spend');
  await getAnswer(page, 'Most you could spend').click();
  await captureScreen(page, 'answers-none-sheet');
  await pressButton(page, 'Done');
  await openTab(page, 'Scenarios');
  await pressButton(page, 'Age map');
  await captureScreen(page, 'answers-map-retired');
});

test('answers that are pending during a drag', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedPlan(PRIYA) });
  await holdSlider(page, { fromAge: 65, toAge: 68 });
  await captureScreen(page, 'answers-pending', { fullHeight: 1900 });
});
