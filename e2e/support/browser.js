import { execFileSync } from 'node:child_process';

export const PHONE_SIZES = {
  regular: { width: 390, height: 844, safeArea: { top: 54, bottom: 24 } },
  small: { width: 320, height: 568, safeArea: { top: 20, bottom: 0 } },
};

export const LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    // Firestore requests an outside image after a connection error.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};

/** Gives `page` the viewport and safe-area insets of one of PHONE_SIZES. */
export async function setPhoneSize(page, { width, height, safeArea }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeArea });
  await page.setViewportSize({ width, height });
}
