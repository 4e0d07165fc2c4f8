import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The shell runs tests in two thirds of the time, but shows no notification. */
export const SHELL_FIRST = ['chromium-headless-shell', ...NAMES];

export function chromiumOptions(names: string[] = NAMES): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    names.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH.',
    );
  }
  return {
    executablePath,
    // Under a locale that isn't UTF-8, Chromium drops a download's Hindi name.
    env: { ...process.env, LC_CTYPE: 'C.UTF-8' },
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}
