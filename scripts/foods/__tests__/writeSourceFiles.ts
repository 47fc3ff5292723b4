/** Writes made-up rows in the publishers' file formats. */
import { writeFileSync } from 'node:fs';

import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/universal';

export type Cells = Record<string, string | number>;

export function formatCsv(rows: Cells[]): string {
  return Papa.unparse(rows);
}

export function writeZip(filePath: string, entries: Record<string, string>): void {
  const files = Object.entries(entries).map(([name, text]) => [`release/${name}`, strToU8(text)]);
  writeFileSync(filePath, zipSync(Object.fromEntries(files)));
}

export async function writeWorkbook(
  filePath: string,
  rows: Cells[],
  title?: string,
): Promise<void> {
  const header = Object.keys(rows[0] ?? {});
  const cells = rows.map((row) =>
    header.map((column) => (row[column] === '' ? null : row[column])),
  );
  const blob = await writeExcelFile([...(title ? [[title]] : []), header, ...cells]).toBlob();
  writeFileSync(filePath, Buffer.from(await blob.arrayBuffer()));
}
