import { buildLogEntry } from '@/test/builders';
import { SAMPLE_TIME } from '@/test/fakes/fake-services';

import { addLogEntry, pruneLog } from './activity-log';
import type { LogEntry } from './model/log-entry';
import { DEFAULT_SETTINGS } from './model/settings';
import { DAY_MS, toIsoString } from './time';

const NEW_ENTRY = buildLogEntry({ id: 'new' });

function buildLog(entryCount: number, fields: Partial<LogEntry> = {}): LogEntry[] {
  return Array.from({ length: entryCount }, (_, index) =>
    buildLogEntry({ id: `entry-${index}`, ...fields }),
  );
}

describe('addLogEntry', () => {
  it('evicts the oldest entry past 2,000', () => {
    const log = buildLog(2000);
    expect(addLogEntry(log, NEW_ENTRY)).toEqual([NEW_ENTRY, ...log.slice(0, -1)]);
  });

  it('evicts an entry of an unwatched app before an older one', () => {
    const log = buildLog(1999);
    const unwatchedEntry = buildLogEntry({ title: '', preview: null, reason: 'notWatched' });
    expect(addLogEntry([unwatchedEntry, ...log], NEW_ENTRY)).toEqual([NEW_ENTRY, ...log]);
  });

  it('keeps as many entries as fit in 900 KB of UTF-8', () => {
    const log = addLogEntry(buildLog(1999, { preview: '😀'.repeat(80) }), NEW_ENTRY);
    const byteCount = Buffer.byteLength(JSON.stringify(log));
    expect(byteCount).toBeLessThanOrEqual(900_000);
    expect(byteCount).toBeGreaterThan(899_000);
  });
});

describe('pruneLog', () => {
  it.each([
    [0, 0],
    [7, 2],
    [30, 4],
  ] as const)('with a retention of %d days keeps %d entries', (logRetentionDays, entryCount) => {
    const ages = [0, 7 * DAY_MS, 7 * DAY_MS + 1, 30 * DAY_MS, 30 * DAY_MS + 1];
    const log = ages.map((ageMs) => buildLogEntry({ at: toIsoString(SAMPLE_TIME - ageMs) }));
    expect(pruneLog(log, { ...DEFAULT_SETTINGS, logRetentionDays }, SAMPLE_TIME)).toEqual(
      log.slice(0, entryCount),
    );
  });

  it('erases both previews when previews are off', () => {
    const log = [buildLogEntry({ replyPreview: 'Not today' })];
    expect(pruneLog(log, { ...DEFAULT_SETTINGS, storePreview: false }, SAMPLE_TIME)).toEqual([
      buildLogEntry({ preview: null }),
    ]);
  });
});
