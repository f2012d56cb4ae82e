// Locators and actions for the controls that every screen uses.
import { expect, getField, getVisibleText } from './phone';

// The Firestore emulator's locks can delay a join or a separation behind those of other tests.
const CALL_TIMEOUT_MS = 45000;

export function expectText(page, text) {
  return expect(getVisibleText(page, text).first()).toBeVisible({ timeout: CALL_TIMEOUT_MS });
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

export function toggleSwitch(page, name) {
  return page.getByRole('switch', { name }).click();
}

/** Returns the number that the digits of `text` form: 1200 for `$1,200 a year`. */
export function parseDigits(text) {
  return Number(text.replace(/\D/g, ''));
}
