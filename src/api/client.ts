import { create, isAxiosError, type AxiosAdapter, type AxiosRequestConfig } from 'axios';

import { ApiError, ConnectionError } from './errors';
import type { paths } from './generated/schema';
import { isSuccessResponse } from './responses';
import type { Credentials, Entitlement, Schemas, Session, SyncPage } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface Authorization {
  token: string;
  /** Cancels the request. */
  signal?: AbortSignal;
}

export interface LiveListener {
  onCursor(cursor: number): void;
  /** `isRejected` means that the server refused the session or found no add-on. */
  onClose(isRejected: boolean): void;
}

/** Each request rejects with an `ApiError` or a `ConnectionError`. */
export interface ApiClient {
  baseUrl: string;
  signUp(credentials: Credentials): Promise<Session>;
  logIn(credentials: Credentials): Promise<Session>;
  logOut(auth: Authorization): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  confirmPasswordReset(confirmation: Schemas['PasswordResetConfirmation']): Promise<void>;
  deleteAccount(auth: Authorization, password: string): Promise<void>;
  getEntitlement(auth: Authorization): Promise<Entitlement>;
  redeemReceipt(auth: Authorization, receipt: string): Promise<Entitlement>;
  syncChanges(auth: Authorization, request: Schemas['SyncRequest']): Promise<SyncPage>;
  exportRecords(auth: Authorization, cursor: number, limit?: number): Promise<SyncPage>;
  /** Returns a function that closes the socket without calling `listener`. */
  openLiveSocket(auth: Authorization, listener: LiveListener): () => void;
}

export type Socket = Pick<
  WebSocket,
  'onopen' | 'onmessage' | 'onclose' | 'onerror' | 'send' | 'close'
>;

/** Replaces the platform's HTTP and WebSocket implementations. */
export interface Transport {
  adapter?: AxiosAdapter;
  createSocket?(url: string): Socket;
}

type Json<Body> = { content: { 'application/json': Body } };
type RequestBody<Operation> = Operation extends { requestBody: Json<infer Body> }
  ? Body
  : undefined;
type ResponseBody<Operation> = Operation extends { responses: { 200: Json<infer Body> } }
  ? Body
  : void;

/** The server closes the socket with 4000 plus the HTTP status. */
const REJECTED_CLOSE_CODES = [4401, 4403];

function parseCursor(message: unknown): number | null {
  try {
    const { cursor } = JSON.parse(String(message));
    return typeof cursor === 'number' ? cursor : null;
  } catch {
    return null;
  }
}

export function createApiClient(baseUrl: string, transport: Transport = {}): ApiClient {
  const { adapter, createSocket = (url: string): Socket => new WebSocket(url) } = transport;
  const http = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });

  async function sendRequest<Body>(
    config: AxiosRequestConfig & { url: keyof paths },
    auth?: Authorization,
  ): Promise<Body> {
    const startTime = Date.now();
    const { status, data, headers } = await http
      .request({
        ...config,
        headers: auth && { Authorization: `Bearer ${auth.token}` },
        signal: auth?.signal,
        validateStatus: null,
      })
      .catch((error: unknown) => {
        if (!isAxiosError(error)) throw error;
        // Android reports its call timeout as a plain network error, so `error.code` cannot tell.
        const isTimeout = Date.now() - startTime >= REQUEST_TIMEOUT_MS;
        // An AxiosError holds the token and the request body, so only its message is passed on.
        throw new ConnectionError(error.message, { isTimeout });
      });
    if (!isSuccessResponse(config.url, status, data)) {
      throw new ApiError(status, data, headers['retry-after']);
    }
    return data;
  }

  function get<Path extends keyof paths>(
    url: Path,
    auth: Authorization,
    params?: NonNullable<paths[Path]['get']>['parameters']['query'],
  ): Promise<ResponseBody<paths[Path]['get']>> {
    return sendRequest({ method: 'get', url, params }, auth);
  }

  function post<Path extends keyof paths>(
    url: Path,
    data: RequestBody<paths[Path]['post']>,
    auth?: Authorization,
  ): Promise<ResponseBody<paths[Path]['post']>> {
    return sendRequest({ method: 'post', url, data }, auth);
  }

  function openLiveSocket({ token }: Authorization, listener: LiveListener): () => void {
    const socket = createSocket(`${baseUrl.replace(/^http/, 'ws')}/sync/live`);
    socket.onopen = () => socket.send(token);
    socket.onmessage = ({ data }) => {
      const cursor = parseCursor(data);
      if (cursor !== null) listener.onCursor(cursor);
    };
    // Every error is followed by a close event.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => listener.onClose(REJECTED_CLOSE_CODES.includes(code));
    return () => {
      // Android ignores close() until the socket has opened, so it is repeated then.
      socket.onopen = () => socket.close();
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  }

  return {
    baseUrl,
    signUp: (credentials) => post('/auth/signup', credentials),
    logIn: (credentials) => post('/auth/login', credentials),
    logOut: (auth) => post('/auth/logout', undefined, auth),
    requestPasswordReset: (email) => post('/auth/password-reset', { email }),
    confirmPasswordReset: (confirmation) => post('/auth/password-reset/confirm', confirmation),
    deleteAccount: (auth, password) => post('/account/delete', { password }, auth),
    getEntitlement: (auth) => get('/entitlement', auth),
    redeemReceipt: (auth, receipt) => post('/entitlement', { receipt }, auth),
    syncChanges: (auth, request) => post('/sync', request, auth),
    exportRecords: (auth, cursor, limit) => get('/sync/export', auth, { cursor, limit }),
    openLiveSocket,
  };
}
