import { expect, getField, openTab, pressButton } from './phone';

/** Opens a phone that is signed in as `user` on the Accounts tab. */
export async function openAccounts(openPhone, user) {
  const page = await openPhone({ user });
  await openTab(page, 'Accounts');
  return page;
}

export function getRow(page, name) {
  return page.getByRole('button', { name });
}

export function getDialog(page) {
  return page.getByRole('alertdialog');
}

export async function confirmDialog(page, name) {
  await getDialog(page).getByRole('button', { name, exact: true }).click();
  await expect(getDialog(page)).toBeHidden();
}

export function pressRadio(page, name) {
  return page.getByRole('radio', { name }).click();
}

export async function selectOption(page, fieldLabel, optionName) {
  await page.getByRole('button', { name: fieldLabel, exact: true }).click();
  await pressRadio(page, optionName);
}

/** `textByLabel` maps each field's label to the text to type. */
export async function fillFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await getField(page, label).fill(text);
}

/** Opens the editor for a new account and fills it in, without saving. */
export async function enterAccount(page, type, textByLabel) {
  await pressButton(page, 'Add account');
  await selectOption(page, 'Type', type);
  await fillFields(page, textByLabel);
}
