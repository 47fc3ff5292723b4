import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';

import { FakeNetwork } from '@dev/sync/FakeNetwork';
import { FakeServer } from '@dev/sync/FakeServer';
import { buildEntry } from '@dev/sync/sampleChanges';
import { createTestAmount, createTestCustomFood } from '@dev/testing/fixtures';

import { startTestServer } from '../../../e2e/support/server';
import { createApiClient, type ApiClient, type Socket } from '../client';
import type { Change } from '../types';

const PASSWORD = 'correct horse battery';

interface Target {
  api: ApiClient;
  readResetCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

async function startFakeTarget(): Promise<Target> {
  const server = new FakeServer();
  return {
    api: createApiClient('https://diary.example.com', new FakeNetwork(server)),
    readResetCode: async (email) => server.getResetCode(email)!,
    stop: async () => {},
  };
}

async function startRealTarget(): Promise<Target> {
  const server = await startTestServer();
  return {
    api: createApiClient(server.baseUrl, {
      createSocket: (url) => new WebSocket(url) as unknown as Socket,
    }),
    async readResetCode(email) {
      const mail = (await server.collectMail()).find(({ recipient }) => recipient === email);
      return /\d{4}[ -]?\d{4}/.exec(mail!.body)![0];
    },
    stop: server.stop,
  };
}

describe.each([
  ['fake server', startFakeTarget],
  ['real server', startRealTarget],
])('%s', (_, startTarget) => {
  let target: Target;
  let api: ApiClient;

  beforeAll(async () => {
    target = await startTarget();
    api = target.api;
  });
  afterAll(() => target.stop());

  async function signUp() {
    const email = `${randomUUID()}@example.com`;
    return { email, ...(await api.signUp({ email, password: PASSWORD })) };
  }

  async function signUpWithAddOn() {
    const account = await signUp();
    const receipt = `sandbox:${randomUUID()}`;
    await api.redeemReceipt(account, receipt);
    const push = (changes: Change[], cursor = 0) => api.syncChanges(account, { cursor, changes });
    return { ...account, receipt, push };
  }

  function expectError(request: Promise<unknown>, status: number, code: string) {
    return expect(request).rejects.toMatchObject({ status, code });
  }

  test('login trims the address and ignores its case', async () => {
    const { email, accountId } = await signUp();
    const session = await api.logIn({ email: ` ${email.toUpperCase()} `, password: PASSWORD });
    expect(session.accountId).toBe(accountId);
  });

  test('a wrong password is 401', async () => {
    const { email } = await signUp();
    await expectError(api.logIn({ email, password: 'wrong password' }), 401, 'invalid_credentials');
  });

  test('a taken address is 409', async () => {
    const { email } = await signUp();
    await expectError(api.signUp({ email, password: PASSWORD }), 409, 'email_taken');
  });

  test.each([
    ['1234567', 'Use at least 8 characters.'],
    ['é'.repeat(37), 'Use at most 72 characters. Accented letters and emoji count as several.'],
  ])('the new password %s is refused with a message', async (password, message) => {
    await expect(api.signUp({ email: 'new@example.com', password })).rejects.toMatchObject({
      invalidValues: [{ location: ['body', 'password'], message }],
    });
  });

  test('logout ends the session', async () => {
    const account = await signUp();
    await api.logOut(account);
    await expectError(api.getEntitlement(account), 401, 'invalid_session');
  });

  test('a reset sets the password and ends every session', async () => {
    const { email, ...session } = await signUp();
    await api.requestPasswordReset(email);
    await api.confirmPasswordReset({
      email,
      code: await target.readResetCode(email),
      password: 'new password',
    });

    await expectError(api.getEntitlement(session), 401, 'invalid_session');
    expect((await api.logIn({ email, password: 'new password' })).accountId).toBe(
      session.accountId,
    );
  });

  test('a wrong reset code is 400', async () => {
    const { email } = await signUp();
    await expectError(
      api.confirmPasswordReset({ email, code: '00000000', password: PASSWORD }),
      400,
      'invalid_reset_code',
    );
  });

  test('deletion with a wrong password is 400', async () => {
    await expectError(api.deleteAccount(await signUp(), 'wrong password'), 400, 'wrong_password');
  });

  test('a receipt entitles one account, until that account is deleted', async () => {
    const [owner, other] = [await signUpWithAddOn(), await signUp()];
    await expectError(api.redeemReceipt(other, owner.receipt), 409, 'receipt_taken');

    await api.deleteAccount(owner, PASSWORD);
    expect((await api.redeemReceipt(other, owner.receipt)).syncAddOn).toBe(true);
  });

  test('an unknown receipt is 400', async () => {
    await expectError(api.redeemReceipt(await signUp(), 'forged'), 400, 'receipt_refused');
  });

  test('sync and export without the add-on are 403', async () => {
    const account = await signUp();
    await expectError(
      api.syncChanges(account, { cursor: 0, changes: [] }),
      403,
      'entitlement_required',
    );
    await expectError(api.exportRecords(account, 0), 403, 'entitlement_required');
  });

  test('every record kind comes back unchanged', async () => {
    const account = await signUpWithAddOn();
    const amount = createTestAmount('Crème brûlée 🍮', { carbs: 1 / 3 });
    const record = { updatedAt: 1_799_625_600_000, deleted: false };
    const changes: Change[] = [
      { ...buildEntry(), deleted: true },
      { ...record, kind: 'favorite', id: 'fdc:1', data: { addedAt: 1, foodSnapshot: null } },
      { ...record, kind: 'preset', id: randomUUID(), data: { name: 'Usual', items: [amount] } },
      {
        ...record,
        kind: 'customFood',
        id: randomUUID(),
        data: createTestCustomFood('Bar', { carbs: 20 }),
      },
      {
        ...record,
        kind: 'goal',
        id: '2027-01-13:day',
        data: { effectiveDate: '2027-01-13', scope: 'day', carbs: 0, netCarbs: 20 },
      },
      { ...record, kind: 'setting', id: 'units', data: { value: 'us' } },
    ];
    await account.push(changes);

    expect((await api.exportRecords(account, 0)).changes).toEqual(changes);
  });

  test("an account does not get another's records", async () => {
    await (await signUpWithAddOn()).push([buildEntry()]);
    expect((await api.exportRecords(await signUpWithAddOn(), 0)).changes).toEqual([]);
  });

  test.each([
    ['an older change loses', 99, 1],
    ['a tie keeps the stored record', 100, 1],
    ['a newer change wins', 101, 2],
  ])('%s, and the response holds the winner', async (_, updatedAt, expectedQuantity) => {
    const { push } = await signUpWithAddOn();
    const stored = { ...buildEntry(), updatedAt: 100 };
    const { cursor } = await push([stored]);
    const page = await push([{ ...buildEntry({ quantity: 2 }), id: stored.id, updatedAt }], cursor);

    expect(page.changes).toMatchObject([{ id: stored.id, data: { quantity: expectedQuantity } }]);
  });

  test('501 records come in two pages', async () => {
    const account = await signUpWithAddOn();
    await account.push(Array.from({ length: 500 }, () => buildEntry()));
    await account.push([buildEntry()]);
    const first = await api.exportRecords(account, 0);
    const second = await api.exportRecords(account, first.cursor);

    expect([first, second].map((page) => [page.changes.length, page.hasMore])).toEqual([
      [500, true],
      [1, false],
    ]);
  });

  test('a sync page ends at the limit', async () => {
    const account = await signUpWithAddOn();
    const changes = [buildEntry(), buildEntry(), buildEntry()];
    const page = await api.syncChanges(account, { cursor: 0, changes, limit: 2 });

    expect(page).toMatchObject({ changes: changes.slice(0, 2), hasMore: true });
  });

  test('an export continues after a page that ended at the limit', async () => {
    const account = await signUpWithAddOn();
    const changes = [buildEntry(), buildEntry(), buildEntry()];
    await account.push(changes);
    const first = await api.exportRecords(account, 0, 2);
    const second = await api.exportRecords(account, first.cursor, 2);

    expect([first.changes, second.changes]).toEqual([changes.slice(0, 2), changes.slice(2)]);
  });

  test.each([0, 501])('the limit %i is 422', async (limit) => {
    const account = await signUpWithAddOn();
    await expectError(api.exportRecords(account, 0, limit), 422, 'validation_failed');
  });

  test('a cursor above the revision is 409', async () => {
    await expectError((await signUpWithAddOn()).push([], 1), 409, 'cursor_ahead');
  });

  test('an invalid change rejects the batch and names its index', async () => {
    const account = await signUpWithAddOn();
    const error = await account
      .push([buildEntry(), buildEntry({ quantity: -1 })])
      .catch((reason) => reason);

    expect(error.invalidValues[0].location.slice(0, 3)).toEqual(['body', 'changes', 1]);
    expect((await api.exportRecords(account, 0)).changes).toEqual([]);
  });

  test('a body over 2 MB is 413', async () => {
    const { push } = await signUpWithAddOn();
    await expectError(
      push([{ ...buildEntry(), id: 'x'.repeat(2_200_000) }]),
      413,
      'body_too_large',
    );
  });

  test('the socket sends the cursor on connection and after a change', async () => {
    const account = await signUpWithAddOn();
    let onCursor: (cursor: number) => void;
    const waitForCursor = () => new Promise<number>((resolve) => (onCursor = resolve));
    const closeSocket = api.openLiveSocket(account, {
      onCursor: (cursor) => onCursor(cursor),
      onClose() {},
    });
    expect(await waitForCursor()).toBe(0);

    const [cursor, page] = await Promise.all([waitForCursor(), account.push([buildEntry()])]);
    closeSocket();
    expect(cursor).toBe(page.cursor);
  });

  test.each([
    ['an invalid token', async () => ({ token: 'invalid' })],
    ['an account without the add-on', signUp],
  ])('the socket rejects %s', async (_, getSession) => {
    const session = await getSession();
    const isRejected = await new Promise((onClose) =>
      api.openLiveSocket(session, { onCursor() {}, onClose }),
    );
    expect(isRejected).toBe(true);
  });
});
