import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { scripts } from '../../package.json';
import { fromRoot, read } from './testing/projectFiles';

const GEOLOCATION = '@react-native-community/geolocation';
const patches = readdirSync(fromRoot('patches')).map((name) => read('patches', name));

/** An installed file that a patch must cover. `npm run setup` applies the patches. */
function patched(file: string) {
  expect(patches.join('')).toContain(`+++ b/node_modules/${file}\n`);
  return read('node_modules', file);
}

test('an install applies the patches', () => {
  expect(scripts.prepare).toMatch(/^patch-package --error-on-fail /);
});

test.each(['ios/utils/RuntimeError.hpp', 'cpp/core/Promise.hpp'])(
  "nitro's %s, which Swift compiles, needs no symbol that iOS 15 to 17 lack",
  (header) => {
    expect(patched(`react-native-nitro-modules/${header}`)).not.toContain('make_exception_ptr');
  },
);

test('geolocation takes its options by reference on iOS, as codegen passes them', () => {
  const methods = patched(`${GEOLOCATION}/ios/RNCGeolocation.mm`).matchAll(
    /RCT_REMAP_METHOD\((\w+), \w+:\(JS::NativeRNCGeolocation::(\w+) &\)/g,
  );
  expect(Object.fromEntries([...methods].map(([, name, type]) => [name, type]))).toEqual({
    setConfiguration: 'SpecSetConfigurationConfig',
    startObserving: 'GeolocationOptions',
    getCurrentPosition: 'GeolocationOptions',
  });
});

test('geolocation on Android does not start a watch that was already stopped', () => {
  const source = patched(
    `${GEOLOCATION}/android/src/main/java/com/reactnativecommunity/geolocation/PlayServicesLocationManager.java`,
  );
  expect(source).toMatch(/removeLocationUpdates\(mLocationCallback\);\s+mLocationCallback = null/);
  expect(source).toMatch(/!= mLocationCallback .+ return;\s+try \{\s+\w+\.requestLocationUpdates/);
});

test("the token's key on Android needs no screen lock and no unlocked phone", () => {
  const source = patched(
    'react-native-sensitive-info/android/src/main/java/com/sensitiveinfo/internal/crypto/CryptoManager.kt',
  );
  const [, generateKey] = /fun generateKey\(([^]+?)private fun/.exec(source)!;
  expect(generateKey).not.toContain('setUnlockedDeviceRequired');
});

test('`npm run ios` can open a simulator under Xcode 27', () => {
  expect(
    patched(
      '@react-native-community/cli-platform-apple/build/commands/runCommand/runOnSimulator.js',
    ),
  ).toContain('devices://device/open');
});
