import { changePerson, DANA, LUIS } from '../../dev/seed/samples';
import { pressRadio } from './controls';
import { expect, openTab, pressButton } from './phone';

export async function openSocialSecurity(page) {
  await openTab(page, 'Income');
  await pressRadio(page, 'Social Security');
}

/** Opens the More tab's row whose name starts with `title`. */
export async function openFromMore(page, title) {
  await openTab(page, 'More');
  await pressButton(page, new RegExp(`^${title}`));
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

export function getMatrixCells(page, name) {
  return page.getByRole('radiogroup', { name: 'Lifetime benefits' }).getByRole('radio', { name });
}

export async function openTools(openPhone, user) {
  const page = await openPhone({ user });
  await openFromMore(page, 'Tools');
  return page;
}

/** Dana turns 64 this year, and Luis, who is 71, claimed at 64. */
export const CLAIMED_PARTNER_SAMPLE = {
  ...changePerson(DANA, { birthDate: '1963-03-09', retireAge: 64 }),
  scenarios: [],
  partner: {
    ...LUIS.person,
    birthDate: '1955-05-20',
    isRetired: true,
    hasClaimedSocialSecurity: true,
    ssClaimAge: 64,
  },
};
