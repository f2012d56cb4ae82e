import { collection, doc, getDocs, query, where, writeBatch } from 'firebase/firestore';

import { callAsUser, runAsUser, seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { dragSlider } from '../support/ageSlider';
import { fillFields } from '../support/controls';
import { expect, getVisibleText, openTab, pressButton, test } from '../support/phone';
import {
  chooseAction,
  getScenarioCard,
  logDecision,
  openDecision,
  openScenarios,
} from '../support/scenarios';

const DECISION = { title: 'Keep working for now', reason: 'The mortgage has years to run.' };
const INHERITANCE = { name: 'Aunt’s inheritance', type: 'taxable', balance: 777123 };

const readText = (page, testId) => page.getByTestId(testId).innerText();

function readSharedDecisions(user) {
  return runAsUser(user, async ({ firestore }) => {
    const decisions = collection(firestore, 'households', user.householdId, 'decisions');
    const { docs } = await getDocs(
      query(decisions, where('readerIds', 'array-contains', user.uid)),
    );
    return docs.map((decision) => decision.data());
  });
}

/** Stores `count` earlier copies of `decision`, one a day. */
function seedEarlierDecisions(user, decision, count) {
  const { uid, householdId } = user;
  const { scenarioSnapshot } = decision;
  return runAsUser(user, async ({ firestore }) => {
    const commits = Array.from({ length: count }, (_, index) => {
      const dayCount = index + 1;
      const id = `earlier-${dayCount}`;
      const loggedAt = decision.loggedAt - dayCount * 86_400_000;
      const ref = doc(firestore, 'households', householdId, 'decisions', id);
      return writeBatch(firestore)
        .set(ref, { ...decision, id, title: `Earlier ${dayCount}`, loggedAt, updatedAt: loggedAt })
        .set(doc(ref, 'private', uid), { id: uid, householdId, scenarioSnapshot })
        .commit();
    });
    await Promise.all(commits);
  });
}

/** Dana, who has `accounts`, logs a decision. Returns both phones with that decision open. */
async function logOnTwoPhones(openPhone, accounts) {
  const { owner, spouse } = await seedCouple({ ...DANA, accounts }, LUIS);
  const ownerPage = await openScenarios(openPhone, owner);
  await logDecision(ownerPage, 'Both at 62', DECISION);
  await openDecision(ownerPage, DECISION.title);
  const partnerPage = await openScenarios(openPhone, spouse);
  await openDecision(partnerPage, DECISION.title);
  const [stored] = await readSharedDecisions(spouse);
  return { ownerPage, partnerPage, stored };
}

test('acceptance check 7: editing a scenario leaves its decision unchanged', async ({
  openPhone,
}) => {
  const user = await seedPlan(PRIYA);
  const page = await openScenarios(openPhone, user);
  await logDecision(page, 'My plan', DECISION);
  await openDecision(page, DECISION.title);
  const figures = await readText(page, 'frozen-figures');
  const assumptions = await readText(page, 'frozen-assumptions');
  expect(assumptions).toContain('$62,000/yr');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await chooseAction(page, 'My plan', 'Edit');
  await fillFields(page, { 'Priya retires at': '61', 'Yearly spending in retirement': '80000' });
  await pressButton(page, 'Save scenario');

  const secondPhone = await openScenarios(openPhone, user);
  for (const phone of [page, secondPhone]) {
    await openDecision(phone, DECISION.title);
    await expect(phone.getByLabel('Spending, Now: $80,000/yr')).toBeVisible();
    expect(await readText(phone, 'frozen-figures')).toBe(figures);
    expect(await readText(phone, 'frozen-assumptions')).toBe(assumptions);
  }
});

test('a blocked delete names the decision, also one that is waiting offline', async ({
  openPhone,
}) => {
  const page = await openScenarios(openPhone, await seedPlan(DANA));
  await expect(getScenarioCard(page, 'Head start')).toBeVisible();
  await page.context().setOffline(true);
  await logDecision(page, 'Head start', DECISION);

  await chooseAction(page, 'Head start', 'Delete');

  await expect(getVisibleText(page, `The decision “${DECISION.title}” was made`)).toBeVisible();
  await pressButton(page, 'Open the decision log');
  const entry = page.getByRole('button', { name: DECISION.title });
  await expect(entry).toContainText('Waiting');
  await page.context().setOffline(false);
  await expect(entry).toContainText('Frozen');
});

test('logging warns of unsaved slider ages, and can save them first', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedPlan(PRIYA) });
  await dragSlider(page, { role: 'owner', fromAge: 65, toAge: 63 });
  await openTab(page, 'Scenarios');
  await chooseAction(page, 'My plan', 'Log decision');
  const warning = getVisibleText(page, 'shows Priya 63, but this freezes the saved ages: Priya 65');
  await expect(warning).toBeVisible();

  await pressButton(page, 'Save the slider ages first');

  await expect(warning).toBeHidden();
  await expect(getVisibleText(page, /^Retire at63$/)).toBeVisible();
});

test('with no account shared, the partner’s figures equal those without the private balance', async ({
  openPhone,
}) => {
  const withoutAccount = await logOnTwoPhones(openPhone, []);
  const expectedFigures = await readText(withoutAccount.partnerPage, 'frozen-figures');

  const { ownerPage, partnerPage, stored } = await logOnTwoPhones(openPhone, [INHERITANCE]);

  expect(await readText(partnerPage, 'frozen-figures')).toBe(expectedFigures);
  expect(await readText(ownerPage, 'frozen-figures')).not.toBe(expectedFigures);
  await expect(getVisibleText(ownerPage, INHERITANCE.name)).toBeVisible();
  await expect(getVisibleText(partnerPage, 'Some partner assets are not shared')).toBeVisible();
  await expect(partnerPage.getByLabel('At plan end, Difference: $0')).toBeVisible();
  expect(JSON.stringify(stored)).not.toMatch(/inheritance|777123/);
  expect(stored.scenarioSnapshot.figures.netWorthToday).toEqual(
    withoutAccount.stored.scenarioSnapshot.figures.netWorthToday,
  );
});

test('with an account shared, private ones reach the partner as one unnamed sum', async ({
  openPhone,
}) => {
  const { partnerPage, stored } = await logOnTwoPhones(openPhone, [...DANA.accounts, INHERITANCE]);

  await expect(getVisibleText(partnerPage, 'Work 401(k)')).toBeVisible();
  // $31,600 of health savings and the inheritance.
  await expect(getVisibleText(partnerPage, '$808,723')).toBeVisible();
  expect(JSON.stringify(stored)).not.toMatch(
    /inheritance|Health savings|Long-term Roth|777123|"balance":31600/,
  );
});

test('an entry outlasts the end of sharing and the partner’s scenario', async ({ openPhone }) => {
  const { owner, spouse, inviteId } = await seedCouple(DANA, LUIS);
  const page = await openScenarios(openPhone, owner);
  await logDecision(page, 'More travel', DECISION);
  await openDecision(page, DECISION.title);
  const figures = await readText(page, 'frozen-figures');
  const partnerPage = await openScenarios(openPhone, spouse);
  await openDecision(partnerPage, DECISION.title);

  await callAsUser(spouse, 'revokeInvite', { inviteId });

  await expect(getVisibleText(page, '“More travel” is no longer in your plan')).toBeVisible();
  expect(await readText(page, 'frozen-figures')).toBe(figures);
  await expect(getVisibleText(partnerPage, 'Sharing has ended')).toBeVisible();
  await expect(getVisibleText(partnerPage, DECISION.title)).toHaveCount(0);
});

test('a timeline of 200 entries renders only its first rows', async ({ openPhone }) => {
  const user = await seedPlan(PRIYA);
  const page = await openScenarios(openPhone, user);
  await logDecision(page, 'My plan', DECISION);
  await expect.poll(() => readSharedDecisions(user)).toHaveLength(1);
  await seedEarlierDecisions(user, (await readSharedDecisions(user))[0], 199);

  await openTab(page, 'More');
  await pressButton(page, /Decision log.*200/);

  await expect(getVisibleText(page, 'Earlier 3', { exact: true })).toBeVisible();
  expect(await getVisibleText(page, /^Earlier/).count()).toBeLessThan(50);
});
