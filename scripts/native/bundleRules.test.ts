import { expect, test } from 'vitest';
import { bundleProblems } from './bundleRules';

test.each([
  ['server/app.ts', ''],
  ['src/utils/platform/storage.web.ts', ''],
  ['node_modules/maplibre-gl/dist/maplibre-gl.mjs', ''],
  ['core/rules/median.ts', 'values.toSorted()'],
  ['node_modules/any/index.js', 'structuredClone(state)'],
])('%s with "%s" is refused', (path, source) => {
  expect(bundleProblems([{ path, source }])).toEqual([expect.stringContaining(path)]);
});

test("the app's own code and its clients pass", () => {
  const paths = ['core/rules/median.ts', 'node_modules/socket.io-client/build/esm/index.js'];
  expect(bundleProblems(paths.map((path) => ({ path, source: '[...values].sort()' })))).toEqual([]);
});
