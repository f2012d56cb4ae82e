import { getField, pressButton } from './phone';

export async function fillFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await getField(page, label).fill(text);
  }
}

export function toggleSwitch(page, name) {
  return page.getByRole('switch', { name }).click();
}

export async function acceptDisclaimer(page) {
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Continue');
}

export async function fillAboutYou(page, { name, birthDate, state }) {
  await fillFields(page, { 'First name': name, 'Birth date': birthDate });
  await pressButton(page, 'State you live in');
  await getField(page, 'Search by name or code').fill(state);
  await page.getByRole('radio').first().click();
}
