import { fillFields } from './controls';
import { getField, pressButton } from './phone';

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
