import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

/** Email and password sign-in. Each call rejects with the SDK's error, whose `code` is `auth/...`. */
export function createAuthService(auth) {
  return {
    /** Calls `listener` with `{ uid, email }`, or with null while signed out. */
    subscribe: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && { uid: user.uid, email: user.email })),
    async createAccount({ email, password }) {
      await createUserWithEmailAndPassword(auth, email, password);
    },
    async signIn({ email, password }) {
      await signInWithEmailAndPassword(auth, email, password);
    },
    async reauthenticate({ password }) {
      const credential = EmailAuthProvider.credential(auth.currentUser.email, password);
      await reauthenticateWithCredential(auth.currentUser, credential);
    },
    async refreshToken() {
      await auth.currentUser.getIdToken(true);
    },
    resetPassword: ({ email }) => sendPasswordResetEmail(auth, email),
    signOut: () => signOut(auth),
  };
}
