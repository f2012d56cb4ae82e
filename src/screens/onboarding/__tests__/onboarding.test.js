import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';
import { fillFields, pressButton, pressControl } from '../../../../dev/jest/userActions';
import { seedUser } from '../../../../dev/seed';

const SPENDING_LABEL = 'Yearly spending in retirement';

async function openAboutYou() {
  const { services } = await renderApp({ user: await seedUser() });
  await pressControl('checkbox');
  await pressButton('Continue');
  return services;
}

async function openHouseholdStep() {
  const services = await openAboutYou();
  await fillFields({ 'First name': 'Dana', 'Birth date': '1/4/1973' });
  await pressButton('State you live in');
  await fillFields({ 'Search by name or code': 'TX' });
  await pressControl('radio', 'Texas');
  await pressButton('Continue');
  return services;
}

describe('Onboarding', () => {
  it('does not continue until the disclaimer is accepted', async () => {
    await renderApp({ user: await seedUser() });
    await pressButton('Continue');
    expect(screen.getByText('Check the box to continue.')).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });

  it('does not step the retirement age below the current age', async () => {
    await openAboutYou();
    await fillFields({ 'Birth date': '6/15/1958' });
    expect(screen.getByText('68')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Decrease Retirement age' })).toBeDisabled();
  });

  it('keeps typed values, invalid ones included, when going back and forward', async () => {
    await openHouseholdStep();
    await fillFields({ 'Yearly salary': '1,25', [SPENDING_LABEL]: '96k' });
    await pressButton('Back');
    expect(screen.getByLabelText('Birth date')).toHaveDisplayValue('January 4, 1973');

    await pressButton('Continue');
    expect(screen.getByLabelText('Yearly salary')).toHaveDisplayValue('1,25');
    expect(screen.getByLabelText(SPENDING_LABEL)).toHaveDisplayValue('$96,000');
  });

  it('ignores invalid partner fields once the partner is switched off', async () => {
    await openHouseholdStep();
    await fillFields({ [SPENDING_LABEL]: '96k' });
    await pressControl('switch', 'Plan for a partner too');
    await fillFields({ 'Partner’s birth date': 'soon' });
    await pressControl('switch', 'Plan for a partner too');
    await pressButton('Create my plan');
    expect(await screen.findByText('Add your first account')).toBeOnTheScreen();
  });

  it('returns from a queued plan to the typed answers', async () => {
    const { network } = await openHouseholdStep();
    await fillFields({ [SPENDING_LABEL]: '96k' });
    await act(async () => network.setConnected(false));
    await pressButton('Create my plan');
    expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();

    await pressButton('Change my answers');
    expect(screen.getByLabelText(SPENDING_LABEL)).toHaveDisplayValue('$96,000');
  });
});
