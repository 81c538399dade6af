import { execSync } from 'node:child_process';
import { findChromium } from './chromium';
import { canInstallFromDebian, installFromDebian } from './programs';

if (!findChromium()) {
  if (canInstallFromDebian()) installFromDebian('chromium');
  else execSync('npx playwright install chromium', { stdio: 'inherit' });
}
