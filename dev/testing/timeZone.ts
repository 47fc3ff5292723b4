import { runInThisContext } from 'node:vm';

/** Jest gives each test file a copy of `process.env`; only the original resets V8's time zone. */
const processEnv = runInThisContext('process.env') as NodeJS.ProcessEnv;
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the time zone until the current test ends. */
export function setTimeZone(timeZone: string): void {
  processEnv.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));
