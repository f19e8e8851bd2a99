// Chromium settings shared by the browser tests and the benchmark.
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  timezoneId: 'America/New_York',
  locale: 'en-US',
} satisfies BrowserContextOptions;

export function getChromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map(command =>
      which.sync(command, { nothrow: true }),
    ).find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return { executablePath, args: ['--disable-quic'] };
}
