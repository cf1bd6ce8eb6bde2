// Runs the working day at full size, on emulators of its own.
import { parseArgs } from 'node:util';

const FULL_SIZE = { seed: 1, phones: 40, assets: 800, sites: 6, rounds: 48 };

function readSize() {
  const options = Object.entries(FULL_SIZE).map(([name, value]) => [
    name,
    { type: 'string', default: `${value}` },
  ]);
  const given = Object.entries(parseArgs({ options: Object.fromEntries(options) }).values);
  const [wrong] = given.find(([, text]) => !/^[1-9]\d*$/.test(text)) ?? [];
  if (wrong) {
    console.error(`--${wrong} takes a whole number from 1`);
    process.exit(2);
  }
  return Object.fromEntries(given.map(([name, text]) => [name, Number(text)]));
}

const size = readSize();

// Shifted ports let it run beside `npm run dev`. The stack reads them as it loads.
process.env.PICKET_PORT_OFFSET ??= '3000';
const { startStack } = await import('../../dev/stack/index.js');
const { simulateDay } = await import('./simulateDay.js');

const stack = await startStack();
const { counts, problems } = await simulateDay(size, (round, rounds) =>
  console.log(`Round ${round} of ${rounds}`),
);
await stack.stop();

console.table(counts);
console.log(problems.length > 0 ? problems.join('\n') : 'No problems found');
process.exit(problems.length > 0 ? 1 : 0);
