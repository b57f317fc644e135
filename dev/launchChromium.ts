import { chromium, type Browser } from 'playwright-core';

import { findExecutable } from './findExecutable';

export function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? findExecutable('chromium', 'chromium-browser', 'google-chrome');
  if (chromiumPath === null) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: getChromiumPath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
    ],
  });
}
