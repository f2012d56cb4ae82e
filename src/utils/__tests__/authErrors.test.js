import { getAuthErrorMessage } from '../authErrors';

describe('getAuthErrorMessage', () => {
  it('does not reveal whether the email or the password was incorrect', () => {
    const codes = ['auth/user-not-found', 'auth/wrong-password', 'auth/invalid-credential'];
    expect(new Set(codes.map((code) => getAuthErrorMessage({ code }))).size).toBe(1);
  });

  it.each([
    ['auth/network-request-failed', /Check your connection/],
    ['auth/too-many-requests', /Wait a few minutes/],
    ['auth/password-does-not-meet-requirements', /stronger password/],
    ['auth/internal-error', /Try again in a moment/],
    [undefined, /Try again in a moment/],
  ])('says what to do after %s', (code, expectedMessage) => {
    expect(getAuthErrorMessage({ code })).toMatch(expectedMessage);
  });
});
