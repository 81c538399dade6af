const { existsSync } = require('node:fs');
const path = require('node:path');

/** The settings that are compiled into the phone's JavaScript. None of them is a secret. */
const BUNDLED_SETTINGS = [
  'SERVER_URL',
  'GOOGLE_MAPS_API_KEY',
  'GOOGLE_WEB_CLIENT_ID',
  'GOOGLE_IOS_CLIENT_ID',
  'APPLE_TEAM_ID',
  'REVIEWER_EMAIL',
];

/** Adds the untracked `.env` to the environment, whose own values win. */
function loadSettings() {
  const file = path.join(__dirname, '../../.env');
  if (existsSync(file)) process.loadEnvFile(file);
}

function assertReleaseSettings({ SERVER_URL = '' }) {
  if (!/^https:\/\/[^/\s]+\/?$/.test(SERVER_URL)) {
    throw new Error(
      'A release build needs SERVER_URL set to an https:// address with no path. See docs/phone.md.',
    );
  }
}

function xcodeSettings({ SERVER_URL, APPLE_TEAM_ID, GOOGLE_IOS_CLIENT_ID }) {
  return Object.entries({
    LINK_HOST: SERVER_URL && new URL(SERVER_URL).hostname,
    DEVELOPMENT_TEAM: APPLE_TEAM_ID,
    // Google returns to the app through its client id, reversed.
    GOOGLE_URL_SCHEME: GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.'),
  })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name} = ${value}\n`)
    .join('');
}

module.exports = { BUNDLED_SETTINGS, loadSettings, assertReleaseSettings, xcodeSettings };
