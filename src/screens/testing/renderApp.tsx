import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../../App';
import type { Point } from '../../../core/rules/geo';
import { City, newEmail, type Person } from '../../../e2e/support/City';
import { ServerProcess } from '../../../e2e/support/ServerProcess';
import { secureToken } from '../../utils/platform/secureToken';
import { device } from '../../utils/testing/nativeModules/device';
import { tap } from './tap';

configure({ asyncUtilTimeout: 15_000 });
// In development React captures a stack for each element, and Jest asks for 100 frames of it.
Error.stackTraceLimit = 12;

interface Launch {
  /** A guest if left out. */
  as?: Person;
  /** Where the user stands: the test's spot if left out, and null with location denied. */
  at?: Point | null;
  /** The link that starts the app. Without one, the user skips the intro and lands on the map. */
  link?: string;
}

/** Call it once at the top of a test file: it runs a real server for that file. */
export function setUpApp(settings?: Record<string, string>) {
  const server = new ServerProcess({ settings });
  const city = new City(server);
  /** Moved before each test to a place that the test has to itself. */
  const spot: Point = { lat: 0, lon: 0 };

  beforeAll(async () => {
    // A real server answers whenever it likes, so updates cannot all be wrapped in `act`.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    await server.start();
    process.env.SERVER_URL = server.url;
  }, 120_000);
  beforeEach(async () => {
    process.env.GOOGLE_MAPS_API_KEY = 'test-key';
    await secureToken.clear();
    Object.assign(spot, await city.startOver());
  });
  afterAll(() => server.stop());

  async function openApp({ as, at = spot, link }: Launch = {}) {
    if (as) await secureToken.set(as.token);
    device.permissions.location = at ? 'granted' : 'blocked';
    device.setPosition(at && { lat: at.lat, lon: at.lon });
    jest.mocked(Linking.getInitialURL).mockResolvedValue(link ?? null);
    render(<App />);
    if (!link) await press('Skip');
  }

  /** Completes the Sign-in screen, once it opens. */
  async function signIn(email = newEmail()) {
    await fill('E-mail', email);
    await press('Send code');
    await fill('Code', await server.signInCode(email));
  }

  return { server, city, spot, openApp, signIn };
}

/** Closes the app and starts it again from what it stored. */
export async function restartApp() {
  await act(async () => screen.unmount());
  render(<App />);
}

export async function press(name: string | RegExp, role = 'button') {
  await tap({ fireEvent, userEvent }, await screen.findByRole(role, { name }));
}

export const choose = (name: string) => press(name, 'radio');

export async function fill(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const findPin = ({ id }: { id: string }) => screen.findByTestId(`pin-${id}`);

export async function pressPin(line: { id: string }) {
  fireEvent.press(await findPin(line));
}
