import which from 'which';

// The headless shell is the same browser without its window, and much lighter.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or name it in CHROMIUM_PATH.');
  return path;
}

export const launchOptions = {
  executablePath: findChromium(),
  // Only this machine's names resolve, so nothing that the browser does can leave it.
  args: [
    '--disable-quic',
    '--disable-gpu',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
};
