import { useIsFocused } from 'expo-router';
import { useMemo, useState, useSyncExternalStore } from 'react';

import {
  JOURNAL_PAGE_SIZE,
  listLoggedMonths,
  readMonthDays,
  readTrends,
  type LocalMonth,
} from '@/db/repositories/journal';
import { getSettings } from '@/db/repositories/settings';
import type { Database } from '@/db/userStore';
import type { LocalDate } from '@/domain/dates';
import type { DaySummary } from '@/domain/daySummary';
import type { Headline } from '@/domain/nutrition';
import type { Trends } from '@/domain/trends';

import { useRuntime } from './useRuntime';

export type { LocalMonth };

/** What the Journal reads from. A new object replaces it when the Journal has to read again. */
export interface JournalSource {
  db: Database;
  version: number;
  headline: Headline;
}

/** Follows writes only while the screen is focused, and catches up when it regains the focus. */
export function useJournalSource(): JournalSource {
  const { db, subscribe, getVersion } = useRuntime().store;
  const isFocused = useIsFocused();
  const liveVersion = useSyncExternalStore(subscribe, () => (isFocused ? getVersion() : null));
  const [version, setVersion] = useState(getVersion);
  if (liveVersion !== null && liveVersion !== version) setVersion(liveVersion);
  return useMemo(() => ({ db, version, headline: getSettings(db).headline }), [db, version]);
}

interface JournalMonths {
  /** Newest first. */
  months: LocalMonth[];
  loadNextPage(): void;
}

/** Pages through the logged months. Each month reads its entries only while it is rendered. */
export function useJournalMonths(source: JournalSource): JournalMonths {
  const [limit, setLimit] = useState(JOURNAL_PAGE_SIZE);
  const months = useMemo(() => listLoggedMonths(source.db, limit), [source, limit]);
  return { months, loadNextPage: () => setLimit(months.length + JOURNAL_PAGE_SIZE) };
}

export function useMonthDays(source: JournalSource, month: LocalMonth): DaySummary[] {
  return useMemo(() => readMonthDays(source.db, month), [source, month]);
}

export function useTrends(source: JournalSource, today: LocalDate, dayCount: number): Trends {
  return useMemo(() => readTrends(source.db, today, dayCount), [source, today, dayCount]);
}
