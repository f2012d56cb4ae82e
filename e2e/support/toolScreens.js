import { expect, openTab, pressButton } from './phone';

export async function openSocialSecurity(page) {
  await openTab(page, 'Income');
  await page.getByRole('radio', { name: 'Social Security' }).click();
}

/** Opens the More tab's row whose name starts with `title`. */
export async function openFromMore(page, title) {
  await openTab(page, 'More');
  await pressButton(page, new RegExp(`^${title}`));
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

export function getMatrixCells(page, name) {
  return page.getByRole('radiogroup', { name: 'Lifetime benefits' }).getByRole('radio', { name });
}

/** Returns `sample` with `fields` applied to its person. */
export function changePerson(sample, fields) {
  return { ...sample, person: { ...sample.person, ...fields } };
}
