/** Locates the row of the answer `label` once it holds a result. */
export function getAnswer(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label}, (?!Working it out)`) });
}
