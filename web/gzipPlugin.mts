import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { constants, gzipSync } from 'node:zlib';
import type { Plugin } from 'vite';

/** Writes a `.gz` beside each asset, so that the server never compresses one for a visitor. */
export function gzipPlugin(): Plugin {
  return {
    name: 'gzip',
    writeBundle({ dir = '' }, bundle) {
      for (const file of Object.values(bundle)) {
        const content = file.type === 'chunk' ? file.code : file.source;
        const packed = gzipSync(content, { level: constants.Z_BEST_COMPRESSION });
        writeFileSync(join(dir, `${file.fileName}.gz`), packed);
      }
    },
  };
}
