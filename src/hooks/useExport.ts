import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useRef } from 'react';

import { buildCsv, buildReportHtml } from '@/db/repositories/exportFiles';
import { countEntries, findLoggedRange, type EntryCounts } from '@/db/repositories/journal';
import type { DateRange } from '@/domain/dates';
import { formatDateRange, getExportFileName, type ExportFormat } from '@/domain/exportRange';
import { yieldToEventLoop } from '@/services/eventLoop';
import type { ExportChannel } from '@/services/exporter';

import { useDatabaseQuery } from './useDatabase';
import { useRuntime } from './useRuntime';

/** Returns the range from the first entry to the last, or null for an empty diary. */
export function useLoggedRange(): DateRange | null {
  return useDatabaseQuery(findLoggedRange);
}

export function useEntryCounts({ from, to }: DateRange): EntryCounts {
  return useDatabaseQuery(countEntries, from, to);
}

interface Export {
  /** Does nothing while an export is running, so a double tap opens one composer. */
  startExport(channel: ExportChannel): void;
  isRunning: boolean;
  hasFailed: boolean;
}

/** Builds the file and hands it to the exporter, unless the user has left the screen by then. */
export function useExport(format: ExportFormat, range: DateRange): Export {
  const { store, services } = useRuntime();
  const navigation = useNavigation();
  const isLocked = useRef(false);

  async function sendFile(channel: ExportChannel): Promise<void> {
    const fileName = getExportFileName(format, range);
    const subject = `Carb diary, ${formatDateRange(range)}`;
    // Lets the button show its spinner first.
    await yieldToEventLoop();
    if (format === 'pdf') {
      const html = buildReportHtml(store.db, range);
      return services.exporter.sendPdf({ fileName, subject, channel, html });
    }
    const contents = await buildCsv(store, range);
    if (navigation.isFocused())
      await services.exporter.sendCsv({ fileName, subject, channel, contents });
  }

  const { mutate, isPending, isError } = useMutation({ mutationFn: sendFile });

  function startExport(channel: ExportChannel): void {
    if (isLocked.current) return;
    isLocked.current = true;
    mutate(channel, { onSettled: () => (isLocked.current = false) });
  }

  return { startExport, isRunning: isPending, hasFailed: isError };
}
