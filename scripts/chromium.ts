import { findOnPath } from './programs';

/** With none on the machine, Playwright uses the one that it fetched itself. */
export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM ||
    findOnPath('chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable')
  );
}

const UNWANTED_FEATURES = [
  // Each window would otherwise spend over a second building an address bar that nobody sees.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  // This list replaces Playwright's own, from which these are needed.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const launchOptions = {
  executablePath: findChromium(),
  args: [`--disable-features=${UNWANTED_FEATURES.join()}`],
};
