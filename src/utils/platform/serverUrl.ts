import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type { ServerUrl } from '../../types/platform';
import { buildSettings } from './buildSettings';

const DEVELOPMENT_PORT = 8080;

interface SourceCode extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** The address this bundle came from is one at which the device can reach the developer's machine. */
function metroHost(): string {
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();
  return /^https?:\/\/(\[.+?\]|[^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
}

// A release cannot be bundled without the setting, so only development reaches Metro's host.
export const serverUrl: ServerUrl = () =>
  buildSettings.serverUrl()?.replace(/\/$/, '') ?? `http://${metroHost()}:${DEVELOPMENT_PORT}`;
