import { toggleSwitch } from './controls';
import { expect, openTab, pressButton, readSharedItems } from './phone';

export async function openUserData(page) {
  await openTab(page, 'More');
  await pressButton(page, 'Privacy and your data');
}

export async function openExport(page) {
  await openUserData(page);
  await pressButton(page, /^Share a scenario/);
}

export function togglePrivateAccounts(page) {
  return toggleSwitch(page, 'Include my private accounts');
}

/** Presses the button `name` and returns the `{ fileName, content }` that it shares. */
export async function shareFile(page, name) {
  const { length } = await readSharedItems(page);
  await pressButton(page, name);
  await expect.poll(() => readSharedItems(page)).toHaveLength(length + 1);
  return (await readSharedItems(page)).at(-1);
}

/** Returns a new page that shows `html`, as the phone's print service loads it. */
export async function openDocument(page, html) {
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html);
  return documentPage;
}
