import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

function getSystemTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

let runtimeTimeZone: string | null | undefined;

/**
 * Restarts the JavaScript runtime when the system's time zone has changed since the first call.
 * Hermes caches the zone, so `Date` would otherwise keep the date and time of the place left.
 */
export function reloadIfTimeZoneChanged(): void {
  const timeZone = getSystemTimeZone();
  runtimeTimeZone ??= timeZone;
  if (timeZone !== runtimeTimeZone) void reloadAppAsync('The time zone changed.');
}
