import fastifyHelmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';

/** Security headers for all that a browser renders: the app and the API's documentation. */
export async function securePages(pages: FastifyInstance, config: Config): Promise<void> {
  // A map style names its own hosts for tiles, sprites and fonts.
  const mapHosts = config.MAP_STYLE_URL ? [new URL(config.MAP_STYLE_URL).origin, 'https:'] : [];
  await pages.register(fastifyHelmet, {
    contentSecurityPolicy: {
      // The defaults upgrade requests to https, which breaks a server tried out on a local network.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its rules into a style element.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...mapHosts],
        connectSrc: ["'self'", ...mapHosts],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    xFrameOptions: { action: 'deny' },
    // Tile servers ask to be told which site is calling.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: { includeSubDomains: false },
  });
}
