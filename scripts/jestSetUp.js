const { execFileSync } = require('node:child_process');

/** Many test files start a server, and the built one starts far sooner than its source. */
module.exports = () => execFileSync(process.execPath, ['scripts/buildServer.mjs']);
