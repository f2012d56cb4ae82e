// The export exists only in the package's React Native build, which ESLint does not resolve.
// eslint-disable-next-line import/named
import { getReactNativePersistence } from 'firebase/auth';

export function createAuthPersistence(storage) {
  return getReactNativePersistence(storage);
}
