import { once } from 'node:events';
import { createServer } from 'node:net';
import { execa } from 'execa';
import { HOST } from '../ports.js';
import { requireFreePorts } from '../stack/checks.js';
import { ROOT } from '../stack/processes.js';

const start = (args, env) =>
  execa(process.execPath, ['dev/start.js', ...args], { cwd: ROOT, env, reject: false });

test('without the Firebase CLI, one line says so', async () => {
  const { exitCode, stderr } = await start([], { PATH: '' });
  expect(stderr).toMatch(/^The Firebase CLI is not on PATH\.[^\n]*$/);
  expect(exitCode).toBe(1);
});

test('an unknown option gets the list of options', async () => {
  const { exitCode, stderr } = await start(['--seedless']);
  expect(stderr).toMatch(/^Unknown option '--seedless'[^\n]*--no-seed[^\n]*$/);
  expect(exitCode).toBe(1);
});

test('a busy port is named', async () => {
  const holder = createServer().listen(0, HOST);
  await once(holder, 'listening');
  const { port } = holder.address();
  await expect(requireFreePorts({ smtp: port })).rejects.toThrow(`Port ${port} (smtp) is in use`);
  await once(holder.close(), 'close');
  await expect(requireFreePorts({ smtp: port })).resolves.toBeUndefined();
});
