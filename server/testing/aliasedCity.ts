import { join } from 'node:path';
import { toIso } from '../../core/time/durations';
import { writeBackup } from '../features/backup/backupFile';
import { restore } from '../features/backup/restore';
import { hashToken } from '../records/people/sessions';
import type { TestCity } from './testCity';

const id = (number: number) => `00000000-0000-4000-8000-${`${number}`.padStart(12, '0')}`;

export const FLAGGED_LINE = id(100);
/** Each address is also its account's token. The first five are one mailbox. */
export const ADDRESSES = [
  ...[1, 2, 3, 4, 5].map((tag) => `p.at+${tag}@gmail.com`),
  'kim@example.com',
];

/**
 * Restores, into an empty city, what the first release allowed: five aliases flagged a line off the
 * map, two of them reported on it, and one is suspended.
 */
export async function restoreAliasedCity(city: TestCity): Promise<void> {
  const createdAt = city.clock.now();
  const target = { targetType: 'line', targetId: FLAGGED_LINE };
  const userIds = ADDRESSES.map((_, index) => id(index));
  const rows = {
    users: ADDRESSES.map((email, index) => ({
      ...{ id: id(index), email, displayName: `Pat ${index}`, mentionKey: `pat ${index}` },
      ...{ role: 'user', suspended: index === 4, readUpToSeq: 0, createdAt },
      ...{ notifySaved: true, notifyReplies: true, notifyNearby: false },
    })),
    sessions: ADDRESSES.map((token, index) => ({
      tokenHash: hashToken(token),
      userId: id(index),
      lastUsedAt: createdAt,
    })),
    lines: [
      {
        ...{ id: FLAGGED_LINE, title: 'Bagel window', category: 'food', createdAt },
        place: { id: id(101), name: 'Deli', address: '', kind: 'pin', ...city.spot() },
        ...{ lastReportAt: createdAt, recentWaits: [], hidden: true, deleted: false },
        ...{ ratingCount: 0, starTotal: 0, worthItCount: 0, wasSaved: false },
        ...{ historyVersion: 1, version: 1 },
      },
    ],
    reports: [0, 1, 5].map((user, seq) => ({
      ...{ id: id(200 + seq), seq: seq + 1, lineId: FLAGGED_LINE, userId: id(user), createdAt },
      ...{ waitMin: 20, ended: false, reopened: false, hidden: false },
    })),
    flags: userIds.slice(0, 5).map((userId) => ({ ...target, userId, reason: 'spam', createdAt })),
    moderationCases: [{ ...target, state: 'pending', flagCount: 5, openedAt: createdAt }],
  };

  const tables = Object.entries(rows);
  async function* batches() {
    for (const [table, all] of tables) yield { table, rows: all.map((row) => JSON.stringify(row)) };
  }
  const path = join(city.database.settings.DATA_DIR, 'aliased.backup');
  const header = {
    migration: '0001-initial',
    createdAt: toIso(createdAt),
    tables: tables.map(([name, all]) => ({ name, rows: all.length })),
  };
  await writeBackup(path, header, batches());
  await restore(city.context, path);
  await city.restart();
}
