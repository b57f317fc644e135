import { chromium, type Browser } from 'playwright-core';

import { findExecutable } from './findExecutable';
import { LauncherError } from './launcher/LauncherError';

export function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? findExecutable('chromium', 'chromium-browser', 'google-chrome');
  if (chromiumPath === null) {
    throw new LauncherError(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromiumPath;
}

export function launchChromium(extraArgs: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: getChromiumPath(),
    // Playwright's handler exits the process before the launcher has stopped its services.
    handleSIGINT: false,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--font-render-hinting=none',
      // No page may leave the machine. Firestore probes a Google host after a network failure.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ...extraArgs,
    ],
  });
}
