import {
  AxiosError,
  CanceledError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { Socket, Transport } from '@/api/client';

import { FakeHttpError } from './fakeErrors';
import type { FakeRequest, FakeResponse, FakeServer } from './FakeServer';

const ABNORMAL_CLOSE_CODE = 1006;

/** A lost message ends in the client's timeout. A `FakeResponse` answers in the server's place. */
export type Fault = 'lostRequest' | 'lostResponse' | FakeResponse;

/** The event handlers of a `Socket`, with only the event fields that the client reads. */
interface SocketHandlers {
  onopen?: (() => void) | null;
  onmessage?: ((event: { data: string }) => void) | null;
  onclose?: ((event: { code: number }) => void) | null;
}

/** Socket events are asynchronous. A promise keeps them independent of Jest's fake timers. */
function deliverEvent(dispatch: () => void): void {
  void Promise.resolve().then(dispatch);
}

/** Resolves after `delayMs`, or rejects when the request is cancelled. */
function waitForDelay(delayMs: number, { signal }: InternalAxiosRequestConfig): Promise<void> {
  if (delayMs === 0) return Promise.resolve();
  return new Promise((resolve, reject) => {
    const cancel = (): void => reject(new CanceledError());
    signal?.addEventListener?.('abort', cancel);
    setTimeout(() => {
      signal?.removeEventListener?.('abort', cancel);
      resolve();
    }, delayMs);
  });
}

/** Rejects as Android does, with a network error that does not name the timeout. */
async function rejectAfterTimeout(config: InternalAxiosRequestConfig): Promise<never> {
  await waitForDelay(config.timeout ?? 0, config);
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** One phone's connection to a `FakeServer`, beneath the real API client. */
export class FakeNetwork implements Transport {
  /** Every request that the client sent, whether or not it arrived. */
  readonly requests: FakeRequest[] = [];
  getFault: (request: FakeRequest) => Fault | undefined = () => undefined;
  /** The time from the server's handling of a request to its response's arrival. */
  getLatencyMs: () => number = () => 0;
  /** As on Android, the timeout covers the transfer of the request and of the response. */
  bytesPerSecond = Infinity;

  private readonly server: FakeServer;
  private isOnline = true;
  private readonly listeners = new Set<() => void>();
  private readonly socketClosers = new Set<(code: number) => void>();

  constructor(server: FakeServer) {
    this.server = server;
  }

  getOpenSocketCount(): number {
    return this.socketClosers.size;
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!isOnline) this.socketClosers.forEach((closeSocket) => closeSocket(ABNORMAL_CLOSE_CODE));
    this.listeners.forEach((listener) => listener());
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
      body: config.data,
      cursor: config.params?.cursor,
      limit: config.params?.limit,
    };
    this.requests.push(request);
    if (!this.isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);

    const fault = this.getFault(request);
    if (typeof fault === 'string') {
      if (fault === 'lostResponse') this.server.handleRequest(request);
      return rejectAfterTimeout(config);
    }
    const { status, body } = fault ?? this.server.handleRequest(request);
    const data = JSON.stringify(body) ?? '';
    const byteCount = Buffer.byteLength(request.body ?? '') + Buffer.byteLength(data);
    const transferTimeMs = Math.floor((byteCount / this.bytesPerSecond) * 1000);
    if (transferTimeMs > (config.timeout ?? 0)) return rejectAfterTimeout(config);
    await waitForDelay(this.getLatencyMs() + transferTimeMs, config);
    return { status, statusText: '', headers: {}, data, config };
  };

  readonly createSocket = (): Socket => {
    let unsubscribe: (() => void) | undefined;
    let sentCursor: number | undefined;

    const closeSocket = (code: number): void => {
      unsubscribe?.();
      if (this.socketClosers.delete(closeSocket)) deliverEvent(() => socket.onclose?.({ code }));
    };
    const sendCursor = (token: string): void => {
      try {
        const cursor = this.server.getLiveCursor(token);
        if (cursor === sentCursor) return;
        sentCursor = cursor;
        deliverEvent(() => socket.onmessage?.({ data: JSON.stringify({ cursor }) }));
      } catch (error) {
        if (!(error instanceof FakeHttpError)) throw error;
        closeSocket(4000 + error.status);
      }
    };
    const socket: SocketHandlers & Pick<Socket, 'send' | 'close'> = {
      send: (token) => {
        unsubscribe = this.server.subscribe(() => sendCursor(String(token)));
        sendCursor(String(token));
      },
      close: () => closeSocket(1000),
    };

    this.socketClosers.add(closeSocket);
    deliverEvent(() => (this.isOnline ? socket.onopen?.() : closeSocket(ABNORMAL_CLOSE_CODE)));
    return socket as Socket;
  };
}
