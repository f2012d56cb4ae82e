import { i18n } from '../i18n';

const MESSAGE_KEY_BY_CODE = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/network-request-failed': 'network',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/quota-exceeded': 'tooManyRequests',
  'auth/requires-recent-login': 'sessionExpired',
  'auth/timeout': 'network',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/user-disabled': 'userDisabled',
  'auth/user-not-found': 'wrongCredentials',
  'auth/user-token-expired': 'sessionExpired',
  'auth/weak-password': 'weakPassword',
  'auth/wrong-password': 'wrongCredentials',
};

/** Returns a sentence for the user about a Firebase Auth `error`. */
export function getAuthErrorMessage(error) {
  return i18n.t(`auth:errors.${MESSAGE_KEY_BY_CODE[error.code] ?? 'unknown'}`);
}

export function isWrongCredentialError(error) {
  return MESSAGE_KEY_BY_CODE[error.code] === 'wrongCredentials';
}
