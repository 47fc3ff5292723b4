import type { Change, SyncPage } from '@/api/types';

import { FakeHttpError } from './fakeErrors';

const MAX_PAGE_RECORDS = 500;

export function getRecordKey({ kind, id }: Pick<Change, 'kind' | 'id'>): string {
  return `${kind}/${id}`;
}

/** One account's records on the fake server. The latest `updatedAt` wins, and a tie keeps the old. */
export class FakeRecordLog {
  revision = 0;
  /** In revision order. */
  private records = new Map<string, { change: Change; revision: number }>();

  clone(): FakeRecordLog {
    const copy = new FakeRecordLog();
    copy.revision = this.revision;
    copy.records = new Map(this.records);
    return copy;
  }

  listChanges(): Change[] {
    return [...this.records.values()].map((record) => record.change);
  }

  /** Stores the winners among `changes`, and returns the page after `cursor`. */
  exchange(cursor: number, changes: Change[], limit = MAX_PAGE_RECORDS): SyncPage {
    if (cursor > this.revision) throw new FakeHttpError('cursor_ahead');

    const lostKeys = new Set<string>();
    for (const change of changes) {
      const key = getRecordKey(change);
      if (change.updatedAt <= (this.records.get(key)?.change.updatedAt ?? -1)) {
        lostKeys.add(key);
        continue;
      }
      this.revision += 1;
      this.records.delete(key);
      this.records.set(key, { change, revision: this.revision });
    }

    const page = [...this.records.values()]
      .filter((record) => record.revision > cursor)
      .slice(0, limit);
    page.forEach((record) => lostKeys.delete(getRecordKey(record.change)));
    const winners = [...lostKeys].flatMap((key) => this.records.get(key) ?? []);
    const nextCursor = page.at(-1)?.revision ?? cursor;
    return {
      changes: [...page, ...winners].map((record) => record.change),
      cursor: nextCursor,
      hasMore: nextCursor < this.revision,
      syncedAt: Date.now(),
    };
  }
}
