const VARIABLE_NAMES = {
  apiKey: 'EXPO_PUBLIC_FIREBASE_API_KEY',
  projectId: 'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  appId: 'EXPO_PUBLIC_FIREBASE_APP_ID',
};

/** Reads the Firebase options. Throws an error that names each variable that is not set. */
export function readFirebaseOptions() {
  // Expo inlines a variable only where it is read with dot notation.
  const options = {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  const missingNames = Object.keys(options)
    .filter((key) => !options[key])
    .map((key) => VARIABLE_NAMES[key]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return options;
}
