// Serves the dev entry and the emulators on the local network, for Expo Go on a physical phone.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const { isIPv4 } = require('node:net');

const firebaseConfig = require('../firebase.json');

// The CLI resolves the rules and functions relative to its config file, so it is in the root.
const CONFIG_PATH = 'firebase.phone.json';

const [host] = process.argv.slice(2);
if (!isIPv4(host ?? '')) {
  console.error("Usage: npm run dev:phone -- <this computer's IPv4 address on the local network>");
  process.exit(2);
}

for (const name of ['auth', 'firestore', 'functions']) {
  firebaseConfig.emulators[name].host = '0.0.0.0';
}
fs.writeFileSync(CONFIG_PATH, JSON.stringify(firebaseConfig));

const command = 'npm run dev:seed && npm run dev:expo -- --lan';
const { status } = spawnSync('npm', ['run', 'emulate', '--', '--config', CONFIG_PATH, command], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_EMULATOR_HOST: host, REACT_NATIVE_PACKAGER_HOSTNAME: host },
});
process.exitCode = status;
