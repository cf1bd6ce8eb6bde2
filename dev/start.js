import { startEmulators } from './stack/emulators.js';

const emulators = startEmulators();
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, emulators.stop);
await emulators.ready;
console.log('Backend ready');
