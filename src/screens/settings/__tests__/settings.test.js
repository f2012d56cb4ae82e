import { act, screen, waitFor } from '@testing-library/react-native';
import { doc, getDocFromServer } from 'firebase/firestore';

import { renderApp } from '../../../../dev/jest/renderApp';
import { fillFields, pressButton, pressControl } from '../../../../dev/jest/userActions';
import { callAsUser, seedCouple, seedPlan } from '../../../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../../../dev/seed/samples';

async function openMore(user, scenarioName) {
  const { services } = await renderApp({ user });
  if (scenarioName) {
    await pressButton(/^Scenario:/);
    await pressControl('radio', new RegExp(scenarioName));
  }
  await pressControl('tab', 'More');
  return services;
}

/** Waits until the server's document at `path` below the user's household matches `fields`. */
function expectStoredFields(services, user, path, fields) {
  const reference = doc(services.clients.firestore, 'households', user.householdId, ...path);
  return waitFor(async () => {
    expect((await getDocFromServer(reference)).data()).toMatchObject(fields);
  });
}

describe('More', () => {
  it('stops playing haptics once they are switched off', async () => {
    const { haptics } = await openMore(await seedPlan(PRIYA));
    const playSelection = jest.spyOn(haptics, 'playSelection');
    await pressControl('radio', 'Light');
    await pressControl('switch', /Haptics/);
    await pressControl('radio', 'Dark');
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(playSelection).toHaveBeenCalledTimes(1);
  });

  it('warns about an unsent change before signing out', async () => {
    const { network } = await openMore(await seedPlan(PRIYA));
    await act(async () => network.setConnected(false));
    await pressButton(/^Assumptions/);
    await fillFields({ Inflation: '3' });
    await pressButton('Save');
    await pressButton(/^Sign out/);
    expect(await screen.findByText(/1 change hasn’t synced yet/)).toBeOnTheScreen();

    await pressButton('Sign out anyway');
    expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });
});

describe('Assumptions', () => {
  it('stores the edited values', async () => {
    const user = await seedPlan(PRIYA);
    const services = await openMore(user);
    await pressButton(/^Assumptions/);
    await fillFields({
      'Default return': '−1.5%',
      'Plan until age': '100',
      'Monthly premium per person': '$900',
    });
    await pressButton('Filing status');
    await pressControl('radio', 'Married filing jointly');
    await pressButton('Save');
    await expectStoredFields(services, user, [], {
      defaultReturnPct: -1.5,
      planEndAge: 100,
      benchmarkPremiumMonthly: 900,
      filingStatus: 'mfj',
    });
  });

  it('rejects a plan end age that has passed', async () => {
    await openMore(await seedPlan(PRIYA));
    await pressButton(/^Assumptions/);
    await fillFields({ 'Plan until age': '55' });
    expect(screen.getByText(/Enter an age above 58/)).toBeOnTheScreen();
  });

  it('is read-only for the invited spouse', async () => {
    const { spouse } = await seedCouple(DANA, LUIS);
    await openMore(spouse);
    await pressButton(/^Assumptions/);
    expect(await screen.findByText('Only Dana can change these')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

describe('Profile', () => {
  it('rejects a retirement age below the current age', async () => {
    await openMore(await seedPlan(PRIYA));
    await pressButton(/^Priya/);
    await fillFields({ 'Retirement age': '57' });
    await pressButton('Save');
    expect(screen.getByText(/can’t be below the current age, 58/)).toBeOnTheScreen();
  });

  it('saves a benefit above $6,000 only after it is confirmed as monthly', async () => {
    const user = await seedPlan(PRIYA);
    const services = await openMore(user);
    await pressButton(/^Priya/);
    await fillFields({ 'Monthly benefit at full retirement age': '6100' });
    await pressButton('Save');
    expect(screen.getByText('Is $6,100 a yearly figure?')).toBeOnTheScreen();

    await pressButton('No, it’s monthly');
    await pressButton('Save');
    await expectStoredFields(services, user, ['people', user.holderIds.self], {
      ssPiaMonthly: 6100,
    });
  });

  it.each([
    ['an own scenario', 'Head start', 'Head start'],
    ['a copy of the partner’s scenario', 'More travel', 'More travel (my copy)'],
  ])('applies a changed retirement age to %s', async (description, name, expectedName) => {
    const { owner } = await seedCouple(DANA, LUIS);
    await openMore(owner, name);
    await pressButton(/^Dana/);
    await fillFields({ 'Retirement age': '66' });
    await pressButton('Save');
    await pressControl('tab', 'Plan');
    expect(screen.getByRole('button', { name: `Scenario: ${expectedName}` })).toBeOnTheScreen();
    expect(screen.getByRole('adjustable', { name: /Dana/ })).toHaveAccessibilityValue({ now: 66 });
  });

  it('is read-only for a partner who has joined', async () => {
    const { owner } = await seedCouple(DANA, LUIS);
    await openMore(owner);
    await pressButton(/View only/);
    expect(await screen.findByText('Only Luis can change this')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('adds and removes a placeholder partner', async () => {
    await openMore(await seedPlan(PRIYA));
    await pressButton(/^Add your partner/);
    await fillFields({ 'Partner’s first name': 'Sam', 'Partner’s birth date': '6/15/1958' });
    await pressButton('Add partner');
    expect(await screen.findByText('Priya and Sam')).toBeOnTheScreen();

    await pressButton(/^Sam/);
    await pressButton('Remove Sam from the plan');
    await pressButton('Remove');
    expect(await screen.findByRole('button', { name: /^Add your partner/ })).toBeOnTheScreen();
  });

  it('says so when the open person is removed on another device', async () => {
    const user = await seedPlan({ ...PRIYA, partner: LUIS.person });
    await openMore(user);
    await pressButton(/^Luis/);
    await act(() => callAsUser(user, 'removePartner', { personId: user.holderIds.partner }));
    expect(await screen.findByText('This person is no longer in your plan')).toBeOnTheScreen();
  });
});

describe('Benefits', () => {
  it('stores a current benefit as the benefit at full retirement age', async () => {
    const person = { ...PRIYA.person, birthDate: '1962-06-15', ssPiaMonthly: 0 };
    const user = await seedPlan({ ...PRIYA, person, accounts: [] });
    const { services } = await renderApp({ user });
    await pressButton(/Add Social Security/);
    await pressControl('switch', 'Already receiving');
    await fillFields({ 'Monthly benefit today': '2,100', 'Age benefits started': '62' });
    await pressButton('Save');
    await expectStoredFields(services, user, ['people', user.holderIds.self], {
      hasClaimedSocialSecurity: true,
      ssClaimAge: 62,
      ssPiaMonthly: 3000,
    });
  });
});
