import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/dev/serverPaths';

export interface Mail {
  recipient: string;
  subject: string;
  body: string;
}

export interface TestServer {
  baseUrl: string;
  /** Delivers the outbox and returns the mails queued since the previous call. */
  collectMail(): Promise<Mail[]>;
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

/**
 * Starts the real server through its development entry, on a free loopback port and a new database
 * on TEST_DATABASE_URL's server. server/dev/temporary_server.py is the other end of the pipes.
 */
export async function startTestServer(): Promise<TestServer> {
  const child = spawn(PYTHON_PATH, ['-m', 'dev.temporary_server'], { cwd: SERVER_DIRECTORY });
  await once(child, 'spawn');

  const closed = once(child, 'close');
  let log = '';
  child.stderr.on('data', (chunk: Buffer) => {
    log += chunk.toString();
  });
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();

  async function readLine(): Promise<string> {
    const line = await lines.next();
    if (line.done) {
      await closed;
      throw new Error(`The test server exited with code ${child.exitCode}:\n${log}`);
    }
    return line.value;
  }

  return {
    baseUrl: await readLine(),
    async collectMail() {
      child.stdin.write('\n');
      return JSON.parse(await readLine()) as Mail[];
    },
    async stop() {
      child.stdin.end();
      await closed;
    },
  };
}
