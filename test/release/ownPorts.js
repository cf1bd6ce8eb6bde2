// Imported first: the deployment test has emulators of its own, clear of `npm run dev` and the other tests.
process.env.PICKET_PORT_OFFSET ??= '3000';
