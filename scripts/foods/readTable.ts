import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pipeline, type Readable } from 'node:stream';

import { parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';

export type Row<Column extends string> = Record<Column, string>;

const CURATION_DIRECTORY = path.join(__dirname, 'curation');

/** Returns a function that selects `columns` from a row. Throws when `header` lacks one. */
function createRowMapper<Column extends string>(
  header: unknown[],
  columns: readonly Column[],
): (cells: unknown[]) => Row<Column> {
  const names = header.map((cell) => String(cell).replace(/\s+/g, ' ').trim());
  const missingColumns = columns.filter((column) => !names.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`the header lacks the columns "${missingColumns.join('", "')}"`);
  }
  const indexedColumns = columns.map((column) => [column, names.indexOf(column)] as const);
  return (cells) => {
    const row = {} as Row<Column>;
    for (const [column, index] of indexedColumns) row[column] = String(cells[index] ?? '').trim();
    return row;
  };
}

/** Returns an error that puts `context`, such as a file name, before the message of `cause`. */
export function wrapError(context: string, cause: unknown): Error {
  return new Error(`${context}: ${(cause as Error).message}`, { cause });
}

/** Streams the records of a delimited file. An error of `input` ends the iteration. */
export function streamRecords(input: Readable, options: Options): AsyncIterable<string[]> {
  // `pipeline` destroys the parser with the error, which the consumer's loop then throws.
  return pipeline(input, parse(options), () => {});
}

/** Streams `columns` of a CSV file whose first row is its header. */
export async function* readCsvRows<Column extends string>(
  fileName: string,
  input: Readable,
  columns: readonly Column[],
): AsyncGenerator<Row<Column>> {
  try {
    let mapRow: ((cells: string[]) => Row<Column>) | undefined;
    for await (const cells of streamRecords(input, { bom: true, skip_empty_lines: true })) {
      if (mapRow) yield mapRow(cells);
      else mapRow = createRowMapper(cells, columns);
    }
  } catch (error) {
    throw wrapError(fileName, error);
  }
}

/** Returns `columns` of a workbook's first sheet, whose header is at `headerIndex`. */
export async function readSheetRows<Column extends string>(
  filePath: string,
  headerIndex: number,
  columns: readonly Column[],
): Promise<Row<Column>[]> {
  try {
    const rows = await readSheet(filePath);
    return rows.slice(headerIndex + 1).map(createRowMapper(rows[headerIndex] ?? [], columns));
  } catch (error) {
    throw wrapError(path.basename(filePath), error);
  }
}

/** Returns `columns` of one of the project's own tables in `curation/`. */
export function readCurationTable<Column extends string>(
  fileName: string,
  columns: readonly Column[],
): Row<Column>[] {
  const [header = [], ...rows] = parseSync(readFileSync(path.join(CURATION_DIRECTORY, fileName)));
  return rows.map(createRowMapper(header, columns));
}

/** Splits a curation cell that holds several values. */
export function splitList(cell: string): string[] {
  return cell === '' ? [] : cell.split('|');
}

/** Returns the number in `cell`, or null when it holds anything else, such as "<1" or nothing. */
export function parseAmount(cell: string | undefined): number | null {
  return cell !== undefined && /^-?(\d+\.?\d*|\.\d+)(e-?\d+)?$/i.test(cell) ? Number(cell) : null;
}

/** Returns the integer id in `cell`. Throws when there is none, since the file is then malformed. */
export function parseSourceId(cell: string | undefined): number {
  if (cell === undefined || !/^\d{1,12}$/.test(cell)) throw new Error(`"${cell}" is not an id`);
  return Number(cell);
}
