import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { reloadIfTimeZoneChanged } from '../timeZone';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function resumeIn(timeZone: string) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }] as never);
  reloadIfTimeZoneChanged();
}

test.each([
  ['America/Los_Angeles', 0],
  ['Australia/Sydney', 1],
])('a launch in Los Angeles and a resume in %s reload %d times', (timeZone, reloadCount) => {
  jest.mocked(reloadAppAsync).mockClear();
  resumeIn('America/Los_Angeles');
  resumeIn(timeZone);
  expect(reloadAppAsync).toHaveBeenCalledTimes(reloadCount);
});
