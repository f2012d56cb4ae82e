// Fails unless the export holds an iOS and an Android bundle with no module from dev/.
const fs = require('node:fs');
const path = require('node:path');

const [outputDirectory] = process.argv.slice(2);

function readModulePaths(platform) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(fs.readFileSync(path.join(directory, fileName))).sources);
}

for (const platform of ['ios', 'android']) {
  const modulePaths = readModulePaths(platform);
  if (!modulePaths.includes('/App.js')) {
    throw new Error(`The ${platform} source map does not list /App.js.`);
  }
  const devPaths = modulePaths.filter((modulePath) => modulePath.startsWith('/dev/'));
  if (devPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains dev modules: ${devPaths.join(', ')}`);
  }
  process.stdout.write(`${platform}: ${modulePaths.length} modules, none from dev/\n`);
}
