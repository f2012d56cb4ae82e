import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';
import { fillFields, pressButton } from '../../../../dev/jest/userActions';
import { seedUser } from '../../../../dev/seed';

const FIRST_STEP_TITLE = 'Before you start';

describe('Welcome', () => {
  it('asks a signed-out user to sign in', async () => {
    await renderApp();
    expect(
      await screen.findByText('Sign in to your device cloud account to save your plan'),
    ).toBeOnTheScreen();
  });

  it('mentions an invitation link that opened the app', async () => {
    await renderApp({ initialUrl: 'twoward://join/ABCDEFGHJKMN' });
    expect(await screen.findByText('You have an invitation')).toBeOnTheScreen();
  });
});

describe('Create account', () => {
  it('names the problem of each field', async () => {
    await renderApp();
    await pressButton('Create account');
    await fillFields({ Email: 'dana@', Password: 'short' });
    expect(screen.getByText(/Enter an email address like/)).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('explains a registered email and carries it to Sign in', async () => {
    const { email } = await seedUser();
    await renderApp();
    await pressButton('Create account');
    await fillFields({ Email: email, Password: 'long enough' });
    await pressButton('Create account');
    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();

    await pressButton('I already have an account');
    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(email);
  });
});

describe('Sign in', () => {
  it('accepts the correct password after an incorrect one', async () => {
    const { email, password } = await seedUser();
    await renderApp();
    await pressButton('Sign in');
    await fillFields({ Email: email, Password: 'incorrect' });
    await pressButton('Sign in');
    expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();

    await fillFields({ Password: password });
    await pressButton('Sign in');
    expect(await screen.findByText(FIRST_STEP_TITLE)).toBeOnTheScreen();
  });
});

describe('Reset password', () => {
  it.each([
    ['a registered', async () => (await seedUser()).email],
    ['an unknown', async () => 'unknown@example.com'],
  ])('confirms the request for %s email', async (description, getEmail) => {
    const email = await getEmail();
    await renderApp();
    await pressButton('Sign in');
    await fillFields({ Email: email });
    await pressButton('Forgot your password?');
    await pressButton('Send reset link');
    expect(
      await screen.findByText(`If ${email} has an account`, { exact: false }),
    ).toBeOnTheScreen();
  });
});
