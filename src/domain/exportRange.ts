import { formatDate, shiftDate, type DateRange } from './dates';

export type ExportFormat = 'csv' | 'pdf';

/** The phone lays out the whole report in memory, at about two days a page. */
const MAX_REPORT_DAY_COUNT = 180;

/** Formats `range` as "Jan 7, 2027 – Jan 13, 2027", or as one date when it has one day. */
export function formatDateRange({ from, to }: DateRange): string {
  const dates = from === to ? [from] : [from, to];
  return dates.map((date) => formatDate(date, 'MMM d, yyyy')).join(' – ');
}

/** Returns the message that says why `range` cannot be exported, or null when it can. */
export function getExportProblem(
  format: ExportFormat,
  range: DateRange,
  entryCount: number,
): string | null {
  if (range.from > range.to) return 'The From date is after the To date. Change one of them.';
  if (entryCount === 0) return 'Nothing was logged on these dates. Choose a different range.';
  if (format === 'pdf' && range.from <= shiftDate(range.to, -MAX_REPORT_DAY_COUNT)) {
    return `A PDF report covers up to ${MAX_REPORT_DAY_COUNT} days. Choose a shorter range, or send a CSV.`;
  }
  return null;
}

export function getExportFileName(format: ExportFormat, { from, to }: DateRange): string {
  return `crumbtrail-${from}-to-${to}.${format}`;
}
