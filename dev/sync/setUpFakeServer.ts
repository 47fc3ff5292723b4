import { FakeServer } from './FakeServer';
import { createAccount, OTHER_EMAIL, TEST_EMAIL } from './TestDevice';

/** Starts fresh fake timers, and returns a server with two empty accounts that have the add-on. */
export function setUpFakeServer(): FakeServer {
  jest.useFakeTimers({ now: new Date('2027-01-13T08:30') });
  jest.clearAllTimers();
  const server = new FakeServer();
  createAccount(server, TEST_EMAIL);
  createAccount(server, OTHER_EMAIL);
  return server;
}
