import { createHash } from 'node:crypto';
import {
  createReadStream,
  createWriteStream,
  existsSync,
  mkdirSync,
  renameSync,
  rmSync,
} from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { ReadableStream } from 'node:stream/web';

import { wrapError } from './readTable';
import type { SourceFile } from './sourceFiles';

const PROGRESS_STEP_BYTES = 20_000_000;
const ZIP_SIGNATURE = 'PK';

/** Returns why the file at `filePath` is not `source`, or null when nothing contradicts it. */
async function findContentFault(filePath: string, source: SourceFile): Promise<string | null> {
  if (source.sha256 === undefined) {
    // USDA's files are all zip archives, whereas an error page that is sent with status 200 is not.
    const start = await buffer(createReadStream(filePath, { end: ZIP_SIGNATURE.length - 1 }));
    return start.toString() === ZIP_SIGNATURE ? null : 'the response is not a zip or xlsx file';
  }
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  const sha256 = hash.digest('hex');
  return sha256 === source.sha256 ? null : `its SHA-256 is ${sha256}, expected ${source.sha256}`;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

async function saveResponse(
  url: string,
  filePath: string,
  log: (line: string) => void,
): Promise<void> {
  const response = await fetch(url);
  if (!response.ok || !response.body)
    throw new Error(`${url} answered with HTTP ${response.status}`);
  const totalBytes = Number(response.headers.get('content-length'));
  const totalText = totalBytes > 0 ? ` of ${formatMegabytes(totalBytes)}` : '';

  let receivedBytes = 0;
  let reportedBytes = 0;
  const body = Readable.fromWeb(response.body as ReadableStream);
  body.on('data', (chunk: Buffer) => {
    receivedBytes += chunk.length;
    if (receivedBytes - reportedBytes < PROGRESS_STEP_BYTES) return;
    reportedBytes = receivedBytes;
    log(`  ${formatMegabytes(receivedBytes)}${totalText}`);
  });
  await pipeline(body, createWriteStream(filePath));
  log(`  ${formatMegabytes(receivedBytes)} received`);
}

/**
 * Downloads `source` into `directory` unless a valid copy is there. The file gets its name only
 * when it is complete, so an interrupted run leaves nothing that a later run would trust.
 */
export async function downloadFile(
  source: SourceFile,
  directory: string,
  log: (line: string) => void,
): Promise<void> {
  const filePath = path.join(directory, source.fileName);
  if (existsSync(filePath) && (await findContentFault(filePath, source)) === null) {
    log(`Already downloaded: ${source.fileName}`);
    return;
  }

  log(`Downloading ${source.fileName}`);
  mkdirSync(directory, { recursive: true });
  const partialPath = `${filePath}.part`;
  try {
    await saveResponse(source.url, partialPath, log);
    const fault = await findContentFault(partialPath, source);
    if (fault) throw new Error(fault);
    renameSync(partialPath, filePath);
  } catch (error) {
    throw wrapError(
      `Could not download ${source.fileName} from ${new URL(source.url).host}`,
      error,
    );
  } finally {
    rmSync(partialPath, { force: true });
  }
}
