import { transformFileSync } from '@babel/core';
import { afterEach, expect, test, vi } from 'vitest';
import { xcodeSettings } from './buildSettings';
import { fromRoot } from './testing/projectFiles';

function compileForRelease(serverUrl: string | undefined) {
  vi.stubEnv('SERVER_URL', serverUrl);
  const options = { cwd: fromRoot(), envName: 'production' };
  return transformFileSync(fromRoot('src/utils/platform/buildSettings.ts'), options)!.code;
}

afterEach(() => vi.unstubAllEnvs());

test.each([undefined, '', 'http://lines.example', 'lines.example', 'https://lines.example/app'])(
  'a release cannot be compiled with SERVER_URL=%s',
  (url) => expect(() => compileForRelease(url)).toThrow('needs SERVER_URL'),
);

test('every setting that the app reads is compiled in', () => {
  const code = compileForRelease('https://lines.example');
  expect(code).toContain('"https://lines.example"');
  expect(code).not.toContain('process.env');
});

test("Xcode gets the links' host, the team and the reversed Google client id, when they are set", () => {
  expect(xcodeSettings({ APPLE_TEAM_ID: '' })).toBe('');
  expect(
    xcodeSettings({
      SERVER_URL: 'https://lines.example:8443/',
      APPLE_TEAM_ID: 'AB12',
      GOOGLE_IOS_CLIENT_ID: '1-a.apps.googleusercontent.com',
    }),
  ).toBe(
    'LINK_HOST = lines.example\nDEVELOPMENT_TEAM = AB12\nGOOGLE_URL_SCHEME = com.googleusercontent.apps.1-a\n',
  );
});
