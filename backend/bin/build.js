// Builds the folder that `firebase deploy` uploads. A deploy sees nothing outside it, so core is bundled in.
import { build } from 'esbuild';
import { cp, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const BACKEND = fileURLToPath(new URL('..', import.meta.url));
const DIST = join(BACKEND, 'dist');
// These read their own files at run time, so Cloud Build installs them.
const INSTALLED = ['firebase-admin', 'firebase-functions', 'nodemailer'];
const SETTINGS_FILE = /^\.env(?!\.example$)/;

await rm(DIST, { recursive: true, force: true });
await mkdir(DIST);

await build({
  entryPoints: [join(BACKEND, 'index.js')],
  outfile: join(DIST, 'index.js'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node22',
  external: INSTALLED,
});

const { version, dependencies } = JSON.parse(await readFile(join(BACKEND, 'package.json'), 'utf8'));
const manifest = {
  name: 'picket-functions',
  version,
  private: true,
  type: 'module',
  main: 'index.js',
  engines: { node: '22' },
  dependencies: Object.fromEntries(INSTALLED.map((name) => [name, dependencies[name]])),
};
await writeFile(join(DIST, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);

for (const name of await readdir(BACKEND)) {
  if (SETTINGS_FILE.test(name)) await cp(join(BACKEND, name), join(DIST, name));
}

console.log('Built backend/dist');
