import { File, Paths } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Exporter } from '../exporter';

async function sendFile(file: File, subject: string, mimeType: string): Promise<void> {
  if (await MailComposer.isAvailableAsync()) {
    await MailComposer.composeAsync({ subject, attachments: [file.uri] });
  } else {
    await shareAsync(file.uri, { mimeType, dialogTitle: subject });
  }
}

export const deviceExporter: Exporter = {
  async sendCsv({ fileName, subject, contents }) {
    const file = new File(Paths.cache, fileName);
    file.write(contents);
    await sendFile(file, subject, 'text/csv');
  },
  async sendPdf({ fileName, subject, html }) {
    const file = new File((await printToFileAsync({ html })).uri);
    await file.move(new File(Paths.cache, fileName), { overwrite: true });
    await sendFile(file, subject, 'application/pdf');
  },
};
