// Exports the Android and iOS bundles, and fails if either holds anything but the app and core.
import '../dev/localEnvironment.js';
import { execa } from 'execa';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PROJECT_ID } from '../dev/ports.js';
import { ROOT } from '../dev/stack/processes.js';
import { STORE_SETTINGS } from '../test/release/buildSettings.js';

const PLATFORMS = ['android', 'ios'];
const UNSHIPPED = /^\/(dev|test|bench|backend)\/|\/__tests__\/|\/node_modules\/(leaflet|react-native-web)\//;
const EXPECTED = ['/frontend/index.js', '/frontend/src/adapters/radio/sharedScan.js', '/core/src/index.js'];

async function faultsOf(folder) {
  const mapName = (await readdir(folder)).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(join(folder, mapName), 'utf8'));
  const code = await readFile(join(folder, mapName.replace(/\.map$/, '')), 'utf8');
  return [
    ...sources.filter((source) => UNSHIPPED.test(source)).map((source) => `holds ${source}`),
    ...EXPECTED.filter((source) => !sources.includes(source)).map((source) => `lacks ${source}`),
    ...(code.includes(PROJECT_ID) ? [`names ${PROJECT_ID}`] : []),
  ];
}

const output = await mkdtemp(join(tmpdir(), 'picket-bundles-'));
const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// Hermes's compiler is not built for every processor, so the bundles stay JavaScript.
await execa('expo', ['export', ...platformFlags, '--source-maps', '--no-bytecode', '--output-dir', output], {
  cwd: join(ROOT, 'frontend'),
  env: STORE_SETTINGS,
  preferLocal: true,
});

for (const platform of PLATFORMS) {
  const faults = await faultsOf(join(output, '_expo/static/js', platform));
  console.log(`The ${platform} bundle ${faults.join(', ') || 'holds only shipped code'}.`);
  if (faults.length > 0) process.exitCode = 1;
}
await rm(output, { recursive: true });
