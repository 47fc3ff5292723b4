import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { downloadFile } from '../downloadFile';
import type { SourceFile } from '../sourceFiles';
import { createTemporaryDirectory } from './fixtures';

const CONTENT = 'PK made-up archive';
const SHA256 = createHash('sha256').update(CONTENT).digest('hex');

let server: Server;
let handleRequest: jest.MockedFunction<RequestListener>;
let directory: string;
let logLines: string[];

beforeEach(async () => {
  handleRequest = jest.fn((_request, response) => void response.end(CONTENT));
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  directory = createTemporaryDirectory();
  logLines = [];
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function runDownload(overrides: Partial<SourceFile> = {}): Promise<void> {
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/source.zip`;
  return downloadFile({ fileName: 'source.zip', url, ...overrides }, directory, (line) =>
    logLines.push(line),
  );
}

function readDownload(): string {
  return readFileSync(path.join(directory, 'source.zip'), 'utf8');
}

test('saves a file whose checksum matches', async () => {
  await runDownload({ sha256: SHA256 });

  expect(readDownload()).toBe(CONTENT);
});

test('reports progress on a large file', async () => {
  handleRequest.mockImplementation(
    (_request, response) => void response.end(Buffer.alloc(25e6, 'PK')),
  );

  await runDownload();

  expect(logLines).toContainEqual(expect.stringMatching(/20\.\d MB of 25\.0 MB/));
});

test('does not download a complete file again', async () => {
  await runDownload();
  await runDownload();

  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test('replaces a file whose checksum does not match', async () => {
  writeFileSync(path.join(directory, 'source.zip'), 'PK damaged');

  await runDownload({ sha256: SHA256 });

  expect(readDownload()).toBe(CONTENT);
});

test('succeeds after a dropped connection', async () => {
  handleRequest.mockImplementationOnce((_request, response) => {
    response.writeHead(200, { 'content-length': CONTENT.length });
    response.write('PK', () => response.destroy());
  });
  await expect(runDownload()).rejects.toThrow('Could not download source.zip');

  await runDownload();

  expect(readDownload()).toBe(CONTENT);
});

test('ignores the partial file of a killed run', async () => {
  writeFileSync(path.join(directory, 'source.zip.part'), 'PK ma');

  await runDownload();

  expect(readDownload()).toBe(CONTENT);
});

test.each<[string, RequestListener, Partial<SourceFile>]>([
  ['HTTP 404', (_request, response) => void response.writeHead(404).end(), {}],
  ['not a zip or xlsx file', (_request, response) => void response.end('<html>'), {}],
  ['its SHA-256 is', (_request, response) => void response.end('other'), { sha256: SHA256 }],
])('saves nothing and says "%s"', async (message, listener, overrides) => {
  handleRequest.mockImplementation(listener);

  await expect(runDownload(overrides)).rejects.toThrow(message);

  expect(readdirSync(directory)).toEqual([]);
});
