import type { SecureToken } from '../../types/platform';
import { device } from '../testing/nativeModules/device';

function startApp(): SecureToken {
  device.quitApp();
  return require('./secureToken').secureToken;
}

test('the token survives a restart, in the keychain alone', async () => {
  await startApp().set('secret');
  expect(await startApp().get()).toBe('secret');
  expect([...device.keychain.values()]).toEqual(['secret']);
  expect([...device.storage.values()]).not.toContain('secret');
});

test('clearing it signs out now and after a restart', async () => {
  const token = startApp();
  await token.set('secret');
  await token.clear();
  expect([await token.get(), await startApp().get()]).toEqual([null, null]);
  expect(device.keychain.size).toBe(0);
});

test('a token left in the keychain by an earlier install is not used', async () => {
  await startApp().set('secret');
  device.storage.clear();
  expect(await startApp().get()).toBeNull();
});

test('an app that starts behind the lock screen is still signed in once it is opened', async () => {
  await startApp().set('secret');
  const token = startApp();
  const { setAppState } = require('../testing/nativeModules/appState');
  setAppState('background');
  device.keychainLocked = true;
  const answer = token.get();
  await new Promise(setImmediate);
  device.keychainLocked = false;
  setAppState('active');
  expect(await answer).toBe('secret');
});

test('a keychain that fails in the foreground means a guest, until it opens', async () => {
  await startApp().set('secret');
  const token = startApp();
  device.keychainLocked = true;
  expect(await token.get()).toBeNull();
  device.keychainLocked = false;
  expect(await token.get()).toBe('secret');
});

test('a locked keychain does not stop a sign-out', async () => {
  const token = startApp();
  await token.set('secret');
  device.keychainLocked = true;
  await token.clear();
  device.keychainLocked = false;
  expect(await startApp().get()).toBeNull();
});
