import { randomInt, randomUUID } from 'node:crypto';

import type { Change, Credentials, Entitlement, Schemas, Session, SyncPage } from '@/api/types';
import { newPasswordSchema } from '@/domain/credentials';

import { FakeHttpError, parseBody } from './fakeErrors';
import { FakeRecordLog } from './FakeRecordLog';

const MAX_BODY_BYTES = 2 * 1024 * 1024;

export interface FakeRequest {
  /** The method and path, such as "POST /sync". */
  route: string;
  token?: string;
  /** JSON text. */
  body?: string;
  cursor?: number;
  limit?: number;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
}

interface Account {
  id: string;
  email: string;
  password: string;
  hasSyncAddOn: boolean;
  receipts: Set<string>;
  resetCode?: string;
  log: FakeRecordLog;
}

function checkNewPassword(password: string): void {
  const message = newPasswordSchema.safeParse(password).error?.issues[0]?.message;
  if (message)
    throw new FakeHttpError('validation_failed', [{ location: ['body', 'password'], message }]);
}

function describeEntitlement(account: Account): Entitlement {
  return { syncAddOn: account.hasSyncAddOn, checkedAt: Date.now() };
}

/**
 * The sync server's endpoints in memory, without rate limits, expiry or the web view. The contract
 * suite runs against this class and the real server.
 */
export class FakeServer {
  private readonly accounts = new Set<Account>();
  private readonly sessions = new Map<string, Account>();
  private readonly listeners = new Set<() => void>();

  handleRequest(request: FakeRequest): FakeResponse {
    try {
      if (Buffer.byteLength(request.body ?? '') > MAX_BODY_BYTES)
        throw new FakeHttpError('body_too_large');
      return this.routeRequest(request, JSON.parse(request.body ?? 'null'));
    } catch (error) {
      if (error instanceof FakeHttpError) return { status: error.status, body: error.body };
      throw error;
    } finally {
      this.notifyListeners();
    }
  }

  /** Calls `listener` after anything that may have changed an account. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns what the live socket sends for `token`, or throws the error that closes it. */
  getLiveCursor(token: string): number {
    return this.getEntitledAccount(token).log.revision;
  }

  listRecords(email: string): Change[] {
    return this.findAccount(email)?.log.listChanges() ?? [];
  }

  /** Returns the code that the real server would have mailed. */
  getResetCode(email: string): string | undefined {
    return this.findAccount(email)?.resetCode;
  }

  /** The operator's `grant` and `revoke` commands. */
  setSyncAddOn(email: string, isGranted: boolean): void {
    const account = this.findAccount(email);
    if (!account) throw new Error(`No account has the e-mail address ${email}.`);
    account.hasSyncAddOn = isGranted;
    this.notifyListeners();
  }

  /** The operator's `end-sessions` command. */
  endAllSessions(): void {
    this.sessions.clear();
    this.notifyListeners();
  }

  /** Returns a function that puts every account's records back to their current state. */
  backUpRecords(): () => void {
    const logs = new Map([...this.accounts].map((account) => [account, account.log.clone()]));
    return () => {
      for (const account of this.accounts)
        account.log = logs.get(account)?.clone() ?? new FakeRecordLog();
    };
  }

  private routeRequest(
    { route, token = '', cursor = 0, limit }: FakeRequest,
    body: unknown,
  ): FakeResponse {
    switch (route) {
      case 'POST /auth/signup':
        return { status: 200, body: this.signUp(parseBody('SignupRequest', body)) };
      case 'POST /auth/login':
        return { status: 200, body: this.logIn(parseBody('LoginRequest', body)) };
      case 'POST /auth/logout':
        this.getAccount(token);
        this.sessions.delete(token);
        return { status: 204 };
      case 'POST /auth/password-reset': {
        const account = this.findAccount(parseBody('PasswordResetRequest', body).email);
        if (account) account.resetCode = String(randomInt(10_000_000, 100_000_000));
        return { status: 202 };
      }
      case 'POST /auth/password-reset/confirm':
        this.resetPassword(parseBody('PasswordResetConfirmation', body));
        return { status: 204 };
      case 'POST /account/delete':
        this.deleteAccount(
          this.getAccount(token),
          parseBody('AccountDeletionRequest', body).password,
        );
        return { status: 204 };
      case 'GET /entitlement':
        return { status: 200, body: describeEntitlement(this.getAccount(token)) };
      case 'POST /entitlement': {
        const account = this.getAccount(token);
        this.redeemReceipt(account, parseBody('ReceiptRequest', body).receipt);
        return { status: 200, body: describeEntitlement(account) };
      }
      case 'POST /sync':
        return { status: 200, body: this.exchangeChanges(token, body) };
      case 'GET /sync/export':
        return { status: 200, body: this.exchangeChanges(token, { cursor, changes: [], limit }) };
      default:
        throw new FakeHttpError('not_found');
    }
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }

  private findAccount(email: string): Account | undefined {
    return [...this.accounts].find((account) => account.email === email.trim().toLowerCase());
  }

  private getAccount(token: string): Account {
    const account = this.sessions.get(token);
    if (!account) throw new FakeHttpError('invalid_session');
    return account;
  }

  private getEntitledAccount(token: string): Account {
    const account = this.getAccount(token);
    if (!account.hasSyncAddOn) throw new FakeHttpError('entitlement_required');
    return account;
  }

  private signUp({ email, password }: Credentials): Session {
    checkNewPassword(password);
    if (this.findAccount(email)) throw new FakeHttpError('email_taken');
    this.accounts.add({
      id: randomUUID(),
      email: email.trim().toLowerCase(),
      password,
      hasSyncAddOn: false,
      receipts: new Set(),
      log: new FakeRecordLog(),
    });
    return this.logIn({ email, password });
  }

  private logIn({ email, password }: Credentials): Session {
    const account = this.findAccount(email);
    if (account?.password !== password) throw new FakeHttpError('invalid_credentials');
    const token = randomUUID();
    this.sessions.set(token, account);
    return { token, accountId: account.id };
  }

  private endSessions(account: Account): void {
    for (const [token, owner] of this.sessions) if (owner === account) this.sessions.delete(token);
  }

  private resetPassword({ email, code, password }: Schemas['PasswordResetConfirmation']): void {
    checkNewPassword(password);
    const account = this.findAccount(email);
    if (account?.resetCode !== code.replace(/[\s-]/g, ''))
      throw new FakeHttpError('invalid_reset_code');
    account.password = password;
    account.resetCode = undefined;
    this.endSessions(account);
  }

  private deleteAccount(account: Account, password: string): void {
    if (account.password !== password) throw new FakeHttpError('wrong_password');
    this.accounts.delete(account);
    this.endSessions(account);
  }

  private redeemReceipt(account: Account, receipt: string): void {
    if (!/^sandbox:./.test(receipt)) throw new FakeHttpError('receipt_refused');
    const owner = [...this.accounts].find((other) => other.receipts.has(receipt)) ?? account;
    if (owner !== account) throw new FakeHttpError('receipt_taken');
    account.receipts.add(receipt);
    account.hasSyncAddOn = true;
  }

  private exchangeChanges(token: string, body: unknown): SyncPage {
    const { log } = this.getEntitledAccount(token);
    const { cursor, changes, limit } = parseBody('SyncRequest', body);
    return log.exchange(cursor, changes, limit ?? undefined);
  }
}
