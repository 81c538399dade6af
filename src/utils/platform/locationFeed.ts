import { distanceMeters } from '../../../core/rules/geo';
import type { Unsubscribe } from '../../types/platform';
import type { Fix, LocationFailure, LocationSource, Reading } from '../../types/platformLocation';

const MAX_AGE_MS = 60_000;
const GOOD_ACCURACY_M = 100;

interface Watcher {
  onFix(fix: Fix): void;
  onFailure?(cause: LocationFailure): void;
}

export interface LocationFeed {
  subscribe(watcher: Watcher): Unsubscribe;
  /** The most accurate fix of the last minute, and the newest among equals. */
  best(): Fix | undefined;
}

const isFresh = ({ at }: Reading): boolean => Date.now() - at < MAX_AGE_MS;

/** An older fix stays the better one only while the newer one does not show that the user has moved. */
function beats(older: Fix, newer: Fix): boolean {
  const agree = distanceMeters(older, newer) <= older.accuracy + newer.accuracy;
  return agree && isFresh(older) && older.accuracy < newer.accuracy;
}

/** Shares one stream of positions among any number of watchers, and keeps it open only for them. */
export function createLocationFeed(source: LocationSource): LocationFeed {
  const watchers = new Set<Watcher>();
  let stream: { precise: boolean; close: Unsubscribe } | undefined;
  let fixes: Fix[] = [];

  function close(): void {
    stream?.close();
    stream = undefined;
    fixes = [];
  }

  function fail(cause: LocationFailure): void {
    close();
    [...watchers].forEach((watcher) => watcher.onFailure?.(cause));
  }

  function receive(reading: Reading, precise: boolean): void {
    // iOS marks an invalid position with a negative accuracy.
    if (!isFresh(reading) || reading.accuracy < 0) return;
    const signal = reading.accuracy <= GOOD_ACCURACY_M ? 'good' : 'weak';
    const fix: Fix = { ...reading, quality: precise ? signal : 'approximate' };
    fixes = [...fixes.filter((older) => beats(older, fix)), fix];
    [...watchers].forEach((watcher) => watcher.onFix(fix));
  }

  async function start(watcher: Watcher): Promise<void> {
    const permission = await source.permission();
    if (!watchers.has(watcher)) return;
    if (permission !== 'granted' && permission !== 'approximate') return fail('notAllowed');

    const precise = permission === 'granted';
    const newest = fixes.at(-1);
    // A device at rest may stop reporting. Reopening the stream makes it measure again.
    if (stream?.precise !== precise || (newest && !isFresh(newest))) {
      close();
      const onReading = (reading: Reading): void => receive(reading, precise);
      stream = { precise, close: source.stream({ precise, onReading, onFailure: fail }) };
    } else if (newest) {
      watcher.onFix(newest);
    }
  }

  return {
    best: () => fixes.find(isFresh),
    subscribe(watcher) {
      watchers.add(watcher);
      start(watcher).catch(() => fail('notAllowed'));
      return () => {
        watchers.delete(watcher);
        if (watchers.size === 0) close();
      };
    },
  };
}
