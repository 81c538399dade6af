import { Refusal } from '../../../core/contract/errors';
import type { AppContext } from '../../context';
import type { Api } from '../../http/api';

const UNLISTED = { schema: { hide: true } };

/** The links that people share, as in AndroidManifest.xml. Other pages stay in the browser. */
const APP_PATHS = [{ '/': '/app/line/*' }, { '/': '/app/event/*' }];

/** The files in which this host tells iOS and Android that its links open the phone app. */
export function appLinkRoutes(api: Api, { config }: AppContext): void {
  api.get('/.well-known/apple-app-site-association', UNLISTED, () => {
    if (!config.APPLE_TEAM_ID) throw notSet('APPLE_TEAM_ID');
    const appIDs = [`${config.APPLE_TEAM_ID}.${config.APPLE_BUNDLE_ID}`];
    return { applinks: { details: [{ appIDs, components: APP_PATHS }] } };
  });

  api.get('/.well-known/assetlinks.json', UNLISTED, () => {
    if (!config.ANDROID_CERT_SHA256) throw notSet('ANDROID_CERT_SHA256');
    const target = {
      namespace: 'android_app',
      package_name: config.ANDROID_PACKAGE,
      sha256_cert_fingerprints: config.ANDROID_CERT_SHA256,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
}

function notSet(setting: string): Refusal {
  return new Refusal('NOT_FOUND', { message: `This server has no ${setting}` });
}
