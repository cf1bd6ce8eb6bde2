import { liveBackend } from '../support/backends.js';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { foundOrganization } from '../../backend/src/services/founding.js';
import { countIn, dataOf } from '../support/database.js';
import { idTokenFor } from '../support/http.js';

const TOOL = fileURLToPath(new URL('../../backend/bin/create-organization.js', import.meta.url));
const backend = liveBackend();

function runTool(args) {
  return new Promise((resolve) => {
    execFile(process.execPath, [TOOL, ...args], { env: process.env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

const newCustomer = () => ({
  name: `Acme ${randomUUID()}`,
  timeZone: 'Europe/Oslo',
  adminName: 'Ada Berg',
  adminEmail: `${randomUUID()}@example.test`,
});
const argsFor = ({ name, timeZone, adminName, adminEmail }) => [
  `--name=${name}`,
  `--time-zone=${timeZone}`,
  `--admin-name=${adminName}`,
  `--admin-email=${adminEmail}`,
];

test('creates an organization whose admin sets a password by the link, and a second run changes nothing', async () => {
  const customer = newCustomer();
  const { orgId, userId, setPasswordLink } = JSON.parse(
    (await runTool([...argsFor(customer), '--json'])).stdout,
  );
  expect(await dataOf(backend.db.doc(`orgs/${orgId}`))).toMatchObject({
    name: customer.name,
    timeZone: 'Europe/Oslo',
  });
  expect(await dataOf(backend.db.doc(`orgs/${orgId}/members/${userId}`))).toMatchObject({
    name: 'Ada Berg',
    role: 'admin',
  });

  const login = { email: customer.adminEmail, password: randomUUID() };
  await expect(idTokenFor(login)).rejects.toThrow();
  await fetch(`${setPasswordLink}&newPassword=${login.password}`);

  const again = await runTool(argsFor(customer));
  expect(again.stdout).toContain('already exists, and nothing was changed');
  expect(again.stdout).toContain(orgId);
  expect(await countIn(backend.db.collection('orgs').where('name', '==', customer.name))).toBe(1);
  expect(await idTokenFor(login)).toEqual(expect.any(String));
});

test("refuses another organization's member", async () => {
  const customer = newCustomer();
  await foundOrganization(backend.context(), customer);
  await expect(foundOrganization(backend.context(), { ...customer, name: 'Another' })).rejects.toThrow(
    `${customer.adminEmail} already belongs to “${customer.name}”`,
  );
});

test("whoever opened an account under the admin's address does not get the organization", async () => {
  const customer = newCustomer();
  const squatter = { email: customer.adminEmail, password: randomUUID() };
  await backend.auth.createUser(squatter);
  await foundOrganization(backend.context(), customer);
  await expect(idTokenFor(squatter)).rejects.toThrow('INVALID_PASSWORD');
});

test('has help, and names what is wrong with its options', async () => {
  const [help, wrong, unknown] = await Promise.all([
    runTool(['--help']),
    runTool(['--name=Acme', '--admin-email=ada', '--time-zone=CST']),
    runTool(['--nmae=Acme']),
  ]);
  expect(help).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('--admin-email EMAIL') });
  expect(wrong).toMatchObject({ exitCode: 1, stdout: '' });
  expect(wrong.stderr.split('\n').slice(0, 3)).toEqual([
    '--time-zone: Choose a time zone by name, like America/Chicago',
    '--admin-name is missing',
    '--admin-email: Enter an email address, like sam@example.com',
  ]);
  expect(unknown).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("Unknown option '--nmae'") });
});
