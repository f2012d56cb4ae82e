import { PHONE_SIZES, setPhoneSize } from './browser';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SETTLE_DELAY_MS = 450;

/**
 * Saves the page's current state in light and dark at both phone sizes. `fullHeight` adds one
 * image that tall, to show what a scrolling screen holds.
 */
export async function captureScreen(page, name, { fullHeight } = {}) {
  const saveImage = async (size, colorScheme, suffix) => {
    await setPhoneSize(page, size);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${suffix}.png` });
  };

  await saveImage(PHONE_SIZES.regular, 'light', 'regular-light');
  await saveImage(PHONE_SIZES.regular, 'dark', 'regular-dark');
  await saveImage(PHONE_SIZES.small, 'dark', 'small-dark');
  await saveImage(PHONE_SIZES.small, 'light', 'small-light');
  if (fullHeight) await saveImage({ ...PHONE_SIZES.regular, height: fullHeight }, 'light', 'full');
  await setPhoneSize(page, PHONE_SIZES.regular);
}
