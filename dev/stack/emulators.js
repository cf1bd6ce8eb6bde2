import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ports } from '../localEnvironment.js';
import { HOST, PROJECT_ID } from '../ports.js';
import { ROOT, startProcess } from './processes.js';

const LISTENERS = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];

function emulatorConfig(functionsSource) {
  const emulators = Object.fromEntries(LISTENERS.map((name) => [name, { host: HOST, port: ports[name] }]));
  emulators.firestore.websocketPort = ports.firestoreSocket;
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: functionsSource, runtime: 'nodejs22' },
    emulators: { ...emulators, ui: { enabled: false }, singleProjectMode: false },
  };
}

/** CLI settings with nobody signed in and today's news already read, so that it calls no Google server. */
function offlineCliHome() {
  const home = mkdtempSync(join(tmpdir(), 'picket-'));
  mkdirSync(join(home, 'configstore'));
  writeFileSync(
    join(home, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return home;
}

/** Starts the Auth, Firestore and Functions emulators. */
export function startEmulators({ functionsSource = 'dev/functions' } = {}) {
  // The CLI takes rules only from the folder of its config, so the config goes in the root.
  const configPath = join(ROOT, `firebase.local-${ports.hub}.json`);
  writeFileSync(configPath, JSON.stringify(emulatorConfig(functionsSource)));
  const home = offlineCliHome();

  const emulators = startProcess({
    name: 'The Firebase emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      configPath,
    ],
    env: {
      XDG_CONFIG_HOME: home,
      TMPDIR: home,
      // The CLI would ask npm for the newest SDK at every start.
      npm_config_offline: 'true',
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    readyLine: /All emulators ready/,
    logName: `emulators-${ports.hub}.log`,
  });

  async function stop() {
    await emulators.stop();
    for (const path of [configPath, home]) rmSync(path, { recursive: true, force: true });
  }

  return { ...emulators, stop };
}

/** The emulator starts a function's worker at its first request, which takes over a second. */
export function warmFunctions(names) {
  const urlOf = (name) => `http://${HOST}:${ports.functions}/${PROJECT_ID}/us-central1/${name}`;
  return Promise.all(names.map((name) => fetch(urlOf(name), { method: 'OPTIONS' })));
}
