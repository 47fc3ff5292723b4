import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type LocalDate = string;
/** A wall-clock time as `HH:MM`. */
export type LocalTime = string;

/** An inclusive range of dates. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date | number): LocalDate {
  return format(instant, 'yyyy-MM-dd');
}

export function toLocalTime(instant: Date | number): LocalTime {
  return format(instant, 'HH:mm');
}

/** Returns the instant of `date` at `time` in the device's time zone. Noon exists on every day. */
export function toInstant(date: LocalDate, time: LocalTime = '12:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toInstant(date), dayCount));
}

/** Returns the range of `dayCount` days that ends on `lastDate`. */
export function getTrailingRange(lastDate: LocalDate, dayCount: number): DateRange {
  return { from: shiftDate(lastDate, 1 - dayCount), to: lastDate };
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  const dayCount = differenceInCalendarDays(toInstant(to), toInstant(from)) + 1;
  return Array.from({ length: dayCount }, (_, index) => shiftDate(from, index));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const from = toLocalDate(startOfISOWeek(toInstant(date)));
  return { from, to: shiftDate(from, 6) };
}

export function getMillisecondsUntilMidnight(now: number): number {
  return startOfDay(addDays(now, 1)).getTime() - now;
}

/** Formats `date` with a date-fns `pattern`. */
export function formatDate(date: LocalDate, pattern: string): string {
  return format(toInstant(date), pattern);
}

/** Formats `date` with a date-fns `pattern`, and adds the year unless it is the year of `today`. */
export function formatDateInYear(date: LocalDate, pattern: string, today: LocalDate): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? pattern : `${pattern}, yyyy`);
}

/** Returns "Today", "Yesterday" or "Tomorrow", or null for any other `date`. */
export function getRelativeDayName(date: LocalDate, today: LocalDate): string | null {
  if (date === today) return 'Today';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  if (date === shiftDate(today, 1)) return 'Tomorrow';
  return null;
}

/** Formats `date` as "Today", "Yesterday", "Tomorrow" or "Friday, Jan 8". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return getRelativeDayName(date, today) ?? formatDateInYear(date, 'EEEE, MMM d', today);
}

const TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
});

/** Formats `time` in the 12-hour or 24-hour style of the device's locale. */
export function formatTime(time: LocalTime): string {
  return TIME_FORMAT.format(new Date(`2000-01-01T${time}:00Z`));
}

/** Returns the time of a new entry on `date`: the current time today, and null on other days. */
export function getDefaultEntryTime(date: LocalDate, now: number): LocalTime | null {
  return date === toLocalDate(now) ? toLocalTime(now) : null;
}
