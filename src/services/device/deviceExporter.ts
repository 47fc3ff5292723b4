import { Directory, File, Paths } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';

import { REPORT_PAGE_MARGIN } from '@/domain/reportStyles';

import type { ExportDelivery, Exporter } from '../exporter';

/** How long an Android app that received a file may still need to read it. */
const FILE_RETENTION_MS = 60 * 60 * 1000;

const CSV_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };

/** Returns the path for a new export, and deletes the expired files of earlier ones. */
function prepareFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  for (const file of directory.list().filter((item) => item instanceof File)) {
    if (Date.now() - (file.lastModified ?? 0) > FILE_RETENTION_MS) file.delete();
  }
  return new File(directory, fileName);
}

/**
 * Resolves to false when mail cannot take the file. On iOS, availability means that Mail has an
 * account. Android reports only that a mail app is installed, and that app offers to add one.
 */
async function composeMail(file: File, subject: string): Promise<boolean> {
  try {
    if (!(await isAvailableAsync())) return false;
    await composeAsync({ subject, attachments: [file.uri] });
    return true;
  } catch {
    return false;
  }
}

async function sendFile(
  file: File,
  { subject, channel }: ExportDelivery,
  type: SharingOptions,
): Promise<void> {
  try {
    const isComposed = channel === 'mail' && (await composeMail(file, subject));
    if (!isComposed) await shareAsync(file.uri, { ...type, dialogTitle: subject });
  } finally {
    // iOS has finished with the file by now. An Android app may read it after it has returned.
    if (Platform.OS === 'ios' && file.exists) file.delete();
  }
}

export const deviceExporter: Exporter = {
  async sendCsv({ contents, ...delivery }) {
    const file = prepareFile(delivery.fileName);
    file.write(contents);
    await sendFile(file, delivery, CSV_TYPE);
  },
  async sendPdf({ html, ...delivery }) {
    const file = prepareFile(delivery.fileName);
    const margin = REPORT_PAGE_MARGIN;
    const { uri } = await printToFileAsync({
      html,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android otherwise scales the printed text by the phone's font size setting.
      textZoom: 100,
    });
    // The printed file has a random name, which the recipient would see.
    await new File(uri).move(file, { overwrite: true });
    await sendFile(file, delivery, PDF_TYPE);
  },
};
