/** `mail` falls back to the share sheet when the phone has no mail account. */
export type ExportChannel = 'mail' | 'share';

export interface ExportDelivery {
  fileName: string;
  subject: string;
  channel: ExportChannel;
}

/** Hands a file to the mail composer or the share sheet. */
export interface Exporter {
  sendCsv(file: ExportDelivery & { contents: string }): Promise<void>;
  sendPdf(file: ExportDelivery & { html: string }): Promise<void>;
}
