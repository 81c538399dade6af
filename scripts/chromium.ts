import { findOnPath } from './programs';

/** With none on the machine, Playwright uses the one that it fetched itself. */
export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM ||
    findOnPath('chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable')
  );
}
