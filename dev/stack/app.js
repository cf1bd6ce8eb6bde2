import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { ports } from '../localEnvironment.js';
import { listen } from '../servers/listen.js';
import { StartError } from './checks.js';
import { ROOT, startProcess } from './processes.js';

export const APP_URL = `http://localhost:${ports.app}`;

const LOG_NAME = `expo-${ports.app}.log`;

const startExpo = (args, readyLine) =>
  startProcess({
    name: 'Expo',
    command: process.execPath,
    args: [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args],
    cwd: join(ROOT, 'dev'),
    env: { BROWSER: 'none' },
    readyLine,
    logName: LOG_NAME,
  });

/** Serves the app's web build from Metro, which reloads it as the source changes. */
export async function serveFromSource({ supervise }) {
  await supervise(
    startExpo(['start', '--web', '--localhost', '--port', String(ports.app)], /Waiting on http/),
  );

  // Metro bundles at the first request, so making it here spares the first visitor a blank page.
  const page = await (await fetch(APP_URL)).text();
  const [, path] = /<script src="([^"]+\.bundle[^"]*)"/.exec(page);
  const bundle = await fetch(new URL(path, APP_URL));
  await bundle.arrayBuffer();
  if (!bundle.ok) throw new StartError(`The app does not bundle. See ${LOG_NAME}.`);
}

/** Serves a web build that is minified and has none of React's development checks. */
export async function serveProductionBuild({ stopWith }) {
  const folder = mkdtempSync(join(tmpdir(), 'picket-web-'));
  stopWith(() => rmSync(folder, { recursive: true, force: true }));
  const build = startExpo(['export', '--platform', 'web', '--output-dir', folder], /Exported: /);
  stopWith(build.stop);
  await build.ready;
  stopWith((await listen(express().use(express.static(folder)), ports.app)).close);
}
