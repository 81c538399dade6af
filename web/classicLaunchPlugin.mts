import { basename } from 'node:path';
import { build, type BuildOptions, type Plugin as EsbuildPlugin } from 'esbuild';
import type { Plugin } from 'vite';

/** Where the launch script leaves what the later scripts import from it. */
const LAUNCH_MODULE = 'globalThis.launchModule';

const withoutModuleSyntax: BuildOptions = {
  format: 'cjs',
  // Vite's loader resolves the later scripts' addresses, which all start with a slash.
  define: { 'import.meta.url': 'location.href', 'import.meta.resolve': 'undefined' },
};

function importingFromGlobal(launchFile: string): EsbuildPlugin {
  return {
    name: 'launch module',
    setup({ onResolve, onLoad }) {
      onResolve({ filter: /./ }, ({ path }) =>
        basename(path) === launchFile ? { path, namespace: 'launch' } : { external: true },
      );
      onLoad({ filter: /./ }, () => ({ contents: `module.exports = ${LAUNCH_MODULE}.exports;` }));
    },
  };
}

/**
 * Ships the launch as a classic script. Chromium compiles one in full as the service worker stores
 * it and keeps the result, whereas it compiles a module again at every launch.
 */
export function classicLaunchPlugin(): Plugin {
  return {
    name: 'classic launch',
    apply: 'build',
    async renderChunk(contents, { isEntry }, _options, { chunks }) {
      const launch = Object.values(chunks).find((chunk) => chunk.isEntry);
      const { outputFiles = [] } = await build({
        stdin: { contents },
        outfile: 'chunk.js',
        write: false,
        bundle: true,
        sourcemap: 'external',
        format: 'esm',
        plugins: [importingFromGlobal(basename(launch?.fileName ?? ''))],
        ...(isEntry && withoutModuleSyntax),
      });
      const [map, code = ''] = outputFiles.map(({ text }) => text);
      return { code, map };
    },
    generateBundle: {
      // After the minifier, which takes every chunk for a module and drops 'use strict'.
      order: 'post',
      handler(_options, bundle) {
        for (const file of Object.values(bundle)) {
          if (file.type !== 'chunk' || !file.isEntry) continue;
          file.code = `(function (module) {'use strict';${file.code}\n})((${LAUNCH_MODULE} = {}));`;
        }
      },
    },
    transformIndexHtml: (html) => html.replace('<script type="module"', '<script defer'),
  };
}
