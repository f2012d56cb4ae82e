/** Locates the row of the answer `label` once it holds a result. */
export function getAnswer(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label}, (?!Working it out)`) });
}

/** Returns the accessible name of the answer `label`, without that label. */
export async function readAnswer(page, label) {
  const name = await getAnswer(page, label).getAttribute('aria-label');
  return name.slice(label.length + 2);
}
