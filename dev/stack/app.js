import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ports } from '../localEnvironment.js';
import { StartError } from './checks.js';
import { ROOT, startProcess } from './processes.js';

export const APP_URL = `http://localhost:${ports.app}`;

const LOG_NAME = `expo-${ports.app}.log`;

/** Metro bundles at the first request, so making it here spares the first visitor a blank page. */
async function buildBundle() {
  const page = await (await fetch(APP_URL)).text();
  const [, path] = /<script src="([^"]+\.bundle[^"]*)"/.exec(page);
  const bundle = await fetch(new URL(path, APP_URL));
  await bundle.arrayBuffer();
  if (!bundle.ok) throw new StartError(`The app does not bundle. See ${LOG_NAME}.`);
}

/** Serves the app's web build. `production` minifies it and leaves out React's development checks. */
export function startApp({ production }) {
  const expo = startProcess({
    name: 'Expo',
    command: process.execPath,
    args: [
      createRequire(import.meta.url).resolve('expo/bin/cli'),
      ...['start', '--web', '--localhost', '--port', String(ports.app)],
      ...(production ? ['--no-dev', '--minify'] : []),
    ],
    cwd: join(ROOT, 'dev'),
    env: { BROWSER: 'none' },
    readyLine: /Waiting on http/,
    logName: LOG_NAME,
  });
  return { ...expo, ready: expo.ready.then(buildBundle) };
}
