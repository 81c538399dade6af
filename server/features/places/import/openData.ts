import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { ImportError } from './importError';

export const DATA_SETS = [
  { id: '43nn-pn8j', name: 'Restaurants' },
  { id: 'i7jb-7jku', name: 'Public restrooms' },
  { id: 't95h-5fsr', name: 'Points of interest' },
] as const;

/** Nothing answers at the portal's address, so the other data sets need not be tried. */
export class OfflineError extends ImportError {}

export interface DownloadOptions {
  readonly onProgress?: (bytes: number) => void;
  readonly onRetry?: (cause: string, pauseMs: number) => void;
  /** One retry follows each pause. */
  readonly pausesMs?: readonly number[];
  readonly maxSilenceMs?: number;
}

interface Failure {
  readonly error: ImportError;
  readonly isFinal?: boolean;
  readonly retryAfterMs?: number;
}

const MAX_RETRY_AFTER_MS = 60_000;

/** The address of a data set's whole export. */
export function exportUrl(baseUrl: string, id: string): string {
  return `${baseUrl.replace(/\/+$/, '')}/api/views/${id}/rows.csv?accessType=DOWNLOAD`;
}

/** Saves a download to `path`, starting over after a failure that may pass. */
export async function download(
  url: string,
  path: string,
  options: DownloadOptions = {},
): Promise<void> {
  const { pausesMs = [1000, 2000, 4000], onRetry } = options;
  for (let tries = 0; ; tries++) {
    const failure = await tryDownload(url, path, options);
    if (!failure) return;
    const usualPauseMs = pausesMs[tries];
    if (failure.isFinal || usualPauseMs === undefined) throw failure.error;
    const pauseMs = Math.max(usualPauseMs, Math.min(failure.retryAfterMs || 0, MAX_RETRY_AFTER_MS));
    onRetry?.(failure.error.message, pauseMs);
    await sleep(pauseMs);
  }
}

async function tryDownload(
  url: string,
  path: string,
  { onProgress, maxSilenceMs = 60_000 }: DownloadOptions,
): Promise<Failure | undefined> {
  const { host } = new URL(url);
  const abort = new AbortController();
  const silence = setTimeout(() => abort.abort(), maxSilenceMs);
  try {
    const response = await fetch(url, { signal: abort.signal }).catch(() => undefined);
    if (!response) {
      return {
        error: new OfflineError(`${host} cannot be reached; check the internet connection`),
      };
    }
    if (!response.ok || !response.body) {
      return {
        error: new ImportError(`${host} answered with HTTP status ${response.status}`),
        isFinal: response.status !== 429 && response.status < 500,
        retryAfterMs: Number(response.headers.get('retry-after')) * 1000,
      };
    }

    const { body } = response;
    await pipeline(async function* () {
      let bytes = 0;
      try {
        for await (const chunk of body) {
          silence.refresh();
          onProgress?.((bytes += chunk.length));
          yield chunk;
        }
      } catch {
        throw new ImportError(`the download from ${host} broke off`);
      }
    }, createWriteStream(path));
    return undefined;
  } catch (error) {
    // Anything else, such as a full disk, will not be mended by trying again.
    if (error instanceof ImportError) return { error };
    throw error;
  } finally {
    clearTimeout(silence);
    abort.abort();
  }
}
