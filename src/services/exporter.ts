export interface CsvExport {
  fileName: string;
  subject: string;
  contents: string;
}

export interface PdfExport {
  fileName: string;
  subject: string;
  html: string;
}

/** Hands a file to the mail composer, or to the share sheet when there is no mail account. */
export interface Exporter {
  sendCsv(file: CsvExport): Promise<void>;
  sendPdf(file: PdfExport): Promise<void>;
}
