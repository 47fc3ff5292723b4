import type { Exporter } from '@/services/exporter';

function downloadFile(fileName: string, contents: string, type: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type }));
  link.download = fileName;
  link.click();
}

/** Downloads the CSV, and the HTML from which a phone prints the PDF. */
export const browserExporter: Exporter = {
  sendCsv: async ({ fileName, contents }) => downloadFile(fileName, contents, 'text/csv'),
  sendPdf: async ({ fileName, html }) => downloadFile(`${fileName}.html`, html, 'text/html'),
};
