import path from 'node:path';
import type { Readable } from 'node:stream';

import yauzl from 'yauzl';

import { wrapError } from './readTable';

/** Opens a stream of the entry with base name `entryName`, in whichever directory it is. */
export function openZipEntry(zipPath: string, entryName: string): Promise<Readable> {
  return new Promise((resolve, reject) => {
    const fail = (cause: Error): void => reject(wrapError(path.basename(zipPath), cause));
    yauzl.open(zipPath, { lazyEntries: true }, (openError, zipFile) => {
      if (openError) return fail(openError);
      zipFile.on('error', fail);
      zipFile.on('end', () => fail(new Error(`the archive has no ${entryName}`)));
      zipFile.on('entry', (entry: yauzl.Entry) => {
        if (path.posix.basename(entry.fileName) !== entryName) return zipFile.readEntry();
        zipFile.openReadStream(entry, (streamError, stream) => {
          // The file descriptor stays open until the stream ends.
          zipFile.close();
          if (streamError) fail(streamError);
          else resolve(stream);
        });
      });
      zipFile.readEntry();
    });
  });
}
