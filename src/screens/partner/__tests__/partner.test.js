import { act, screen, waitFor } from '@testing-library/react-native';
import { doc, getDoc } from 'firebase/firestore';

import { renderApp } from '../../../../dev/jest/renderApp';
import { fillFields, pressButton, pressControl } from '../../../../dev/jest/userActions';
import { runAsUser, seedCouple, seedInvite, seedPlan, seedUser } from '../../../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../../../dev/seed/samples';
import { formatInviteCode, parseInviteCode } from '../../../../functions/shared/inviteCode';

const SUCCESS_TEXT = 'You and Dana share one plan';
const PARTNER_ACCOUNT = { name: 'His IRA', type: 'tradIra', balance: 50000, holder: 'partner' };

async function renderPartnerScreen(user) {
  const app = await renderApp({ user });
  await pressButton('Partner and sharing');
  return app;
}

async function renderPendingInvite() {
  const owner = await seedPlan(DANA);
  const code = await seedInvite(owner);
  const { services } = await renderPartnerScreen(owner);
  await screen.findByText('Pending');
  return { code, services };
}

function revokeAsUser(user, inviteId) {
  return runAsUser(user, ({ callFunction }) => callFunction('revokeInvite', { inviteId }));
}

describe('Partner', () => {
  test('lists the open accounts and the private sum before an invitation exists', async () => {
    await renderPartnerScreen(await seedPlan({ ...DANA, partner: LUIS.person }));

    expect(await screen.findByText('What Luis will see of your accounts')).toBeOnTheScreen();
    for (const text of ['Work 401(k)', '$148,200', 'Other assets', '$31,600']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByText('Long-term Roth')).toBeNull();
    expect(screen.queryByText('Health savings')).toBeNull();
  });

  test('shares the link with the code, and copies the code', async () => {
    const { code, services } = await renderPendingInvite();

    await pressButton('Share invitation');
    await pressButton('Copy the code');

    const [message] = services.share.sharedItems;
    expect(message).toContain(`twoward://join/${code}`);
    expect(message).toContain(formatInviteCode(code));
    expect(parseInviteCode(message)).toBe(code);
    expect(await services.clipboard.readText()).toBe(formatInviteCode(code));
  });

  test('shows an invitation as expired when its time passes on the open screen', async () => {
    const owner = await seedPlan(DANA);
    const inviteId = await seedInvite(owner);
    const { expiresAt } = await runAsUser(owner, async ({ firestore }) =>
      (await getDoc(doc(firestore, 'invites', inviteId))).data(),
    );
    const { services } = await renderApp({ user: owner });
    await screen.findByRole('button', { name: 'Partner and sharing' });
    services.clock.advance(expiresAt - 1000 - services.clock.getNow());

    await pressButton('Partner and sharing');

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
    expect(screen.queryByText('Share invitation')).toBeNull();
  });

  test('says that the code still works while a revocation is queued', async () => {
    const { services } = await renderPendingInvite();
    await act(async () => services.network.setConnected(false));

    await pressButton('Revoke invitation');
    await pressButton('Revoke');
    expect(await screen.findByText(/the code works until then/)).toBeOnTheScreen();

    await act(async () => services.network.setConnected(true));
    expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  });

  test('drops a queued invitation on “Don’t send”', async () => {
    const { services } = await renderPartnerScreen(await seedPlan(PRIYA));
    await act(async () => services.network.setConnected(false));

    await pressButton('Create invitation');
    await pressButton('Don’t send');

    expect(await screen.findByText('Create invitation')).toBeOnTheScreen();
    expect(screen.queryByText('1 waiting')).toBeNull();
  });

  test('tells the user when the partner ends sharing, and drops the partner’s name', async () => {
    const { owner, spouse, inviteId } = await seedCouple(DANA, LUIS);
    await renderPartnerScreen(owner);
    await screen.findByText('Sharing with Luis');

    await revokeAsUser(spouse, inviteId);

    expect(await screen.findByText('Sharing has ended')).toBeOnTheScreen();
    expect(screen.queryAllByText(/Luis/, { includeHiddenElements: true })).toEqual([]);
  });
});

describe('Join', () => {
  test('requires the disclaimer and the basics from a new user', async () => {
    const code = await seedInvite(await seedPlan(DANA));
    await renderApp({ user: await seedUser(), initialUrl: `twoward://join/${code}` });
    await screen.findByText('Join Dana’s plan');
    await pressButton('Continue');

    await pressButton('Continue');
    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
    await pressControl('checkbox');
    await pressButton('Continue');
    await pressButton('Join the plan');
    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
    await fillFields({ 'First name': 'Luis', 'Birth date': '1/8/1975' });
    await pressButton('Join the plan');

    expect(await screen.findByText(SUCCESS_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Add your Social Security')).toBeOnTheScreen();
  });

  test('finds the code in a pasted message', async () => {
    const code = await seedInvite(await seedPlan(DANA));
    const { services } = await renderPartnerScreen(await seedPlan(PRIYA));
    await services.clipboard.copyText(`Here it is!\n${formatInviteCode(code).toLowerCase()} xo`);

    await pressButton(/^Have an invitation code/);
    await pressButton('Paste');

    expect(await screen.findByText('Dana’s assumptions apply')).toBeOnTheScreen();
  });

  test('looks up a link that was opened offline once the connection returns', async () => {
    const code = await seedInvite(await seedPlan(DANA));
    const { services } = await renderPartnerScreen(await seedPlan(PRIYA));
    await act(async () => services.network.setConnected(false));

    await act(async () => services.links.open(`twoward://join/${code}`));
    expect(await screen.findByText(/^We can’t reach Twoward/)).toBeOnTheScreen();

    await act(async () => services.network.setConnected(true));
    expect(await screen.findByText('Join Dana’s plan')).toBeOnTheScreen();
  });

  test('closes the success screen when sharing ends', async () => {
    const { owner, spouse, inviteId } = await seedCouple(DANA, LUIS);
    await renderApp({ user: spouse, initialUrl: `twoward://join/${inviteId}` });
    await screen.findByText(SUCCESS_TEXT);

    await revokeAsUser(owner, inviteId);

    expect(await screen.findByRole('button', { name: 'Partner and sharing' })).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.queryAllByText(/Dana/, { includeHiddenElements: true })).toEqual([]),
    );
  });
});

describe('ReviewRecords', () => {
  const seedCoupleWithPartnerAccount = () =>
    seedCouple({ ...DANA, accounts: [...DANA.accounts, PARTNER_ACCOUNT] }, LUIS);

  test('a kept record needs no further review', async () => {
    await renderPartnerScreen((await seedCoupleWithPartnerAccount()).owner);

    await pressButton('Review now');
    await pressButton('Keep His IRA');

    expect(await screen.findByText('Nothing left to review')).toBeOnTheScreen();
  });

  test('deleting a private account shows the new “Other assets” sum first', async () => {
    await renderPartnerScreen((await seedCoupleWithPartnerAccount()).owner);

    await pressButton('Review now');
    await pressButton('Delete His IRA');

    expect(await screen.findByText(/compare it with the earlier \$81,600/)).toBeOnTheScreen();
  });

  test('reassigning a private account shows the new “Other assets” sum first', async () => {
    const owner = await seedPlan({
      ...DANA,
      partner: LUIS.person,
      accounts: [...DANA.accounts, PARTNER_ACCOUNT],
    });
    await runAsUser(owner, ({ callFunction }) =>
      callFunction('removePartner', { personId: owner.holderIds.partner }),
    );
    await renderPartnerScreen(owner);

    await pressButton('Review now');
    await pressButton('Reassign His IRA');

    expect(await screen.findByText('$81,600')).toBeOnTheScreen();
  });

  test('a record whose holder left counts again once it is reassigned', async () => {
    const { owner, inviteId } = await seedCoupleWithPartnerAccount();
    await revokeAsUser(owner, inviteId);
    await renderPartnerScreen(owner);

    await pressButton('Review now');
    await pressButton('Reassign His IRA');
    await pressButton('Dana (you)');

    expect(await screen.findByText('Nothing left to review')).toBeOnTheScreen();
  });
});
