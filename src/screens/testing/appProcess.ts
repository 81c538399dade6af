import { setImmediate as nextTurn } from 'node:timers/promises';
import type * as TestingLibrary from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';
import type { Person } from '../../../e2e/support/City';
import { device } from '../../utils/testing/nativeModules/device';
import { tap } from './tap';

// Here each run of the app starts from `index.js` with every module loaded anew, so nothing is left
// of an earlier run but what it stored. That is slow, and cannot be mixed with `openApp`.

const startJavaScript = () => require('../../../index');
let library: typeof TestingLibrary | undefined;

export async function killApp() {
  await library?.cleanupAsync();
  library = undefined;
  device.quitApp();
}

/** With a person, it is their first launch, and without a link they skip the intro. */
export async function launchApp(as?: Person, link?: string) {
  require('react-native').Linking.getInitialURL.mockResolvedValue(link ?? null);
  startJavaScript();
  if (as) await require('../../utils/platform/secureToken').secureToken.set(as.token);
  library = require('@testing-library/react-native/pure') as typeof TestingLibrary;
  const { configure, fireEvent, render, userEvent } = library;
  configure({ asyncUtilTimeout: 15_000 });
  const screen = render(require('react').createElement(require('../../../App').App));
  const press = async (name: string | RegExp, role = 'button') =>
    tap({ fireEvent, userEvent }, await screen.findByRole(role, { name }));
  if (as && !link) await press('Skip');
  return Object.assign(screen, { press });
}

export const moveApp = (state: AppStateStatus) =>
  require('../../utils/testing/nativeModules/appState').setAppState(state);

/** A background wake on a locked phone, which leaves a closed app closed. Gives its requests. */
export async function wakeApp() {
  const requests = jest.spyOn(globalThis, 'fetch');
  device.keychainLocked = true;
  try {
    moveApp('background');
    await require('../../utils/testing/nativeModules/backgroundFetch').deliverWake(startJavaScript);
    await nextTurn();
    return requests.mock.calls.map(([request]) => request as Request);
  } finally {
    device.keychainLocked = false;
    requests.mockRestore();
    if (!library) device.quitApp();
  }
}
