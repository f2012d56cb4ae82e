import { test as baseTest, expect } from '@playwright/test';

import { getReferenceOffset } from '../../dev/referenceDate';
import { PHONE_SIZES, setPhoneSize } from './browser';

/** Signs in without the form, which the sign-in tests cover. */
export async function signIn(page, { email, password }) {
  await page.waitForFunction(() => globalThis.devControls);
  await page.evaluate((login) => globalThis.devControls.signIn(login), { email, password });
}

/** Opens one phone as a browser context. It starts at `path`, signed in as `user` if given. */
async function createPhone(browser, { user, path = '/', onError, ...contextOptions } = {}) {
  const context = await browser.newContext({
    permissions: ['clipboard-read', 'clipboard-write'],
    ...contextOptions,
  });
  await context.addInitScript((offsetMs) => {
    localStorage['dev.clockOffsetMs'] ??= offsetMs;
    localStorage['dev.hidesTestLogins'] = true;
  }, getReferenceOffset());
  const page = await context.newPage();
  if (onError) page.on('pageerror', onError);
  await setPhoneSize(page, PHONE_SIZES.regular);
  await page.goto(path);
  if (user) await signIn(page, user);
  return page;
}

/** The emulator keeps sending to the listeners of a closed page, which slows every later write. */
async function closePhone(page) {
  if (!page.isClosed()) await page.evaluate(() => globalThis.devControls?.disconnect());
  await page.context().close();
}

export const test = baseTest.extend({
  /** `openPhone({ user, path })` returns a page. An uncaught error on it fails the test. */
  async openPhone({ browser }, runTest) {
    const pages = [];
    const errors = [];
    await runTest(async (options) => {
      const page = await createPhone(browser, {
        onError: (error) => errors.push(error),
        ...options,
      });
      pages.push(page);
      return page;
    });
    const errorsDuringTest = [...errors];
    await Promise.all(pages.map(closePhone));
    expect(errorsDuringTest).toEqual([]);
  },
});

export { expect };

/** Finds text on the screen in front: screens behind it stay mounted under `aria-hidden`. */
export function getVisibleText(page, text, options) {
  return page
    .getByText(text, options)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function getField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Returns the messages and files that the app handed to the share sheet. */
export function readSharedItems(page) {
  return page.evaluate(() => globalThis.devControls.sharedItems);
}

/** Delivers a link to the running app. */
export function openLink(page, url) {
  return page.evaluate((link) => globalThis.devControls.openLink(link), url);
}
