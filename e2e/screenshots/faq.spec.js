import { seedPlan } from '../../dev/seed';
import { PRIYA } from '../../dev/seed/samples';
import { captureScreen } from '../support/captureScreen';
import { getField, pressButton, test } from '../support/phone';
import { openFromMore } from '../support/toolScreens';

test('FAQ', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedPlan(PRIYA) });
  await openFromMore(page, 'FAQ');
  await captureScreen(page, 'faq-list', { fullHeight: 2300 });
  await getField(page, 'Search the FAQ').fill('crypto wallet');
  await captureScreen(page, 'faq-no-results');
  await getField(page, 'Search the FAQ').fill('subsidy');
  await captureScreen(page, 'faq-results');
  await pressButton(page, 'What about health insurance before 65?');
  await captureScreen(page, 'faq-article', { fullHeight: 1700 });
});
