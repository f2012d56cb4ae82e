const { emulators } = require('../../firebase.json');

const formatAddress = ({ host, port }) => `${host}:${port}`;

process.env.FIRESTORE_EMULATOR_HOST ??= formatAddress(emulators.firestore);
process.env.FIREBASE_AUTH_EMULATOR_HOST ??= formatAddress(emulators.auth);
// Keeps the Admin SDK from probing the cloud metadata address.
process.env.METADATA_SERVER_DETECTION = 'none';
// Keeps jest-expo from replacing Node's fetch with expo/fetch, which needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
