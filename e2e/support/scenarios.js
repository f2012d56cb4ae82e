import { fillFields } from './controls';
import { expect, getVisibleText, openTab, pressButton } from './phone';

export async function openScenarios(openPhone, user) {
  const page = await openPhone({ user });
  await openTab(page, 'Scenarios');
  await expect(page.getByRole('button', { name: 'Compare two' })).toBeVisible();
  return page;
}

export function openMenu(page, name) {
  return page.getByRole('button', { name: `Options for ${name}`, exact: true }).click();
}

export function getScenarioCard(page, name) {
  return page.getByTestId('scenario-card').filter({ has: page.getByText(name, { exact: true }) });
}

export async function chooseAction(page, name, action) {
  await openMenu(page, name);
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

/** Logs a decision on the scenario `name`, starting from the scenario list. */
export async function logDecision(page, name, { title, reason }) {
  await chooseAction(page, name, 'Log decision');
  await fillFields(page, { 'What did you decide?': title, 'Why?': reason });
  await pressButton(page, 'Freeze and log');
  await expect(getVisibleText(page, `Logged “${title}”`)).toBeVisible();
}

/** Opens the decision `title`, starting from the scenario list. */
export async function openDecision(page, title) {
  await pressButton(page, 'Decision log');
  await pressButton(page, title);
  await expect(page.getByRole('heading', { name: 'Assumptions that day' })).toBeVisible();
}

/** Restarts the app with its clock `dayCount` days later. */
export async function restartDaysLater(page, dayCount) {
  await page.evaluate((offsetMs) => {
    localStorage['dev.clockOffsetMs'] = Number(localStorage['dev.clockOffsetMs']) + offsetMs;
  }, dayCount * 86_400_000);
  await page.reload();
  await openTab(page, 'Scenarios');
}
