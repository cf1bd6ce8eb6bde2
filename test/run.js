// Runs the tests that need the emulators, on a stack of their own. Other arguments go to the test runners.
import { execa } from 'execa';

// Shifted ports let the tests run beside `npm run dev`. The stack reads them as it loads.
process.env.PICKET_PORT_OFFSET ??= '1000';
const { startStack } = await import('../dev/stack/index.js');

const screenshots = process.argv.includes('--screenshots');
const passedOn = process.argv.slice(2).filter((argument) => argument !== '--screenshots');
// A filter may match the files of only one runner.
const ifFiltered = (flag) => (passedOn.length > 0 ? [flag] : []);

const commands = screenshots
  ? [['playwright', 'test', '--project=screens']]
  : [
      ['npm', 'run', 'test:server', '--', ...ifFiltered('--passWithNoTests')],
      ['npm', 'run', 'test:e2e', '--', ...ifFiltered('--pass-with-no-tests')],
    ];

// Pictures use the development bundle, because only that one prints React's warnings.
const stack = await startStack({ app: true, production: !screenshots });
let failed = false;
for (const [command, ...args] of commands) {
  const run = await execa(command, [...args, ...passedOn], {
    stdio: 'inherit',
    preferLocal: true,
    reject: false,
  });
  if (run.failed) console.error(run.shortMessage);
  failed ||= run.failed;
}
await stack.stop();
process.exit(failed ? 1 : 0);
