import { EMULATOR_PORTS } from '../../dev/emulatorClients';

/** Restarts an offline phone. The app's own files still load, as an installed app's do. */
export async function restartOffline(page) {
  const { origin } = new URL(page.url());
  // Chromium treats a page that a route fulfilled as remote, and so asks before it reaches loopback.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.reload();
}

/** Answers the callable `name` with a server error. Returns a function that ends the fault. */
export async function failCallable(page, name) {
  const urlPattern = `**:${EMULATOR_PORTS.functions}/**/${name}`;
  await page.route(urlPattern, (route) =>
    route.fulfill({
      status: 500,
      headers: { 'access-control-allow-origin': '*' },
      json: { error: { status: 'INTERNAL', message: 'INTERNAL' } },
    }),
  );
  return () => page.unroute(urlPattern);
}

/** Truncates the stored copy of the plan, as an interrupted write would. */
export async function corruptStoredPlan(page, uid) {
  const key = `twoward/user/${uid}/plan`;
  await page.waitForFunction((storageKey) => localStorage[storageKey], key);
  await page.addInitScript((storageKey) => {
    localStorage[storageKey] = localStorage[storageKey].slice(0, 40);
  }, key);
}

/** Leaves requests to the callable `name` unanswered. Returns a function that lets later ones pass. */
export async function stallCallable(page, name) {
  let isStalled = true;
  await page.route(`**/${name}`, (route) => isStalled || route.continue());
  return () => {
    isStalled = false;
  };
}
