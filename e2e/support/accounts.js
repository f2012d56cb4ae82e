import { selectOption, fillFields } from './controls';
import { openTab, pressButton } from './phone';

/** Opens a phone that is signed in as `user` on the Accounts tab. */
export async function openAccounts(openPhone, user) {
  const page = await openPhone({ user });
  await openTab(page, 'Accounts');
  return page;
}

/** Opens the editor for a new account and fills it in, without saving. */
export async function enterAccount(page, type, textByLabel) {
  await pressButton(page, 'Add account');
  await selectOption(page, 'Type', type);
  await fillFields(page, textByLabel);
}
