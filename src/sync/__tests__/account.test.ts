import { createAccountBilling } from '@/services/accountBilling';
import { createFakeSyncServices } from '@dev/sync/createFakeSyncServices';
import type { FakeServer } from '@dev/sync/FakeServer';
import { setUpFakeServer } from '@dev/sync/setUpFakeServer';
import {
  OTHER_EMAIL,
  TEST_EMAIL,
  TEST_PASSWORD,
  TestDevice,
  waitForSync,
} from '@dev/sync/TestDevice';

import { BILLING_TIMEOUT_MS } from '../entitlement';

const NEW_CREDENTIALS = { email: 'new@example.com', password: TEST_PASSWORD };

let server: FakeServer;
let phone: TestDevice;

beforeEach(async () => {
  server = setUpFakeServer();
  phone = await TestDevice.open(server);
});

async function signUp(email = NEW_CREDENTIALS.email) {
  await phone.engine.signIn('signUp', { ...NEW_CREDENTIALS, email });
  await waitForSync();
}

async function requestPurchase(request: 'buy' | 'restore') {
  await phone.engine.requestPurchase(request);
  await waitForSync();
}

async function fireEveryTrigger() {
  phone.logEntry('Apple');
  phone.engine.setForeground(false);
  phone.engine.setForeground(true);
  phone.services.network.setOnline(true);
  await phone.restart();
  await jest.advanceTimersByTimeAsync(600_000);
}

describe('without the add-on', () => {
  test('a signed-out phone calls neither the server nor the store', async () => {
    const getEntitlement = jest.spyOn(phone.services.billing, 'getEntitlement');
    await fireEveryTrigger();

    expect(phone.services.network.requests).toEqual([]);
    expect(phone.services.network.getOpenSocketCount()).toBe(0);
    expect(getEntitlement).not.toHaveBeenCalled();
  });

  test('a signed-in phone makes no call after the sign-in', async () => {
    await signUp();
    phone.services.network.requests.length = 0;
    await fireEveryTrigger();

    expect(phone.services.network.requests).toEqual([]);
    expect(phone.services.network.getOpenSocketCount()).toBe(0);
  });
});

describe('entitlement', () => {
  test('a purchase before sign-in survives a restart and entitles the account', async () => {
    await requestPurchase('buy');
    await phone.restart();
    await signUp();

    expect((await TestDevice.openSignedIn(server, NEW_CREDENTIALS.email)).getStatus()).toBe(
      'upToDate',
    );
  });

  test('a purchase whose receipt could not be posted is posted on reconnection', async () => {
    await signUp();
    phone.services.network.setOnline(false);
    await requestPurchase('buy');
    phone.services.network.setOnline(true);
    await waitForSync();

    expect(phone.getStatus()).toBe('upToDate');
  });

  test('a purchase that completes after the timeout still unlocks sync', async () => {
    const { buy } = phone.services.billing;
    phone.services.billing.buy = () =>
      new Promise((resolve) => setTimeout(() => resolve(buy()), BILLING_TIMEOUT_MS + 1000));
    void phone.engine.requestPurchase('buy');
    await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS + 1000);

    expect(phone.getStatus()).toBe('signedOut');
    expect(phone.engine.state.getState().purchaseError).toBeNull();
  });

  test("one account's receipt does not entitle a second", async () => {
    await requestPurchase('buy');
    await signUp();
    await phone.engine.signOut();
    await signUp('second@example.com');

    expect(phone.getStatus()).toBe('notPurchased');
    expect(phone.engine.state.getState().purchaseError).toBe(
      'This purchase belongs to another account.',
    );
  });

  test("another account's receipt does not block an entitled account", async () => {
    await requestPurchase('buy');
    await signUp();
    await phone.engine.signOut();
    await phone.signIn(OTHER_EMAIL);

    expect(phone.getStatus()).toBe('upToDate');
  });

  test('a store that hangs does not block an entitled account', async () => {
    phone.services.billing.behavior = 'hang';
    await phone.signIn();
    await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);

    expect(phone.getStatus()).toBe('upToDate');
  });

  test('a 403 leads to Buy, and the queue uploads after Restore purchase', async () => {
    await phone.signIn();
    phone.logEntry('Apple');
    server.setSyncAddOn(TEST_EMAIL, false);
    await waitForSync();
    expect(phone.getStatus()).toBe('notPurchased');

    server.setSyncAddOn(TEST_EMAIL, true);
    await requestPurchase('restore');
    expect(server.listRecords(TEST_EMAIL)).toHaveLength(1);
  });
});

describe('without a store', () => {
  beforeEach(async () => {
    const { api, sessionStore, billing } = phone.services;
    Object.assign(billing, createAccountBilling(api, sessionStore));
    await signUp();
  });

  test('Buy fails with an explanation', async () => {
    await requestPurchase('buy');

    expect(phone.engine.state.getState().purchaseError).toMatch(/isn’t sold in this version/);
    expect(phone.getStatus()).toBe('notPurchased');
  });

  test("Restore purchase finds an operator's grant", async () => {
    server.setSyncAddOn(NEW_CREDENTIALS.email, true);
    await requestPurchase('restore');

    expect(phone.getStatus()).toBe('upToDate');
  });
});

describe('session', () => {
  const rejectCall = () => Promise.reject(new Error('The keystore is unavailable.'));

  beforeEach(() => phone.signIn());

  test('a 401 leads to sign-in, and the queue uploads afterwards', async () => {
    phone.logEntry('Apple');
    server.endAllSessions();
    await waitForSync();
    expect(phone.getStatus()).toBe('sessionEnded');

    await phone.signIn();
    expect(server.listRecords(TEST_EMAIL)).toHaveLength(1);
  });

  test('sign-out deletes and revokes the token', async () => {
    const { token } = (await phone.services.sessionStore.read())!;
    await phone.engine.signOut();
    await waitForSync();

    expect(await phone.services.sessionStore.read()).toBeNull();
    expect(server.handleRequest({ route: 'GET /entitlement', token }).status).toBe(401);
  });

  test('a response that arrives after sign-out is discarded', async () => {
    const tablet = await TestDevice.openSignedIn(server);
    phone.services.network.getLatencyMs = () => 500;
    tablet.logEntry('Apple');
    await waitForSync();
    await phone.engine.signOut();
    await waitForSync();

    expect(phone.listEntryNames()).toEqual([]);
  });

  test('a sign-in response that arrives after sign-out is discarded', async () => {
    server.endAllSessions();
    await waitForSync();
    phone.services.network.getLatencyMs = () => 500;
    void phone.engine.signIn('signIn', { email: TEST_EMAIL, password: TEST_PASSWORD });
    await phone.engine.signOut();
    await waitForSync();

    expect(phone.getStatus()).toBe('signedOut');
    expect(await phone.services.sessionStore.read()).toBeNull();
  });

  test('a sign-out while the token is being stored cancels the sign-in', async () => {
    const { sessionStore } = phone.services;
    const { write } = sessionStore;
    sessionStore.write = (session) => phone.engine.signOut().then(() => write(session));
    await phone.signIn();

    expect(phone.getStatus()).toBe('signedOut');
    expect(await sessionStore.read()).toBeNull();
  });

  test('a token that outlives a reinstall is deleted unused', async () => {
    const { sessionStore } = phone.services;
    phone = await TestDevice.open(server);
    phone.services.sessionStore = sessionStore;
    await fireEveryTrigger();

    expect(await sessionStore.read()).toBeNull();
    expect(phone.services.network.requests).toEqual([]);
  });

  describe('after an OS backup, which restores only the user database', () => {
    beforeEach(async () => {
      phone.services = createFakeSyncServices(server);
      await fireEveryTrigger();
    });

    test('the app asks for sign-in without a network call', () => {
      expect(phone.getStatus()).toBe('sessionEnded');
      expect(phone.services.network.requests).toEqual([]);
      expect(phone.services.network.getOpenSocketCount()).toBe(0);
    });

    test('sign-in merges without a prompt', async () => {
      await phone.signIn();

      expect(server.listRecords(TEST_EMAIL)).toHaveLength(1);
    });

    test('sign-out ends the request for sign-in, also after a restart', async () => {
      await phone.engine.signOut();
      await phone.restart();

      expect(phone.getStatus()).toBe('notPurchased');
    });
  });

  test('the session resumes after a start that could not read the saved state', async () => {
    jest.spyOn(phone.services.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    await phone.restart();
    await phone.restart();
    await waitForSync();

    expect(phone.getStatus()).toBe('upToDate');
  });

  test.each(['POST /auth/login', 'GET /entitlement'])(
    "a 200 from %s that is not the API's changes no saved state",
    async (faultyRoute) => {
      const { account, entitlement } = phone.engine.state.getState();
      phone.services.network.getFault = ({ route }) =>
        route === faultyRoute ? { status: 200, body: { ok: true } } : undefined;
      await phone.signIn().catch(() => undefined);

      expect(phone.engine.state.getState()).toMatchObject({ account, entitlement });
    },
  );

  test('an unreadable secure store asks for sign-in', async () => {
    phone.services.sessionStore.read = rejectCall;
    await phone.restart();

    expect(phone.getStatus()).toBe('sessionEnded');
  });

  test("an unwritable secure store never resumes the previous account's token", async () => {
    Object.assign(phone.services.sessionStore, { write: rejectCall, clear: rejectCall });
    await phone.engine.signOut();
    await phone.signIn(OTHER_EMAIL);
    expect(phone.getStatus()).toBe('upToDate');

    await phone.restart();
    expect(phone.getStatus()).toBe('sessionEnded');
  });

  test('deleting the account keeps the diary', async () => {
    phone.logEntry('Apple');
    await waitForSync();
    await phone.engine.deleteAccount(TEST_PASSWORD);
    await waitForSync();

    expect(server.listRecords(TEST_EMAIL)).toEqual([]);
    expect(phone.listEntryNames()).toEqual(['Apple']);
    expect(phone.engine.state.getState().account).toBeNull();
  });
});
