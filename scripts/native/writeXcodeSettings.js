/** Run by the Podfile: passes on the settings that Xcode itself needs. */
const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { loadSettings, xcodeSettings } = require('./buildSettings');

loadSettings();
writeFileSync(path.join(__dirname, '../../ios/Local.xcconfig'), xcodeSettings(process.env));
