// Jest keeps a cache for each project, but Babel's output is the same for iOS and Android. Sharing it
// halves the longest part of a first run.
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const babel = require('babel-jest').default.createTransformer();

function transformOnce(source, path, options) {
  const folder = join(options.config.cacheDirectory, 'shared-babel');
  const file = join(folder, babel.getCacheKey(source, path, { ...options, configString: '' }));
  if (existsSync(file)) return JSON.parse(readFileSync(file, 'utf8'));

  const { code, map } = babel.process(source, path, options);
  // Renamed into place, so that another worker never reads half a file.
  const unfinished = `${file}-${process.pid}`;
  mkdirSync(folder, { recursive: true });
  writeFileSync(unfinished, JSON.stringify({ code, map }));
  renameSync(unfinished, file);
  return { code, map };
}

module.exports = { canInstrument: true, getCacheKey: babel.getCacheKey, process: transformOnce };
