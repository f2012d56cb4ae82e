const THUMB_RADIUS = 14;
const MIN_AGE = 50;
const AGE_SPAN = 25;

/** Returns a function from an age to its page coordinates on the slider of `role`. */
export async function measureSlider(page, role) {
  const track = page.getByTestId(`age-slider-${role}`).filter({ visible: true });
  await track.hover();
  const { x, y, width, height } = await track.boundingBox();
  const yearWidth = (width - 2 * THUMB_RADIUS) / AGE_SPAN;
  return (age) => [x + THUMB_RADIUS + (age - MIN_AGE) * yearWidth, y + height / 2];
}

/** Drags the thumb from `fromAge` to `toAge` and keeps it pressed. */
export async function holdSlider(page, { role = 'owner', fromAge, toAge }) {
  const getPosition = await measureSlider(page, role);
  await page.mouse.move(...getPosition(fromAge));
  await page.mouse.down();
  await page.mouse.move(...getPosition(toAge), { steps: 6 });
}

export async function dragSlider(page, options) {
  await holdSlider(page, options);
  await page.mouse.up();
}
